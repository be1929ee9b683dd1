import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import NoChildren from '../../components/children/NoChildren';
import HistoryFilters, { countChoices, NO_CHOICES } from '../../components/history/HistoryFilters';
import HistoryList from '../../components/history/HistoryList';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';
import { useSelectedChild } from '../../store/children';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const [choices, setChoices] = useState(NO_CHOICES);
  const childId = child?.id;
  const filter = useMemo(() => childId && { childId, ...choices }, [childId, choices]);

  const empty =
    choices.search || countChoices(choices) > 0 ? (
      <EmptyState icon="magnify" title={t('history:noMatch')} message={t('history:noMatchHint')} />
    ) : (
      <EmptyState icon="history" title={t('history:empty')} message={t('history:emptyHint')} />
    );

  return (
    <Screen eyebrow={child?.name} title={t('history:title')} scroll={!child}>
      {child === null && <NoChildren />}
      {filter ? (
        <HistoryList
          filter={filter}
          header={<HistoryFilters value={choices} onChange={(change) => setChoices({ ...choices, ...change })} />}
          empty={empty}
        />
      ) : null}
    </Screen>
  );
}
