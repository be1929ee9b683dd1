import { z } from 'zod';

import { isZone } from '../time/calendar';

/** Lower-cased, so that one record never has two spellings of its id. */
export const recordId = z.guid({ error: 'notAnId' }).toLowerCase();

/** An ISO 8601 time with any offset, kept as UTC with milliseconds so that equal instants are equal text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: 'notATime' })
  .overwrite((text) => new Date(text).toISOString())
  // In every zone, and on the days around it, the year then has four digits.
  .refine((text) => text >= '0000-01-04' && text < '9999-12-29', { abort: true, error: 'yearOutOfRange' });

export const calendarDate = z.iso.date({ error: 'notADate' });

export const timeZone = z.string().max(64).refine(isZone, 'notAZone');

/** Text of at most `max` UTF-16 units, without surrounding space. */
export const text = (max: number) => z.string().trim().max(max);

/** What every synced record has. */
export const recordBase = { id: recordId, updatedAt: instant, deleted: z.boolean().default(false) };

export const ALLERGEN_LIMITS = { count: 30, name: 60 } as const;

/** Each is a catalogue label ("Peanut") or the user's own words. */
export const allergenList = z.array(text(ALLERGEN_LIMITS.name).min(1)).max(ALLERGEN_LIMITS.count);

export const PRODUCT_NAME_LIMIT = 120;
export const productId = text(64);
export const productName = text(PRODUCT_NAME_LIMIT);

export const MEDICINE_LIMITS = { count: 20, name: 60, dose: 80, keptAt: 80 } as const;
export const medicineName = text(MEDICINE_LIMITS.name).min(1);
/** In the user's own words. The app never reads a number out of it. */
export const dose = text(MEDICINE_LIMITS.dose);

export const MEASURE_RANGES = {
  weightKg: { min: 0.3, max: 150 },
  heightCm: { min: 20, max: 220 },
  headCm: { min: 20, max: 65 },
  volumeMl: { min: 0, max: 1000 },
  secondVolumeMl: { min: 0, max: 1000 },
} as const;

export type Measure = keyof typeof MEASURE_RANGES;

export const measure = (name: Measure) => z.number().min(MEASURE_RANGES[name].min).max(MEASURE_RANGES[name].max);
