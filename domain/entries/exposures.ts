import { spellingKey } from '../fold';
import type { EventOf } from '../records/event';
import { HOUR, MINUTE } from '../time/calendar';
import { minuteOf } from '../time/picking';

/** How far back the form lists foods. */
export const LISTED_MS = 24 * HOUR;
/** How far back a suspected food is looked for. Some reactions come days late. */
export const TRACED_MS = 72 * HOUR;

export const FEED_TYPES = ['meal', 'bottle', 'breastfeed'] as const;
export type Feed = EventOf<(typeof FEED_TYPES)[number]>;

/** One food of one feed. */
export interface Serving {
  food: string;
  atMs: number;
  byParent: boolean;
}

export interface Delay {
  /** From the latest serving to the reaction. */
  ms: number;
  byParent: boolean;
  /** How many servings came before that one. */
  earlier: number;
}

/** A food, with its delay for the profile and for the breastfeeding parent, the shorter first. */
export interface Exposure {
  food: string;
  delays: Delay[];
}

export const isByParent = (feed: Feed): boolean => feed.type === 'meal' && feed.byParent === true;

/** A reaction's minute counts to its end, since a timed or restored feed carries seconds. */
export const endOfMinute = (instant: string): number => minuteOf(Date.parse(instant)) + MINUTE - 1;

/** Each food of `servings` (newest first) that came in the `spanMs` up to a reaction, the latest first. */
export function exposuresBefore(servings: Serving[], startAt: string, spanMs: number): Exposure[] {
  const start = minuteOf(Date.parse(startAt));
  const found = new Map<string, Exposure>();
  for (const { food, atMs, byParent } of servings) {
    if (atMs >= start + MINUTE || atMs < start - spanMs) continue;
    const exposure = found.get(spellingKey(food)) ?? { food, delays: [] };
    found.set(spellingKey(food), exposure);
    const later = exposure.delays.find((delay) => delay.byParent === byParent);
    if (later) later.earlier++;
    else exposure.delays.push({ ms: start - minuteOf(atMs), byParent, earlier: 0 });
  }
  return [...found.values()];
}

/** None where the diary has no serving of that food. */
export const delaysOf = (food: string, exposures: Exposure[] = []): Delay[] =>
  exposures.find((exposure) => spellingKey(exposure.food) === spellingKey(food))?.delays ?? [];

/** What other entries say about this one. It is read when the entry is shown, and never stored. */
export interface Links {
  /** Of a reaction: its suspected foods. */
  exposures?: Exposure[];
  /** Of a reaction: the medicine given for it, oldest first. */
  doses?: EventOf<'medicine'>[];
  /** Of a medicine: the reaction that it was given for. */
  reaction?: EventOf<'symptom'>;
}
