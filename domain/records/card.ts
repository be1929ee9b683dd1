import { z } from 'zod';

import { isDiallable } from '../phone';
import {
  ALLERGEN_LIMITS,
  allergenList,
  calendarDate,
  measure,
  productName,
  recordBase,
  recordId,
  text,
} from './fields';

export const CARD_LANGUAGES = ['es', 'fr', 'de', 'it', 'pt', 'nl'] as const;
export const CARD_LIMITS = {
  title: 60,
  note: 80,
  prose: 2000,
  medication: 500,
  contacts: 5,
  contact: 60,
  phone: 40,
  relationship: 40,
} as const;

const contactSchema = z.object({
  name: text(CARD_LIMITS.contact).min(1),
  phone: text(CARD_LIMITS.phone).min(1).refine(isDiallable, 'notAPhone'),
  relationship: text(CARD_LIMITS.relationship).optional(),
});

export const cardSchema = z.object({
  ...recordBase,
  childId: recordId,
  title: text(CARD_LIMITS.title).default(''),
  allergens: allergenList.min(1, 'noAllergen'),
  allergenNotes: z
    .array(z.object({ allergen: text(ALLERGEN_LIMITS.name), note: text(CARD_LIMITS.note) }))
    .max(ALLERGEN_LIMITS.count)
    .default([]),
  reactions: text(CARD_LIMITS.prose).default(''),
  actionPlan: text(CARD_LIMITS.prose).default(''),
  contacts: z.array(contactSchema).max(CARD_LIMITS.contacts).default([]),
  medication: text(CARD_LIMITS.medication).optional(),
  photoId: recordId.optional(),
  hasAsthma: z.boolean().default(false),
  hadAnaphylaxis: z.boolean().default(false),
  weightKg: measure('weightKg').optional(),
  weighedOn: calendarDate.optional(),
  formulaName: productName.optional(),
  reviewOn: calendarDate.optional(),
});

export type AllergyCard = z.infer<typeof cardSchema>;
export type CardContact = z.infer<typeof contactSchema>;
export type CardLanguage = (typeof CARD_LANGUAGES)[number];
