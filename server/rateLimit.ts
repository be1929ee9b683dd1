import { createHash } from 'node:crypto';

import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { sql } from 'kysely';

import { Refusal } from './errors';
import type { AppEnv, Services } from './services';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one use by `who` (an account, an address), and refuses with a 429 past the limit. Shared by all servers. */
export async function spend({ db, now }: Pick<Services, 'db' | 'now'>, limit: RateLimit, who: string): Promise<void> {
  const time = now();
  const key = createHash('sha256').update(`${limit.name}:${who}`).digest('base64url');
  const { uses, ends_ms } = await db
    .insertInto('rate_limits')
    .values({ key, uses: 1, ends_ms: time + limit.windowMs })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet({
        uses: sql`CASE WHEN rate_limits.ends_ms > ${time} THEN rate_limits.uses + 1 ELSE 1 END`,
        ends_ms: sql`CASE WHEN rate_limits.ends_ms > ${time} THEN rate_limits.ends_ms ELSE excluded.ends_ms END`,
      }),
    )
    .returning(['uses', 'ends_ms'])
    .executeTakeFirstOrThrow();
  if (uses <= limit.max) return;
  const seconds = Math.ceil((ends_ms - time) / 1000);
  throw new Refusal(429, 'tooOften', `Too many requests. Try again in ${seconds} s.`, {
    headers: { 'Retry-After': String(seconds) },
  });
}

/** The caller's network address. Of X-Forwarded-For, only what our own proxies added is believed. */
export function clientAddress<Env extends AppEnv>(c: Context<Env>): string {
  const hops = [...(c.req.header('X-Forwarded-For')?.split(',') ?? []), getConnInfo(c).remote.address ?? ''];
  return hops[Math.max(0, hops.length - 1 - c.get('config').proxyCount)]!.trim();
}

export const sweepRateLimits = ({ db, now }: Services) =>
  db.deleteFrom('rate_limits').where('ends_ms', '<', now()).execute();
