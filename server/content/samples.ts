import type { Product } from '../../domain/content/schemas';
import { HOUR } from '../../domain/time/calendar';
import type { Services } from '../services';
import { coverageContacts, coverageOptions, products, recipes, tips } from './articles';
import { pharmacies } from './pharmacies';

const WEEK = 7 * 24 * HOUR;

const TIPS = [
  {
    title: 'Sample: keeping the diary at night',
    minAgeWeeks: 0,
    maxAgeWeeks: 26,
    body: '## One tap is enough\n\n- **Repeat last bottle** on Today logs the same amount again.\n- Start a sleep now, and end it later.\n- Any entry can be corrected in the morning.',
  },
  {
    title: 'Sample: taking the diary to an appointment',
    minAgeWeeks: 0,
    maxAgeWeeks: 5200,
    body: '## Bring a report\n\n1. Open **Reports** under More.\n2. Choose the days and the kinds of entry.\n3. Save the PDF, or e-mail it ahead.',
  },
  {
    title: 'Sample: a card for a new carer',
    minAgeWeeks: 26,
    maxAgeWeeks: 5200,
    body: '## Before the first day\n\nMake an allergy card, and share it as an image or a PDF. The carer needs no app to read it.',
  },
];

const RECIPES = [
  {
    title: 'Sample: pear purée',
    ingredients: ['2 ripe pears', '3 tablespoons of water'],
    steps: ['Peel, core and chop the pears.', 'Simmer them in the water until soft.', 'Blend, and leave to cool.'],
  },
  {
    title: 'Sample: sweet potato mash',
    ingredients: ['1 sweet potato', '1 carrot'],
    steps: ['Peel and dice both.', 'Steam for 15 minutes, until soft.', 'Mash, and leave to cool.'],
  },
];

const product = (letter: string, ageRange: string): Product => ({
  id: `sample-${letter.toLowerCase()}`,
  name: `Sample formula ${letter}`,
  ageRange,
  description: 'A sample page. This product does not exist, and its figures are made up.',
  nutritionTable: [
    ['Sample figures', 'Per 100 ml'],
    ['Energy', '70 kcal'],
    ['Protein', '2 g'],
    ['Fat', '3 g'],
    ['Carbohydrate', '8 g'],
  ],
  buyUrl: 'https://example.com/',
});

const PRODUCTS = [product('A', '0 to 12 months'), product('B', '1 year and over')];

const TOWNS = [
  ['Boston', 42.3554, -71.0656],
  ['Cambridge', 42.3662, -71.1056],
  ['Brookline', 42.3318, -71.1212],
  ['Somerville', 42.3876, -71.0995],
  ['Newton', 42.337, -71.2092],
  ['Quincy', 42.2529, -71.0023],
] as const;

/** Fills a server that has no content yet with a small set that says, item by item, that it is not real. */
export const loadSamples = ({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> =>
  db.transaction().execute(async (inside) => {
    for (const table of ['articles', 'pharmacies'] as const) {
      if (await inside.selectFrom(table).select('id').limit(1).executeTakeFirst()) return;
    }
    const time = now();
    for (const [index, { body, ...tip }] of TIPS.entries()) {
      const bodyMarkdown = `*This is sample text about the app. It is not medical advice.*\n\n${body}`;
      const publishedAt = new Date(time - index * WEEK).toISOString();
      await tips.save(inside, { id: `sample-${index + 1}`, ...tip, bodyMarkdown, publishedAt }, time);
    }
    for (const [index, recipe] of RECIPES.entries()) {
      await recipes.save(inside, { id: `sample-${index + 1}`, ...recipe, allergenFree: ['Milk', 'Egg', 'Soy'] }, time);
    }
    for (const each of PRODUCTS) await products.save(inside, each, time);
    for (const [index, [town, lat, lon]] of TOWNS.entries()) {
      const name = `Sample pharmacy ${index + 1}`;
      const addressLine = `Not a real shop. A sample point in ${town}, Massachusetts`;
      const stocks = PRODUCTS.slice(0, 2 - (index % 2)).map(({ id }) => id);
      await pharmacies.save(inside, { id: `sample-${index + 1}`, name, addressLine, lat, lon, stocks }, time);
    }
    const body = 'This is sample text. Here an editor explains each way that the cost of formula may be covered.';
    await coverageOptions.save(inside, { id: 'sample-1', title: 'Sample: a coverage option', body }, time);
    await coverageContacts.save(inside, { id: 'sample-1', name: 'Sample help desk', phone: '+1 617 555 0100' }, time);
  });
