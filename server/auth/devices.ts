import { DEVICE_NAME_LENGTH, type WayIn } from '../../domain/api/devices';
import { announce } from '../db/notices';
import type { Db } from '../db/schema';
import type { Services } from '../services';
import { IDLE_LIMIT_MS } from './sessions';

// To a user, a session is a device.

const DESCRIPTION = ['id', 'name', 'created_ms as createdMs', 'used_ms as usedMs'] as const;

/** The name in a call's header, as one short line. One that cannot be read is no reason to refuse the call. */
export function deviceNameIn(header = ''): string | undefined {
  try {
    const line = decodeURIComponent(header).replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ');
    return [...line.trim()].slice(0, DEVICE_NAME_LENGTH).join('') || undefined;
  } catch {
    return undefined;
  }
}

export const listDevices = ({ db, now }: Services, accountId: string): Promise<WayIn[]> =>
  db
    .selectFrom('sessions')
    .select(DESCRIPTION)
    .where('account_id', '=', accountId)
    .where('used_ms', '>', now() - IDLE_LIMIT_MS)
    .orderBy('used_ms', 'desc')
    .execute();

export const listPasskeys = ({ db }: Services, accountId: string): Promise<WayIn[]> =>
  db
    .selectFrom('passkeys')
    .select(DESCRIPTION)
    .where('account_id', '=', accountId)
    .orderBy(({ fn, lit }) => fn.coalesce('created_ms', lit(0)), 'desc')
    .execute();

const deletePasskeys = (db: Db, accountId: string) => db.deleteFrom('passkeys').where('account_id', '=', accountId);

export const removePasskey = ({ db }: Services, accountId: string, id: string) =>
  deletePasskeys(db, accountId).where('id', '=', id).execute();

/** Passkeys are copied between a person's devices, so only removing them all leaves this one with none. */
export const removeDevice = ({ db }: Services, accountId: string, id: string, { withPasskeys = false } = {}) =>
  db.transaction().execute(async (inside) => {
    if (withPasskeys) await deletePasskeys(inside, accountId).execute();
    const removed = await inside
      .deleteFrom('sessions')
      .where((where) => where.and({ account_id: accountId, id }))
      .returning('id')
      .executeTakeFirst();
    if (removed) await announce(inside, id);
  });
