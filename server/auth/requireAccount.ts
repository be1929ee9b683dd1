import { createMiddleware } from 'hono/factory';

import { DEVICE_NAME_HEADER } from '../../domain/api/devices';
import { Refusal } from '../errors';
import { bearer } from '../openapi';
import type { Services } from '../services';
import { deviceNameIn } from './devices';
import { sessionOf, type Session } from './sessions';

export interface AccountEnv {
  Variables: Services & Session & { token: string };
}

export const signedOut = () =>
  new Refusal(401, 'signedOut', 'Sign in first.', { headers: { 'WWW-Authenticate': 'Bearer' } });

/** Sets `c.var.account` and `c.var.device` from the bearer token, or answers 401. */
export const requireAccount = createMiddleware<AccountEnv>(async (c, next) => {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const session = token && (await sessionOf(c.var, token, deviceNameIn(c.req.header(DEVICE_NAME_HEADER))));
  if (!session) throw signedOut();
  c.set('account', session.account);
  c.set('device', session.device);
  c.set('token', token);
  await next();
});

/** Spread into a private route's `createRoute`. */
export const signedIn = { security: bearer, middleware: requireAccount };
