import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { photoAnswer } from '../../domain/api/sync';
import { recordId } from '../../domain/records/fields';
import { MINUTE } from '../../domain/time/calendar';
import { requireAccount } from '../auth/requireAccount';
import { notFound } from '../errors';
import { apiRoutes, bearer, errorResponses, json } from '../openapi';
import { spend, type RateLimit } from '../rateLimit';
import { imageTypeOf, photosOf, storePhoto } from '../sync/photos';

const UPLOAD_RATE: RateLimit = { name: 'photoUpload', max: 300, windowMs: MINUTE };
const DOWNLOAD_RATE: RateLimit = { name: 'photoDownload', max: 1200, windowMs: MINUTE };

const binary = { type: 'string', format: 'binary' } as const;
const upload = z.object({ id: recordId, ownerId: recordId, file: z.file().meta(binary) });

export const photoRoutes = apiRoutes();

photoRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/photos',
    summary: 'Store a photo of a child, event or card that has been pushed',
    security: bearer,
    middleware: requireAccount,
    request: { body: { required: true, content: { 'multipart/form-data': { schema: upload } } } },
    responses: { 200: json(photoAnswer, 'Where its account can read it'), ...errorResponses },
  }),
  async (c) => {
    const { db, now, account, config } = c.var;
    await spend(c.var, UPLOAD_RATE, account.id);
    const { id, ownerId, file } = c.req.valid('form');
    const bytes = Buffer.from(await file.arrayBuffer());
    const photo = { id, ownerId, bytes, type: imageTypeOf(bytes) };
    await db.transaction().execute((inside) => storePhoto(inside, account.id, photo, now()));
    return c.json({ remoteUrl: `${config.publicUrl}/api/photos/${id}` }, 200);
  },
);

photoRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/photos/{id}',
    summary: "Read one of the account's photos",
    security: bearer,
    middleware: requireAccount,
    request: { params: z.object({ id: recordId }) },
    responses: { 200: { description: 'The image', content: { 'image/*': { schema: binary } } }, ...errorResponses },
  }),
  async (c) => {
    const { db, account } = c.var;
    await spend(c.var, DOWNLOAD_RATE, account.id);
    const photo = await photosOf(db, account.id)
      .select(['type', 'bytes'])
      .where('id', '=', c.req.valid('param').id)
      .executeTakeFirst();
    if (!photo) throw notFound('photo');
    return c.body(new Uint8Array(photo.bytes), 200, { 'Content-Type': photo.type });
  },
);
