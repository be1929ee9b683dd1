import { createRoute } from '@hono/zod-openapi';
import { etag } from 'hono/etag';
import type { z } from 'zod';

import {
  coverageReply,
  pharmaciesQuery,
  pharmaciesReply,
  productsReply,
  recipesReply,
  tipsReply,
  UNKNOWN_POSTCODE,
  type PharmaciesQuery,
  type PharmaciesReply,
} from '../../domain/api/content';
import { coverageContacts, coverageOptions, isPublished, products, recipes, tips } from '../content/articles';
import { nearestPharmacies } from '../content/pharmacies';
import { findPostcode } from '../content/postcodes';
import type { Db } from '../db/schema';
import { Refusal } from '../errors';
import { apiRoutes, errorResponses, json } from '../openapi';
import { recipePath } from '../pages/recipe';
import { coverageRequestRoutes } from './coverageRequests';

export { recipePage as publicPages } from '../pages/recipe';

/** A list that needs no account. One that has not changed is answered with a 304. */
const listRoute = <Path extends string, Reply extends z.ZodType>(path: Path, reply: Reply, summary: string) =>
  createRoute({ method: 'get', path, summary, middleware: etag(), responses: { 200: json(reply), ...errorResponses } });

const pharmaciesRoute = createRoute({
  method: 'get',
  path: '/pharmacies',
  summary: 'The nearest pharmacies that stock a product, from lat and lon or from a postcode',
  request: { query: pharmaciesQuery },
  responses: { 200: json(pharmaciesReply), ...errorResponses },
});

async function originOf(db: Db, { lat, lon, postcode, country }: PharmaciesQuery): Promise<PharmaciesReply['origin']> {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (!postcode) throw new Refusal(400, 'invalid', 'Give lat and lon, or a postcode.');
  const found = await findPostcode(db, postcode, country);
  if (!found) throw new Refusal(404, UNKNOWN_POSTCODE, 'That postcode is not known.');
  return { lat: found.lat, lon: found.lon, place: `${`${found.code} ${found.place}`.trim()}, ${found.country}` };
}

/** Under /api. */
export const contentRoutes = apiRoutes()
  .openapi(listRoute('/tips', tipsReply, 'The published tips, newest first'), async (c) =>
    c.json({ tips: (await tips.all(c.var.db)).filter((tip) => isPublished(tip, c.var.now())) }, 200),
  )
  .openapi(listRoute('/recipes', recipesReply, 'The recipes, by title'), async (c) => {
    const all = await recipes.all(c.var.db);
    return c.json(
      { recipes: all.map((each) => ({ ...each, shareUrl: c.var.config.publicUrl + recipePath(each.id) })) },
      200,
    );
  })
  .openapi(listRoute('/products', productsReply, 'The products, by name'), async (c) =>
    c.json({ products: await products.all(c.var.db) }, 200),
  )
  .openapi(
    listRoute('/coverage', coverageReply, 'The coverage options, and the contacts that can be called'),
    async (c) => {
      const contacts = (await coverageContacts.all(c.var.db)).flatMap(({ id, name, phone }) =>
        phone ? [{ id, name, phone }] : [],
      );
      return c.json({ options: await coverageOptions.all(c.var.db), contacts }, 200);
    },
  )
  .openapi(pharmaciesRoute, async (c) => {
    const { db } = c.var;
    const origin = await originOf(db, c.req.valid('query'));
    const pharmacies = await nearestPharmacies(db, origin);
    const inStock = (await products.all(db)).filter(({ id }) => pharmacies.some(({ stocks }) => stocks.includes(id)));
    return c.json({ origin, pharmacies, products: inStock.map(({ id, name }) => ({ id, name })) }, 200);
  })
  .route('/', coverageRequestRoutes);
