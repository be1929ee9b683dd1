import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import Loading from './Loading';
import Notice from './Notice';

interface LoadedProps<Data> {
  /** The result of a `liveQuery` hook. */
  query: { currentData?: Data; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a query's answer for its present argument, never an earlier one's, such as another child's. */
export default function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <Notice tone="danger" message={t('common:loadFailed')}>
        <Button label={t('common:retry')} onPress={query.refetch} />
      </Notice>
    );
  }
  return query.currentData === undefined ? <Loading /> : children(query.currentData);
}
