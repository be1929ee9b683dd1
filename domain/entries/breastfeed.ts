import { BREAST_SIDES, EVENT_LIMITS, type EventOf } from '../records/event';
import { HOUR, MINUTE } from '../time/calendar';
import { minuteOf } from '../time/picking';
import { parseTypedNumber } from '../units/typedNumber';
import type { EntryProblem } from './check';
import { isoOf, type EntryValues } from './values';

export type Breastfeed = EventOf<'breastfeed'>;
export type Side = (typeof BREAST_SIDES)[number];
/** All that the timer changes. */
export type Timing = Partial<Pick<Breastfeed, 'leftSeconds' | 'rightSeconds' | 'lastSide' | 'timer' | 'timerSince'>>;

/** A timer that nobody has touched for this long was left behind. */
const FORGOTTEN_MS = 2 * HOUR;
/** Two phones' clocks may differ by this much unremarked. */
const CLOCK_SLACK_MS = MINUTE;

export const secondsField = (side: Side) => `${side}Seconds` as const;

export const runningSide = ({ timer }: Timing): Side | undefined => (timer === 'paused' ? undefined : timer);

const sinceOf = ({ timerSince }: Timing) => (timerSince ? Date.parse(timerSince) : 0);

export const timingOf = ({ leftSeconds, rightSeconds, lastSide, timer, timerSince }: Timing): Timing => ({
  leftSeconds,
  rightSeconds,
  lastSide,
  timer,
  timerSince,
});

export const isForgotten = (feed: Timing, now: number): boolean =>
  feed.timer !== undefined && now - sinceOf(feed) > FORGOTTEN_MS;

/** Why this phone cannot tell how long the running side has lasted. That stretch then counts for nothing. */
export function doubtAbout(feed: Timing, now: number): 'forgotten' | 'otherClock' | undefined {
  if (!runningSide(feed)) return undefined;
  if (isForgotten(feed, now)) return 'forgotten';
  return sinceOf(feed) - now > CLOCK_SLACK_MS ? 'otherClock' : undefined;
}

/** A side's time, with the stretch that the timer is in. */
export function secondsOn(side: Side, feed: Timing, now: number): number {
  const stretch = feed.timer === side && !doubtAbout(feed, now) ? Math.max(0, now - sinceOf(feed)) : 0;
  return Math.min(EVENT_LIMITS.sideSeconds, (feed[secondsField(side)] ?? 0) + Math.floor(stretch / 1000));
}

/** Moves the timer to a side, pauses it, or with no `to` ends it. */
export function moveTimer(feed: Timing, to: Timing['timer'], now: number): Timing {
  if (to && to === feed.timer) return timingOf(feed);
  // A slow clock never takes a running timer back, which would count those minutes twice on the other phone.
  const since = runningSide(feed) ? Math.max(now, sinceOf(feed)) : now;
  return {
    leftSeconds: secondsOn('left', feed, now),
    rightSeconds: secondsOn('right', feed, now),
    lastSide: runningSide({ timer: to }) ?? runningSide(feed) ?? feed.lastSide,
    timer: to,
    timerSince: to && isoOf(since),
  };
}

type Values = EntryValues<'breastfeed'>;

/** Undefined where the text is not minutes that a side can have. Nothing typed is no time. */
function secondsIn(text: string): number | undefined {
  const minutes = text.trim() ? parseTypedNumber(text.trim().replace(/m(in(ute)?s?)?\.?$/i, '')) : 0;
  return minutes !== undefined && minutes * 60 <= EVENT_LIMITS.sideSeconds ? Math.round(minutes * 60) : undefined;
}

/** A form's typed minutes as its fields. They end a timer, and a side that was not touched keeps its seconds. */
export function readBreastfeed({ fields, texts = {} }: Values, now: number) {
  const typed = BREAST_SIDES.filter((side) => texts[secondsField(side)] !== undefined);
  const timing = typed.length > 0 ? moveTimer(fields, undefined, now) : timingOf(fields);
  const problems: EntryProblem[] = [];
  for (const path of typed.map(secondsField)) {
    timing[path] = secondsIn(texts[path] ?? '');
    if (timing[path] === undefined) problems.push({ path, code: 'notMinutes', limit: EVENT_LIMITS.sideSeconds / 60 });
  }

  const used = BREAST_SIDES.filter((side) => timing[secondsField(side)]);
  if (typed.length > 0 && used.length < 2) timing.lastSide = used[0] ?? timing.lastSide;
  const isBlank = typed.length > 0 ? typed.every((side) => !texts[secondsField(side)]?.trim()) : !('id' in fields);
  if (isBlank && used.length === 0 && !timing.timer) problems.push({ path: 'leftSeconds', code: 'noMinutes' });
  return { fields: timing, problems };
}

/**
 * A new form's values with its timer started, or undefined where the form's time is too long ago for that. The timer
 * counts from a time that the user moved back, or else from now, on top of any typed minutes.
 */
export function withTimerStarted(values: Values, side: Side, openedAt: string, now: number): Values | undefined {
  const isMoved = values.fields.startAt !== openedAt;
  const startAt = isMoved ? values.fields.startAt : isoOf(minuteOf(now));
  const start = Date.parse(startAt);
  if (now - start >= FORGOTTEN_MS) return undefined;
  const typed = readBreastfeed(values, now);
  // Save then refuses them at their field.
  if (typed.problems.some(({ code }) => code === 'notMinutes')) return values;
  const counted = Boolean(typed.fields.leftSeconds || typed.fields.rightSeconds);
  const since = counted || start >= minuteOf(now) ? now : start;
  return {
    ...values,
    texts: undefined,
    fields: { ...values.fields, ...moveTimer(typed.fields, side, since), startAt },
  };
}
