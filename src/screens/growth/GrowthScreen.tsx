import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import NoChildren from '../../components/children/NoChildren';
import GrowthRecord from '../../components/growth/GrowthRecord';
import Button from '../../components/ui/Button';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { useSelectedChild } from '../../store/children';
import { openEntry } from '../../store/entrySheet';
import { useGrowth } from '../../store/insights';

export default function GrowthScreen() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const growth = useGrowth(child?.id ?? skipToken);
  const add = child && (
    <Button
      kind="main"
      icon="plus"
      label={t('growth:add')}
      onPress={() => openEntry({ type: 'growth', childId: child.id })}
    />
  );
  return (
    <Screen eyebrow={child?.name} title={t('growth:title')} scroll={!child} footer={add}>
      {child === null && <NoChildren />}
      {child && (
        <Loaded query={growth}>{(entries) => <GrowthRecord entries={entries} birthDate={child.birthDate} />}</Loaded>
      )}
    </Screen>
  );
}
