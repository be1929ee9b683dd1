import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Child } from '../../../domain/records/child';
import ChildForm from '../../components/children/ChildForm';
import EmptyState from '../../components/ui/EmptyState';
import Loading from '../../components/ui/Loading';
import Screen from '../../components/ui/Screen';
import type { ScreenProps } from '../../config/routes';
import { useChild } from '../../store/children';
import { newId } from '../../store/records';

function blankChild(): Child {
  const now = new Date().toISOString();
  return { id: newId(), name: '', sex: 'unspecified', allergens: [], createdAt: now, updatedAt: now, deleted: false };
}

export default function ChildEditorScreen({ route }: ScreenProps<'ChildEditor'>) {
  const { t } = useTranslation();
  const childId = route.params?.childId;
  const child = useChild(childId);
  const [blank] = useState(blankChild);
  if (!childId) return <ChildForm stored={blank} isNew />;
  if (child) return <ChildForm stored={child} />;
  return (
    <Screen title={t('children:editTitle')}>
      {child === null ? <EmptyState icon="account-child-outline" title={t('children:gone')} /> : <Loading />}
    </Screen>
  );
}
