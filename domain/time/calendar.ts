import { DateTime, IANAZone } from 'luxon';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** A calendar date, as in `2027-01-06`. Such dates sort as text. */
export type Day = string;

const knownZones = new Set<string>();

export function isZone(name: string): boolean {
  if (!knownZones.has(name) && IANAZone.isValidZone(name)) knownZones.add(name);
  return knownZones.has(name);
}

const OFFSET_SPAN = 24 * HOUR;
const MOST_KEPT_OFFSETS = 50_000;
const offsets = new Map<string, number>();

/** A synced entry can name a zone that an old phone has not heard of. It is then shown in UTC. */
function offsetAtSpan(span: number, zone: string): number {
  const key = `${span} ${zone}`;
  if (offsets.size > MOST_KEPT_OFFSETS) offsets.clear();
  const offset = offsets.get(key) ?? (IANAZone.create(zone).offset(span * OFFSET_SPAN) || 0);
  offsets.set(key, offset);
  return offset;
}

/** Minutes ahead of UTC. Asking Intl is slow, so it is asked once a day, except on a day when the clocks change. */
function offsetAt(ms: number, zone: string): number {
  const span = Math.floor(ms / OFFSET_SPAN);
  const offset = offsetAtSpan(span, zone);
  return offset === offsetAtSpan(span + 1, zone) ? offset : IANAZone.create(zone).offset(ms);
}

/** What a clock in `zone` read at that instant, as in `2027-01-06T03:10`. */
export const wallClockOf = (ms: number, zone: string): string =>
  new Date(ms + offsetAt(ms, zone) * MINUTE).toISOString().slice(0, 16);

export const dayOf = (ms: number, zone: string): Day => wallClockOf(ms, zone).slice(0, 10);

/** The first instant of a day, also where a clock change skips or repeats its midnight. */
export const dayStart = (day: Day, zone: string): number =>
  Math.min(
    ...DateTime.fromISO(day, { zone })
      .getPossibleOffsets()
      .map((start) => start.toMillis()),
  );

const dateOf = (day: Day) => DateTime.fromISO(day, { zone: 'utc' });

export const shiftDay = (day: Day, days: number): Day => dateOf(day).plus({ days }).toISODate() ?? day;

export const daysBetween = (from: Day, to: Day): number => dateOf(to).diff(dateOf(from), 'days').days;

export const monthsBetween = (from: Day, to: Day): number => dateOf(to).diff(dateOf(from), ['months', 'days']).months;

/** The first and last day that an entry touches. One that ends exactly at midnight does not touch the next day. */
export function daysTouched(entry: { startAt: string; endAt?: string; timeZone: string }): { first: Day; last: Day } {
  const start = Date.parse(entry.startAt);
  const first = dayOf(start, entry.timeZone);
  const last = entry.endAt ? dayOf(Math.max(start, Date.parse(entry.endAt) - 1), entry.timeZone) : first;
  return { first, last: last > first ? last : first };
}
