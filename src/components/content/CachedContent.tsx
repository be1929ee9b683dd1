import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnReconnect } from '../../hooks/useOnReconnect';
import type { ContentQuery } from '../../store/content';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Loading from '../ui/Loading';
import Notice from '../ui/Notice';

interface CachedContentProps<Content> {
  query: ContentQuery<Content>;
  /** Gives nothing when the item that it looks for is not in the content. */
  children: (content: Content) => ReactNode;
}

/** Draws content from the server, and says when it is a saved copy or there is none. */
export default function CachedContent<Content>({ query, children }: CachedContentProps<Content>) {
  const { t } = useTranslation();
  const { data, loading, failed, refresh } = query;
  const online = useOnReconnect(refresh);
  const isStale = failed || !online;
  const retry = <Button label={t('common:retry')} busy={loading} onPress={refresh} />;
  const content = data && children(data);

  if (content) {
    return (
      <>
        {isStale && (
          <Notice tone="caution" icon="cloud-off-outline" message={t('content:offline')}>
            {online && retry}
          </Notice>
        )}
        {content}
      </>
    );
  }
  if (loading && !failed) return <Loading />;
  if (data && !failed)
    return <EmptyState icon="file-hidden" title={t('content:gone')} message={t('content:goneMessage')} />;
  return (
    <EmptyState icon="cloud-off-outline" title={t('content:connect')} message={t('content:connectMessage')}>
      {retry}
    </EmptyState>
  );
}
