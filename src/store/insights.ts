import type { EventOf } from '../../domain/records/event';
import { countSeverities, summariseDays } from '../../domain/totals/days';
import { eventsAround } from '../db/totals';
import type { DayRange } from '../db/events';
import { historyPage } from '../db/history';
import { linksOf } from '../db/reactions';
import { selectRecords } from '../db/records';
import { liveQuery } from './diaryApi';

export { comesBefore, type HistoryFilter, type HistoryKey } from '../db/history';

export const useHistoryPage = liveQuery(
  'historyPage',
  ['events'],
  async (sql, request: Parameters<typeof historyPage>[1]) => {
    const page = await historyPage(sql, request);
    return {
      ...page,
      links: await linksOf(
        sql,
        page.rows.map(({ event }) => event),
      ),
    };
  },
);

export const useTotals = liveQuery('totals', ['events'], async (sql, range: DayRange) => {
  const events = await eventsAround(sql, range);
  return {
    days: summariseDays(events, range.from, range.to),
    severities: countSeverities(events, range.from, range.to),
  };
});

/** A child's measurements, newest first. */
export const useGrowth = liveQuery('growth', ['events'], async (sql, childId: string) => {
  const rest = "AND child_id = ? AND type = 'growth' ORDER BY start_ms DESC";
  return (await selectRecords(sql, 'events', rest, [childId])) as EventOf<'growth'>[];
});
