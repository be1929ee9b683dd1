import { useTranslation } from 'react-i18next';

import type { Child } from '../../../domain/records/child';
import EmptyState from '../ui/EmptyState';
import NewCardButton from './NewCardButton';

interface NoCardYetProps {
  child: Child;
}

export default function NoCardYet({ child }: NoCardYetProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="card-account-details-outline"
      title={t('cards:none')}
      message={t('cards:noneMessage', { name: child.name })}
    >
      <NewCardButton childId={child.id} />
    </EmptyState>
  );
}
