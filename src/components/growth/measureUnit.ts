import type { GrowthMeasure } from '../../../domain/totals/growth';
import { inchesFromCm, poundsFromKg, type UnitSystem } from '../../../domain/units/convert';

/** The unit that a measure is shown in, and the way from its stored value to a place on an axis of that unit. */
export function measureUnit(measure: GrowthMeasure, units: UnitSystem) {
  const isWeight = measure === 'weightKg';
  if (units === 'metric') return { unit: isWeight ? 'kg' : 'cm', convert: (value: number) => value } as const;
  return isWeight ? ({ unit: 'lb', convert: poundsFromKg } as const) : ({ unit: 'in', convert: inchesFromCm } as const);
}
