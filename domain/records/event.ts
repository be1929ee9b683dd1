import { z } from 'zod';

import { HOUR } from '../time/calendar';
import { instant, measure, productId, productName, recordBase, recordId, text, timeZone } from './fields';

export const EVENT_TYPES = ['diaper', 'symptom', 'sleep', 'meal', 'bottle', 'mood', 'growth'] as const;
export const DIAPER_KINDS = ['wet', 'dirty', 'both'] as const;
export const STOOLS = ['normal', 'loose', 'mucus', 'blood'] as const;
export const SYMPTOMS = ['rash', 'hives', 'vomit', 'diarrhea', 'reflux', 'cough', 'swelling', 'other'] as const;
export const SEVERITIES = [1, 2, 3, 4, 5] as const;
export const MOODS = ['happy', 'content', 'fussy', 'upset'] as const;
export const EVENT_LIMITS = { note: 2000, photos: 5, foods: 50, food: 120, sleepMs: 24 * HOUR } as const;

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

export const eventSchema = z
  .discriminatedUnion('type', [
    eventOf('diaper', { kind: z.enum(DIAPER_KINDS), stool: z.enum(STOOLS).optional() }),
    eventOf('symptom', {
      symptoms: z.array(z.enum(SYMPTOMS)).min(1).max(SYMPTOMS.length),
      severity: z.literal(SEVERITIES),
      suspectedFood: food.optional(),
    }),
    eventOf('sleep', {}),
    eventOf('meal', { foods: z.array(food.min(1)).max(EVENT_LIMITS.foods).default([]) }),
    eventOf('bottle', {
      productId: productId.optional(),
      productName: productName.optional(),
      volumeMl: measure('volumeMl').int(),
      isFormula: z.boolean(),
    }),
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
