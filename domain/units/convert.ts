const KG_PER_OUNCE = 0.028349523125;
const CM_PER_INCH = 2.54;
const ML_PER_FLUID_OUNCE = 29.5735295625;
export const OUNCES_PER_POUND = 16;

export type UnitSystem = 'metric' | 'imperial';
export type VolumeUnit = 'ml' | 'floz';

/** Rounds to the nearest `1 / parts`. */
export const roundTo = (value: number, parts: number): number => Math.round(value * parts) / parts;

/** To the nearest 0.01 kg, which is fine enough for whole and half ounces to read back as typed. */
export const kgFromPounds = (pounds: number, ounces = 0): number =>
  roundTo((pounds * OUNCES_PER_POUND + ounces) * KG_PER_OUNCE, 100);

/** Pounds and ounces, to the half ounce. */
export function poundsAndOunces(kg: number): { pounds: number; ounces: number } {
  const ounces = roundTo(kg / KG_PER_OUNCE, 2);
  return { pounds: Math.floor(ounces / OUNCES_PER_POUND), ounces: ounces % OUNCES_PER_POUND };
}

/** Decimal pounds, not rounded, for a chart's axis. */
export const poundsFromKg = (kg: number): number => kg / KG_PER_OUNCE / OUNCES_PER_POUND;

export const cmFromInches = (inches: number): number => roundTo(inches * CM_PER_INCH, 100);

export const inchesFromCm = (cm: number): number => roundTo(cm / CM_PER_INCH, 100);

export const mlFromFluidOunces = (ounces: number): number => Math.round(ounces * ML_PER_FLUID_OUNCE);

/** US fluid ounces, to the nearest tenth or quarter, so that both read back as typed. */
export function fluidOuncesFromMl(ml: number): number {
  const exact = ml / ML_PER_FLUID_OUNCE;
  const [tenths, quarters] = [roundTo(exact, 10), roundTo(exact, 4)];
  return Math.abs(quarters - exact) < Math.abs(tenths - exact) ? quarters : tenths;
}
