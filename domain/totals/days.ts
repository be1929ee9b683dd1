import { TOTALS, traitsOf, type Totals } from '../eventTypes';
import { SEVERITIES, type DiaryEvent, type EventOf, type EventType } from '../records/event';
import { dayOf, daysBetween, daysTouched, shiftDay, type Day } from '../time/calendar';
import type { VolumeUnit } from '../units/convert';
import { clockMinuteOf, sleepByDay, type SleepPiece } from './sleep';

export type Severity = (typeof SEVERITIES)[number];

export interface Moment {
  type: EventType;
  /** On the clock, from midnight. */
  minute: number;
  /** The breastfeeding parent's meal, which is not counted as the child's. */
  byParent?: boolean;
}

export interface DaySummary extends Totals {
  day: Day;
  /** False when no entry touches the day. Its totals are then unknown, not zero. */
  logged: boolean;
  /** The totals again, to be shown in fluid ounces. */
  forOunces: Totals;
  sleepMs: number;
  sleeps: SleepPiece[];
  /** Each entry that started on the day. */
  moments: Moment[];
}

/**
 * Zones differ by up to 26 hours, so a sleep logged this many days outside a range can overlap one inside it.
 * Give `summariseDays` these days too, and a day's totals are the same in every range.
 */
export const MARGIN_DAYS = 2;

const NOTHING: Totals = { formulaMl: 0, otherMilkMl: 0, breastMs: 0 };

export const totalsIn = (unit: VolumeUnit, day: DaySummary): Totals => (unit === 'ml' ? day : day.forOunces);

/** One child's totals for each day from `from` to `to`. An entry counts toward its day in the zone it was logged in. */
export function summariseDays(events: DiaryEvent[], from: Day, to: Day): DaySummary[] {
  const summaries = Array.from({ length: daysBetween(from, to) + 1 }, (_, index): DaySummary => {
    return {
      day: shiftDay(from, index),
      logged: false,
      sleepMs: 0,
      ...NOTHING,
      forOunces: { ...NOTHING },
      sleeps: [],
      moments: [],
    };
  });
  const byDay = new Map(summaries.map((summary) => [summary.day, summary]));

  for (const event of events) {
    const { first, last } = daysTouched(event);
    for (const summary of summaries) summary.logged ||= summary.day >= first && summary.day <= last;
    const summary = byDay.get(first);
    if (!summary) continue;
    const minute = clockMinuteOf(Date.parse(event.startAt), event.timeZone);
    summary.moments.push({ type: event.type, minute, ...('byParent' in event && { byParent: event.byParent }) });
    for (const unit of ['ml', 'floz'] as const) {
      const added = traitsOf(event.type)?.totals?.(event, unit) ?? {};
      for (const total of Object.keys(added) as (keyof Totals)[]) totalsIn(unit, summary)[total] += added[total] ?? 0;
    }
  }

  for (const piece of sleepByDay(events)) {
    const summary = byDay.get(piece.day);
    if (!summary) continue;
    summary.sleeps.push(piece);
    summary.sleepMs += piece.ms;
  }
  return summaries;
}

export const countOf = (summary: DaySummary, type: EventType): number =>
  summary.moments.filter((moment) => moment.type === type && !moment.byParent).length;

export const startDayOf = (event: DiaryEvent): Day => dayOf(Date.parse(event.startAt), event.timeZone);

/** How many symptom entries of each severity started from `from` to `to`. */
export function countSeverities(events: DiaryEvent[], from: Day, to: Day): { severity: Severity; count: number }[] {
  const symptoms = events.filter(
    (event): event is EventOf<'symptom'> =>
      event.type === 'symptom' && startDayOf(event) >= from && startDayOf(event) <= to,
  );
  return SEVERITIES.map((severity) => ({
    severity,
    count: symptoms.filter((symptom) => symptom.severity === severity).length,
  }));
}

export const RANGE_CHOICES = [7, 14, 30] as const;

/** `count` days that end with `today`. */
export const lastDays = (count: number, today: Day) => ({ from: shiftDay(today, 1 - count), to: today });

/** The totals worth showing: those with anything in them, and formula wherever a profile has the Bottle tile. */
export const shownTotals = (days: DaySummary[], tiles: EventType[]): (keyof Totals)[] =>
  TOTALS.filter((total) => (total === 'formulaMl' && tiles.includes('bottle')) || days.some((day) => day[total] > 0));
