import type { PropsWithChildren } from 'react';

import { t } from '../../i18n/i18n';
import ErrorBoundary from '../shell/ErrorBoundary';
import Button from './Button';
import Notice from './Notice';

const failure = (retry: () => void) => (
  <Notice tone="danger" message={t('common:partFailed')}>
    <Button label={t('common:retry')} onPress={retry} />
  </Notice>
);

/** A part of a screen that, if it fails, takes nothing around it along. */
export default function Contained({ children }: PropsWithChildren) {
  return <ErrorBoundary instead={failure}>{children}</ErrorBoundary>;
}
