import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { waysIn } from '../../domain/api/devices';
import { credentialId } from '../../domain/api/passkeys';
import { listDevices, listPasskeys, removeDevice, removePasskey } from '../auth/devices';
import { signedIn } from '../auth/requireAccount';
import { apiRoutes, emptyResponses, errorResponses, json } from '../openapi';

/** Removing what is already gone succeeds, so that a call whose answer was lost can be made again. */
export const deviceRoutes = apiRoutes();

deviceRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/account/devices',
    summary: "List the account's devices and passkeys",
    ...signedIn,
    responses: { 200: json(waysIn), ...errorResponses },
  }),
  async (c) => {
    const { account, device } = c.var;
    const [devices, passkeys] = await Promise.all([listDevices(c.var, account.id), listPasskeys(c.var, account.id)]);
    return c.json({ thisDevice: device.id, devices, passkeys }, 200);
  },
);

deviceRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/account/devices/{id}',
    summary: "Revoke a device's token, and with `passkeys=all` remove every passkey too",
    ...signedIn,
    request: { params: z.object({ id: z.guid() }), query: z.object({ passkeys: z.literal('all').optional() }) },
    responses: emptyResponses,
  }),
  async (c) => {
    const withPasskeys = c.req.valid('query').passkeys === 'all';
    await removeDevice(c.var, c.var.account.id, c.req.valid('param').id, { withPasskeys });
    return c.body(null, 204);
  },
);

deviceRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/account/passkeys/{id}',
    summary: 'Remove a passkey',
    ...signedIn,
    request: { params: z.object({ id: credentialId }) },
    responses: emptyResponses,
  }),
  async (c) => {
    await removePasskey(c.var, c.var.account.id, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
