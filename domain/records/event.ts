import { z } from 'zod';

import { HOUR } from '../time/calendar';
import {
  allergenList,
  dose,
  instant,
  measure,
  medicineName,
  productId,
  productName,
  recordBase,
  recordId,
  text,
  timeZone,
} from './fields';

export const EVENT_TYPES = [
  'diaper',
  'symptom',
  'sleep',
  'meal',
  'bottle',
  'mood',
  'growth',
  'medicine',
  'breastfeed',
] as const;
export const DIAPER_KINDS = ['wet', 'dirty', 'both'] as const;
export const STOOLS = ['normal', 'loose', 'mucus', 'blood'] as const;
export const SYMPTOMS = [
  'wheeze',
  'troubleBreathing',
  'throatOrVoice',
  'paleOrFloppy',
  'rash',
  'hives',
  'eczema',
  'itching',
  'vomit',
  'diarrhea',
  'reflux',
  'tummyPain',
  'bloating',
  'nausea',
  'constipation',
  'cough',
  'swelling',
  'other',
] as const;
export const SEVERITIES = [1, 2, 3, 4, 5] as const;
export const MOODS = ['happy', 'content', 'fussy', 'upset'] as const;
export const BREAST_SIDES = ['left', 'right'] as const;
export const EVENT_LIMITS = {
  note: 2000,
  photos: 5,
  foods: 50,
  food: 120,
  foodAmount: 40,
  ownSymptoms: 10,
  ownSymptom: 60,
  sleepMs: 24 * HOUR,
  sideSeconds: 6 * 60 * 60,
} as const;

const common = {
  ...recordBase,
  childId: recordId,
  startAt: instant,
  endAt: instant.optional(),
  /** Where it was logged. It is shown, and counted toward a day, in this zone. */
  timeZone,
  note: text(EVENT_LIMITS.note).default(''),
  photoIds: z.array(recordId).max(EVENT_LIMITS.photos).default([]),
};

const eventOf = <Type extends (typeof EVENT_TYPES)[number], Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ ...common, type: z.literal(type), ...shape });

const food = text(EVENT_LIMITS.food);
const foodList = z.array(food.min(1)).max(EVENT_LIMITS.foods);
const foodDetail = z.object({
  food,
  amount: text(EVENT_LIMITS.foodAmount).optional(),
  /** The user's own tags. */
  allergens: allergenList.optional(),
  /** When the user last changed them. The latest word on a food is the one that is remembered. */
  taggedAt: instant.optional(),
});
const sideSeconds = z.int().min(0).max(EVENT_LIMITS.sideSeconds).default(0);

// `stool`, `suspectedFood` and a bottle's milk each hold one value, and further ones have fields of their own. Read
// them through `eventParts.ts`.

export const eventSchema = z
  .discriminatedUnion('type', [
    eventOf('diaper', {
      kind: z.enum(DIAPER_KINDS),
      stool: z.enum(STOOLS).optional(),
      moreStools: z.array(z.enum(STOOLS)).max(STOOLS.length).optional(),
    }),
    eventOf('symptom', {
      symptoms: z.array(z.enum(SYMPTOMS)).max(SYMPTOMS.length).default([]),
      /** In the user's own words. */
      ownSymptoms: z.array(text(EVENT_LIMITS.ownSymptom).min(1)).max(EVENT_LIMITS.ownSymptoms).optional(),
      severity: z.literal(SEVERITIES),
      suspectedFood: food.optional(),
      moreSuspectedFoods: foodList.optional(),
    }).refine(({ symptoms, ownSymptoms = [] }) => symptoms.length + ownSymptoms.length > 0, {
      path: ['symptoms'],
      error: 'required',
    }),
    eventOf('sleep', {}),
    eventOf('meal', {
      foods: foodList.default([]),
      foodDetails: z.array(foodDetail).max(EVENT_LIMITS.foods).optional(),
      /** The breastfeeding parent ate it, not the child. */
      byParent: z.boolean().optional(),
    }),
    eventOf('bottle', {
      productId: productId.optional(),
      productName: productName.optional(),
      volumeMl: measure('volumeMl').int(),
      isFormula: z.boolean(),
      secondProductId: productId.optional(),
      secondProductName: productName.optional(),
      secondVolumeMl: measure('secondVolumeMl').int().optional(),
      secondIsFormula: z.boolean().optional(),
    }).refine(
      (bottle) =>
        bottle.secondVolumeMl !== undefined ||
        (bottle.secondIsFormula ?? bottle.secondProductName ?? bottle.secondProductId) === undefined,
      { path: ['secondVolumeMl'], error: 'required' },
    ),
    eventOf('mood', { value: z.enum(MOODS) }),
    eventOf('growth', {
      weightKg: measure('weightKg').optional(),
      heightCm: measure('heightCm').optional(),
      headCm: measure('headCm').optional(),
      atVisit: z.boolean().default(false),
    }).refine((growth) => (growth.weightKg ?? growth.heightCm ?? growth.headCm) !== undefined, {
      path: ['weightKg'],
      error: 'noMeasure',
    }),
    eventOf('medicine', {
      medicine: medicineName,
      dose: dose.optional(),
      /** The symptom entry that it was given for. */
      reactionId: recordId.optional(),
    }),
    eventOf('breastfeed', {
      /** Without the stretch that a running timer is in. */
      leftSeconds: sideSeconds,
      rightSeconds: sideSeconds,
      lastSide: z.enum(BREAST_SIDES).optional(),
      /** Only while it is being timed. `timerSince` is when the timer came to that side, or was paused. */
      timer: z.enum([...BREAST_SIDES, 'paused']).optional(),
      timerSince: instant.optional(),
    }),
  ])
  .superRefine((event, context) => {
    if (event.endAt === undefined) return;
    const length = Date.parse(event.endAt) - Date.parse(event.startAt);
    const refuse = (message: string) => context.addIssue({ code: 'custom', path: ['endAt'], message });
    if (length < 0) refuse('endBeforeStart');
    if (event.type === 'sleep' && length > EVENT_LIMITS.sleepMs) refuse('sleepTooLong');
  });

export type DiaryEvent = z.infer<typeof eventSchema>;
export type EventType = DiaryEvent['type'];
export type EventOf<Type extends EventType> = Extract<DiaryEvent, { type: Type }>;
export type FoodDetail = z.infer<typeof foodDetail>;
