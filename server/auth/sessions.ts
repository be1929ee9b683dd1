import { randomUUID } from 'node:crypto';

import type { Account, Grant } from '../../domain/api/auth';
import { HOUR } from '../../domain/time/calendar';
import type { Services } from '../services';
import { hashOf, newSecret } from './secrets';

const DAY = 24 * HOUR;

/** A token ends after this long without use. */
export const IDLE_LIMIT_MS = 180 * DAY;

type Store = Pick<Services, 'db' | 'now'>;

/** Signs in an address whose owner has been proved. Its first sign-in makes its account. */
export async function grantSession({ db, now }: Store, email: string): Promise<Grant> {
  const token = newSecret();
  return db.transaction().execute(async (inside) => {
    const account = await inside
      .insertInto('accounts')
      .values({ id: randomUUID(), email, created_ms: now() })
      .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow();
    await inside
      .insertInto('sessions')
      .values({ token_hash: hashOf(token), account_id: account.id, used_ms: now() })
      .execute();
    return { token, account };
  });
}

export async function accountOf({ db, now }: Store, token: string): Promise<Account | null> {
  const tokenHash = hashOf(token);
  const found = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .select(['accounts.id', 'accounts.email', 'sessions.used_ms'])
    .where('token_hash', '=', tokenHash)
    .where('used_ms', '>', now() - IDLE_LIMIT_MS)
    .executeTakeFirst();
  if (!found) return null;
  // Noted once a day, so that a read stays a read.
  if (found.used_ms < now() - DAY) {
    await db.updateTable('sessions').set({ used_ms: now() }).where('token_hash', '=', tokenHash).execute();
  }
  return { id: found.id, email: found.email };
}

export const revokeSession = ({ db }: Store, token: string) =>
  db.deleteFrom('sessions').where('token_hash', '=', hashOf(token)).execute();

/** Every table that holds an account's data cascades from its row. */
export const deleteAccount = ({ db }: Store, { id, email }: Account) =>
  db.transaction().execute(async (inside) => {
    await inside.deleteFrom('sign_in_codes').where('email', '=', email).execute();
    await inside.deleteFrom('accounts').where('id', '=', id).execute();
  });
