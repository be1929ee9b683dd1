import { createRoute } from '@hono/zod-openapi';

import { waitAnswer, waitQuery } from '../../domain/api/live';
import { signedIn, signedOut } from '../auth/requireAccount';
import { sessionOf } from '../auth/sessions';
import { apiRoutes, errorResponses, json } from '../openapi';
import { isBehind } from '../sync/history';

export const liveRoutes = apiRoutes().openapi(
  createRoute({
    method: 'get',
    path: '/sync/wait',
    summary: 'Wait until there is something to pull',
    ...signedIn,
    request: { query: waitQuery },
    responses: { 200: json(waitAnswer, 'Whether to pull now'), ...errorResponses },
  }),
  async (c) => {
    const { db, waiting, account, device, token } = c.var;
    const pull = await waiting.wait({
      accountId: account.id,
      deviceId: device.id,
      signal: c.req.raw.signal,
      async hasNews() {
        if (!(await sessionOf(c.var, token))) throw signedOut();
        return isBehind(db, account.id, c.req.valid('query').since);
      },
    });
    return c.json({ pull }, 200);
  },
);
