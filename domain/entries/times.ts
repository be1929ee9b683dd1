import { EVENT_LIMITS } from '../records/event';
import { dayOf, HOUR, MINUTE, shiftDay } from '../time/calendar';
import { repick } from '../time/picking';

const MOST_AHEAD_MS = 15 * MINUTE;

/** The latest start that counts as "the last one". It allows for another device's fast clock, and not for a wrong date. */
export const lastUpTo = (now: number): number => now + HOUR;

export interface Span {
  start: number;
  end?: number;
}

export const spanOf = ({ startAt, endAt }: { startAt: string; endAt?: string }): Span => ({
  start: Date.parse(startAt),
  end: endAt === undefined ? undefined : Date.parse(endAt),
});

export const isTooFarAhead = (ms: number, now: number): boolean => ms - now > MOST_AHEAD_MS;

/** The same time of day, on the day before today. */
export const onYesterday = (ms: number, zone: string, now: number): number =>
  repick(ms, { day: shiftDay(dayOf(now, zone), -1) }, { zone, now });

/** A start later today most likely means yesterday. So does its end, if that is still to come too. */
export function likelySpan({ start, end }: Span, zone: string, now: number): Span | undefined {
  const isLaterToday = (ms: number) => isTooFarAhead(ms, now) && dayOf(ms, zone) === dayOf(now, zone);
  if (!isLaterToday(start)) return undefined;
  const moved = (ms: number) => onYesterday(ms, zone, now);
  return { start: moved(start), end: end !== undefined && isLaterToday(end) ? moved(end) : end };
}

/** A refused end most likely has the wrong date: this is the first time after the start that the clock read the same. */
export function likelyEnd(start: number, end: number, zone: string, now: number): number | undefined {
  const startDay = dayOf(start, zone);
  return [startDay, shiftDay(startDay, 1)]
    .map((day) => repick(end, { day }, { zone, now, notBefore: start }))
    .find((ms) => ms !== end && ms >= start && ms - start <= EVENT_LIMITS.sleepMs && !isTooFarAhead(ms, now));
}

/** A sleep with no end that could no longer end now, since it would be too long. */
export const isOverdue = ({ start, end }: Span, now: number): boolean =>
  end === undefined && now - start > EVENT_LIMITS.sleepMs;

/** Whether two sleeps share any time. One that is still running lasts until now, unless it is overdue. */
export function sleepsOverlap(one: Span, other: Span, now: number): boolean {
  const endOf = (span: Span) => span.end ?? (isOverdue(span, now) ? span.start : Math.max(now, span.start) + 1);
  return one.start < endOf(other) && other.start < endOf(one);
}
