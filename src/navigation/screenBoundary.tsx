import type { ReactElement } from 'react';

import ErrorBoundary from '../components/shell/ErrorBoundary';
import Button from '../components/ui/Button';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import { t } from '../i18n/i18n';
import { rootNavigation } from '../services/navigation';

const failure = (retry: () => void) => (
  <Screen title={t('shell:trouble.crash.title')}>
    <Notice tone="danger" message={t('shell:trouble.crash.message')}>
      <Button label={t('common:retry')} onPress={retry} />
      <Button label={t('today:cards')} onPress={() => rootNavigation.current?.navigate('Cards')} />
    </Notice>
  </Screen>
);

/** A screen's layout that keeps its failure from the other screens. */
export const screenBoundary = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary instead={failure}>{children}</ErrorBoundary>
);
