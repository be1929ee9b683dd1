import { z } from 'zod';

import { instant, productId, productName, text } from '../records/fields';

export const isWebLink = (link: string): boolean => /^https?:\/\/[^\s/\\?#]\S*$/i.test(link);

const webLink = z
  .url({ error: 'notALink', abort: true })
  .max(2000)
  .refine(isWebLink, { error: 'notALink', abort: true });
const id = z.string();
const title = text(120).min(1);

/** A hundred years, so that a tip can also suit an adult's own profile. */
export const OLDEST_WEEKS = 5200;
const ageWeeks = z.int().min(0).max(OLDEST_WEEKS);

export const tipSchema = z
  .object({
    id,
    title,
    bodyMarkdown: text(10_000).min(1),
    minAgeWeeks: ageWeeks,
    maxAgeWeeks: ageWeeks,
    publishedAt: instant,
  })
  .refine((tip) => tip.minAgeWeeks <= tip.maxAgeWeeks, { path: ['maxAgeWeeks'], error: 'endBeforeStart' });

export const recipeSchema = z.object({
  id,
  title,
  ingredients: z.array(text(200)).min(1).max(50),
  steps: z.array(text(1000)).min(1).max(30),
  allergenFree: z.array(text(60)).max(30),
  imageUrl: webLink.regex(/^https:/i, 'notASecureLink').optional(),
});

export const productSchema = z.object({
  id,
  name: productName.min(1),
  ageRange: text(60).min(1),
  description: text(4000).min(1),
  nutritionTable: z
    .array(z.array(text(80)).max(4))
    .max(80)
    .refine((rows) => rows.every((row) => row.length === rows[0]?.length), 'raggedTable')
    .describe('Rows of cells. The first row holds the headings.'),
  buyUrl: webLink.optional(),
});

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

export const pharmacySchema = z.object({
  id,
  name: title,
  addressLine: text(200).min(1),
  ...pointSchema.shape,
  stocks: z.array(productId).min(1),
});

export type Tip = z.infer<typeof tipSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type Product = z.infer<typeof productSchema>;
export type Point = z.infer<typeof pointSchema>;
export type Pharmacy = z.infer<typeof pharmacySchema>;
