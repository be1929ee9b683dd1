import { DateTime } from 'luxon';

import { MINUTE, wallClockOf, type Day } from './calendar';

/** A form shows whole minutes, so it stores whole minutes. */
export const minuteOf = (ms: number): number => Math.floor(ms / MINUTE) * MINUTE;

/** A time of day, as in `03:10`. */
export type Clock = string;

export const clockOf = (ms: number, zone: string): Clock => wallClockOf(ms, zone).slice(11);

export interface PickContext {
  zone: string;
  now: number;
  /** The entry's start, when its end is being picked. */
  notBefore?: number;
  /** The entry's end, when its start is being picked. */
  notAfter?: number;
}

/**
 * The instant meant by a date and a time. In an hour that the clocks repeat, it is the latest one that keeps the start
 * before the end and is not in the future. In an hour that they skip, it moves forward.
 */
export function instantAt(day: Day, clock: Clock, context: PickContext): number {
  const { zone, now, notBefore = -Infinity, notAfter = Infinity } = context;
  const all = DateTime.fromISO(`${day}T${clock}`, { zone })
    .getPossibleOffsets()
    .map((time) => time.toMillis());
  const inOrder = all.filter((ms) => ms >= notBefore && ms <= notAfter);
  const possible = inOrder.length > 0 ? inOrder : all;
  const past = possible.filter((ms) => ms <= now);
  return past.length > 0 ? Math.max(...past) : Math.min(...possible);
}

/** `ms` with its date, its time or both changed. Picking what is already shown changes nothing. */
export function repick(ms: number, pick: { day?: Day; clock?: Clock }, context: PickContext): number {
  const shown = wallClockOf(ms, context.zone);
  const { day = shown.slice(0, 10), clock = shown.slice(11) } = pick;
  return `${day}T${clock}` === shown ? ms : instantAt(day, clock, context);
}
