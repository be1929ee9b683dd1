import type { EventType } from '../../domain/records/event';
import { daysTouched, shiftDay } from '../../domain/time/calendar';
import { MARGIN_DAYS, summariseDays } from '../../domain/totals/days';
import type { Reader } from './connection';
import { eventsOnDays, type DayRange } from './events';
import { linksOf } from './reactions';

/** The events that a range's totals depend on, oldest first. Some lie just outside it. */
export const eventsAround = (sql: Reader, { childId, from, to }: DayRange) =>
  eventsOnDays(sql, { childId, from: shiftDay(from, -MARGIN_DAYS), to: shiftDay(to, MARGIN_DAYS) });

/** A range's daily totals, and its entries of these types by day and time. */
export async function reportFigures(sql: Reader, range: DayRange & { types: EventType[] }) {
  const { from, to, types } = range;
  const events = await eventsAround(sql, range);
  const entries = events
    .map((event) => ({ event, ...daysTouched(event) }))
    .filter(({ event, first, last }) => types.includes(event.type) && first <= to && last >= from)
    .sort((a, b) => Number(a.first > b.first) - Number(a.first < b.first))
    .map(({ event }) => event);
  return { days: summariseDays(events, from, to), entries, links: await linksOf(sql, entries) };
}
