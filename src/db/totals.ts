import { shiftDay } from '../../domain/time/calendar';
import { MARGIN_DAYS } from '../../domain/totals/days';
import type { Reader } from './connection';
import { eventsOnDays, type DayRange } from './events';

/** The events that a range's totals depend on, oldest first. Some lie just outside it. */
export const eventsAround = (sql: Reader, { childId, from, to }: DayRange) =>
  eventsOnDays(sql, { childId, from: shiftDay(from, -MARGIN_DAYS), to: shiftDay(to, MARGIN_DAYS) });
