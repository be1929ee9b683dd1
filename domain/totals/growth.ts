import type { EventOf } from '../records/event';
import { daysBetween, type Day } from '../time/calendar';
import { startDayOf } from './days';
import { roundScale } from './scale';

export const GROWTH_MEASURES = ['weightKg', 'heightCm', 'headCm'] as const;
export type GrowthMeasure = (typeof GROWTH_MEASURES)[number];

const DAYS_IN = { weeks: 7, months: 365.25 / 12, years: 365.25 } as const;
export type AgeUnit = keyof typeof DAYS_IN;

/** The axis that the three charts share. `at` runs from 0 at its left end to 1 at its right, in step with time. */
export interface TimeAxis {
  unit: AgeUnit | 'date';
  /** Evenly spaced from end to end: ages in `unit`, or days. A lone tick is in the middle. */
  ticks: (number | Day)[];
  at: (day: Day) => number;
}

function ageAxis(birthDate: Day, first: Day, last: Day): TimeAxis {
  const [youngest, oldest] = [daysBetween(birthDate, first), daysBetween(birthDate, last)];
  const unit = oldest <= 16 * DAYS_IN.weeks ? 'weeks' : oldest <= 3 * DAYS_IN.years ? 'months' : 'years';
  const { min, max, step, sections } = roundScale(youngest / DAYS_IN[unit], oldest / DAYS_IN[unit]);
  return {
    unit,
    ticks: Array.from({ length: sections + 1 }, (_, index) => min + index * step),
    at: (day) => (daysBetween(birthDate, day) / DAYS_IN[unit] - min) / (max - min),
  };
}

function dateAxis(first: Day, last: Day): TimeAxis {
  const span = daysBetween(first, last);
  const at = (day: Day) => (span === 0 ? 0.5 : daysBetween(first, day) / span);
  return { unit: 'date', ticks: [...new Set([first, last])], at };
}

/** Over age; over date when there is no birth date or an entry is older than it. */
export function timeAxis(entries: EventOf<'growth'>[], birthDate?: Day): TimeAxis | null {
  const days = entries.map(startDayOf).sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;
  return birthDate && birthDate <= first ? ageAxis(birthDate, first, last) : dateAxis(first, last);
}

export interface GrowthPoint {
  at: number;
  value: number;
  atVisit: boolean;
}

/** One measure's points, oldest first. */
export const growthLine = (entries: EventOf<'growth'>[], measure: GrowthMeasure, axis: TimeAxis): GrowthPoint[] =>
  [...entries]
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
    .flatMap((entry) => {
      const value = entry[measure];
      return value === undefined ? [] : [{ at: axis.at(startDayOf(entry)), value, atVisit: entry.atVisit }];
    });
