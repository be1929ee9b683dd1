import { createMiddleware } from 'hono/factory';

import type { Account } from '../../domain/api/auth';
import { Refusal } from '../errors';
import type { Services } from '../services';
import { accountOf } from './sessions';

export interface AccountEnv {
  Variables: Services & { account: Account; token: string };
}

/** Sets `c.var.account` from the bearer token, or answers 401. In `createRoute`: `middleware: requireAccount`. */
export const requireAccount = createMiddleware<AccountEnv>(async (c, next) => {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const account = token && (await accountOf(c.var, token));
  if (!account) throw new Refusal(401, 'signedOut', 'Sign in first.', { headers: { 'WWW-Authenticate': 'Bearer' } });
  c.set('account', account);
  c.set('token', token);
  await next();
});
