const KG_PER_OUNCE = 0.028349523125;
const CM_PER_INCH = 2.54;
const ML_PER_FLUID_OUNCE = 29.5735295625;
export const OUNCES_PER_POUND = 16;

export type UnitSystem = 'metric' | 'imperial';
export type VolumeUnit = 'ml' | 'floz';

/** Rounds to the nearest `1 / parts`. */
export const roundTo = (value: number, parts: number): number => Math.round(value * parts) / parts;

const nearestTenthOrQuarter = (exact: number): number => {
  const [tenths, quarters] = [roundTo(exact, 10), roundTo(exact, 4)];
  return Math.abs(quarters - exact) < Math.abs(tenths - exact) ? quarters : tenths;
};

const isWholeTenGrams = (kg: number) => roundTo(kg, 100) === kg;

/**
 * Whole and half ounces are stored to 0.01 kg, so 12 lb is 5.44 kg. Finer ones are stored to the gram, and a tenth of a
 * gram off where that would pass for the coarser kind.
 */
export function kgFromPounds(pounds: number): number {
  const ounces = roundTo(pounds * OUNCES_PER_POUND, 1000);
  if (Number.isInteger(ounces * 2)) return roundTo(ounces * KG_PER_OUNCE, 100);
  const kg = roundTo(ounces * KG_PER_OUNCE, 1000);
  return isWholeTenGrams(kg) ? roundTo(kg + 0.0001, 10_000) : kg;
}

/** Pounds and ounces, as finely as the weight was stored: to the half ounce, or to the tenth or quarter. */
export function poundsAndOunces(kg: number): { pounds: number; ounces: number } {
  const exact = kg / KG_PER_OUNCE;
  const ounces = isWholeTenGrams(kg) ? roundTo(exact, 2) : nearestTenthOrQuarter(exact);
  return { pounds: Math.floor(ounces / OUNCES_PER_POUND), ounces: roundTo(ounces % OUNCES_PER_POUND, 100) };
}

/** Decimal pounds, not rounded, for a chart's axis. */
export const poundsFromKg = (kg: number): number => kg / KG_PER_OUNCE / OUNCES_PER_POUND;

export const cmFromInches = (inches: number): number => roundTo(inches * CM_PER_INCH, 100);

export const inchesFromCm = (cm: number): number => roundTo(cm / CM_PER_INCH, 100);

export const mlFromFluidOunces = (ounces: number): number => Math.round(ounces * ML_PER_FLUID_OUNCE);

/** Undoes the rounding of quarter ounces to whole millilitres, which would make six bottles of 4 fl oz 23.9. */
export function unroundedMl(ml: number): number {
  const quarters = roundTo(ml / ML_PER_FLUID_OUNCE, 4);
  return mlFromFluidOunces(quarters) === ml ? quarters * ML_PER_FLUID_OUNCE : ml;
}

/** US fluid ounces, to the nearest tenth or quarter, so that both read back as typed. */
export const fluidOuncesFromMl = (ml: number): number => nearestTenthOrQuarter(ml / ML_PER_FLUID_OUNCE);
