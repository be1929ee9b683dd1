import { MEASURE_RANGES, type Measure } from '../records/fields';
import {
  cmFromInches,
  fluidOuncesFromMl,
  inchesFromCm,
  kgFromPounds,
  mlFromFluidOunces,
  OUNCES_PER_POUND,
  poundsAndOunces,
  roundTo,
  type VolumeUnit,
} from './convert';
import { parseTypedNumber } from './typedNumber';

export type Unit = VolumeUnit | 'kg' | 'lb' | 'cm' | 'in';

/** An amount as it stands in a form. Only pounds come with `ounces`. */
export interface TypedAmount {
  unit: Unit;
  text: string;
  ounces?: string;
}

interface UnitRules {
  /** The unit's name, which people sometimes type after the number. */
  suffix: RegExp;
  toMetric: (value: number) => number;
  /** What a number out of range was probably meant as, in metric: grams for kilograms, say. */
  slip?: (value: number) => number | undefined;
}

const same = (value: number) => value;

const UNITS: Record<Unit, UnitRules> = {
  ml: { suffix: /(ml|cc)$/i, toMetric: same },
  floz: { suffix: /(fl\.? ?)?oz$/i, toMetric: mlFromFluidOunces },
  kg: {
    suffix: /kg$/i,
    toMetric: (kg) => roundTo(kg, 1000),
    slip: (grams) => (grams >= 1000 ? Math.round(grams) / 1000 : undefined),
  },
  lb: { suffix: /lbs?$/i, toMetric: kgFromPounds },
  cm: {
    suffix: /cm$/i,
    toMetric: (cm) => roundTo(cm, 100),
    slip: (metres) => roundTo(metres * 100, 100),
  },
  in: { suffix: /(in|["”])$/i, toMetric: cmFromInches },
};

/** A stored value as a form shows it in `unit`. */
export function amountIn(unit: Unit, metric: number | undefined): TypedAmount {
  if (metric === undefined) return { unit, text: '' };
  if (unit === 'kg') return { unit, text: String(roundTo(metric, 1000)) };
  if (unit === 'lb') {
    const { pounds, ounces } = poundsAndOunces(metric);
    return { unit, text: String(pounds), ounces: ounces ? String(ounces) : '' };
  }
  return {
    unit,
    text: String(unit === 'floz' ? fluidOuncesFromMl(metric) : unit === 'in' ? inchesFromCm(metric) : metric),
  };
}

export type Reading =
  /** `metric` is undefined where nothing was typed. */
  { ok: true; metric: number | undefined } | { ok: false; code: 'outOfRange' | 'tooManyOunces'; meant?: number };

const numberIn = (text: string, unit: Unit) =>
  parseTypedNumber(text.trim().replace(UNITS[unit].suffix, ''), { whole: unit === 'ml' });

export function readAmount(measure: Measure, { unit, text, ounces = '' }: TypedAmount): Reading {
  if (!text.trim() && !ounces.trim()) return { ok: true, metric: undefined };
  const value = text.trim() ? numberIn(text, unit) : 0;
  const extraOunces = ounces.trim() ? numberIn(ounces, 'floz') : 0;
  if (value === undefined || extraOunces === undefined) return { ok: false, code: 'outOfRange' };
  if (value > 0 && extraOunces >= OUNCES_PER_POUND) return { ok: false, code: 'tooManyOunces' };

  const { min, max } = MEASURE_RANGES[measure];
  const inRange = (metric: number) => metric >= min && metric <= max;
  const metric = UNITS[unit].toMetric(value + extraOunces / OUNCES_PER_POUND);
  if (inRange(metric)) return { ok: true, metric };
  const meant = UNITS[unit].slip?.(value);
  return { ok: false, code: 'outOfRange', meant: meant !== undefined && inRange(meant) ? meant : undefined };
}

export const VOLUME_STEPS: Record<VolumeUnit, number> = { ml: 10, floz: 0.5 };

/** The next round amount above or below, kept in range: 125 ml goes up to 130 and down to 120. */
export function stepVolume(ml: number, unit: VolumeUnit, direction: 1 | -1): number {
  const steps = Number(amountIn(unit, ml).text) / VOLUME_STEPS[unit];
  const next = (direction > 0 ? Math.floor(steps) : Math.ceil(steps)) + direction;
  const { min, max } = MEASURE_RANGES.volumeMl;
  return Math.min(max, Math.max(min, UNITS[unit].toMetric(next * VOLUME_STEPS[unit])));
}
