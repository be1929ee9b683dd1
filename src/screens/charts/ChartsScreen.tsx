import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { tilesOf } from '../../../domain/tiles';
import { lastDays, shownTotals } from '../../../domain/totals/days';
import DailyTotals from '../../components/charts/DailyTotals';
import DaysSwitch from '../../components/charts/DaysSwitch';
import SeverityCounts from '../../components/charts/SeverityCounts';
import Timeline from '../../components/charts/Timeline';
import NoChildren from '../../components/children/NoChildren';
import ChildChips from '../../components/history/ChildChips';
import EmptyState from '../../components/ui/EmptyState';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import { useCurrentDay } from '../../hooks/useNow';
import { useSelectedChild } from '../../store/children';
import { useTotals } from '../../store/insights';

export default function ChartsScreen() {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const today = useCurrentDay();
  const [count, setCount] = useState(7);
  // A tab stays mounted, and would be drawn again behind every save.
  const focused = useIsFocused();
  const totals = useTotals(child && focused ? { childId: child.id, ...lastDays(count, today) } : skipToken);

  return (
    <Screen eyebrow={child?.name} title={t('charts:title')}>
      {child === null && <NoChildren />}
      {child && focused && (
        <>
          <ChildChips />
          <DaysSwitch value={count} onChange={setCount} />
          <Loaded query={totals}>
            {({ days, severities }) => {
              const shown = shownTotals(days, tilesOf(child, today));
              return days.some((day) => day.logged) ? (
                <>
                  <Timeline days={days} withFormula={shown.includes('formulaMl')} />
                  <DailyTotals days={days} totals={shown} />
                  <SeverityCounts counts={severities} />
                </>
              ) : (
                <EmptyState icon="chart-bar" title={t('charts:empty')} message={t('charts:emptyHint', { count })} />
              );
            }}
          </Loaded>
        </>
      )}
    </Screen>
  );
}
