import type { DiaryEvent } from '../records/event';
import { dayOf, dayStart, shiftDay, wallClockOf, type Day } from '../time/calendar';

export const CLOCK_MINUTES = 24 * 60;

/** The part of a sleep that falls on one day. */
export interface SleepPiece {
  day: Day;
  /** Time that really passed. Across a clock change it differs from `toMinute - fromMinute`. */
  ms: number;
  fromMinute: number;
  toMinute: number;
}

export function clockMinuteOf(ms: number, zone: string): number {
  const clock = wallClockOf(ms, zone);
  return Number(clock.slice(11, 13)) * 60 + Number(clock.slice(14, 16));
}

function cutAtMidnights(start: number, end: number, zone: string): SleepPiece[] {
  const pieces: SleepPiece[] = [];
  const lastDay = dayOf(end, zone);
  let day = dayOf(start, zone);
  let from = start;
  while (from < end) {
    const isLast = day >= lastDay;
    const nextDay = isLast ? day : shiftDay(day, 1);
    const to = isLast ? end : Math.max(from, dayStart(nextDay, zone));
    const fromMinute = from === start ? clockMinuteOf(start, zone) : 0;
    // In a repeated hour, a sleep can end at an earlier clock time than it began.
    const toMinute = isLast ? Math.max(fromMinute, clockMinuteOf(end, zone)) : CLOCK_MINUTES;
    if (to > from) pieces.push({ day, ms: to - from, fromMinute, toMinute });
    [day, from] = [nextDay, to];
  }
  return pieces;
}

/** Ended sleeps, cut at each midnight of their own zone. Time that two of them share belongs to the earlier one. */
export function sleepByDay(events: DiaryEvent[]): SleepPiece[] {
  const sleeps = events
    .flatMap(({ type, id, startAt, endAt, timeZone }) =>
      type === 'sleep' && endAt ? [{ id, start: Date.parse(startAt), end: Date.parse(endAt), timeZone }] : [],
    )
    .sort((a, b) => a.start - b.start || (a.id < b.id ? -1 : 1));

  let countedUntil = -Infinity;
  return sleeps.flatMap(({ start, end, timeZone }) => {
    const from = Math.max(start, countedUntil);
    countedUntil = Math.max(countedUntil, end);
    return cutAtMidnights(from, end, timeZone);
  });
}
