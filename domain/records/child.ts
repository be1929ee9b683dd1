import { z } from 'zod';

import { allergenList, calendarDate, instant, productId, productName, recordBase, recordId, text } from './fields';

export const SEXES = ['f', 'm', 'unspecified'] as const;

export const childSchema = z.object({
  ...recordBase,
  name: text(40).min(1),
  birthDate: calendarDate.optional(),
  sex: z.enum(SEXES).default('unspecified'),
  allergens: allergenList.default([]),
  formulaProductId: productId.optional(),
  /** The formula as it was picked or typed, readable with no catalogue at hand. */
  formulaName: productName.optional(),
  photoId: recordId.optional(),
  createdAt: instant,
});

export type Child = z.infer<typeof childSchema>;
