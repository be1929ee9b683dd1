import { PURGE_AFTER_MS } from '../../domain/sync/copies';
import type { Db } from '../db/schema';
import type { Services } from '../services';

/** A child's deletion cannot be undone, so its photos go at once. Its records wait for the purge, out of every pull. */
export async function cascadeChildDeletion(inside: Db, accountId: string, childId: string, now: number) {
  const ofChild = { account_id: accountId, child_id: childId };
  const owners = inside
    .selectFrom('records')
    .select('id')
    .where((where) => where.and(ofChild));
  await inside.deleteFrom('photos').where('account_id', '=', accountId).where('owner_id', 'in', owners).execute();
  await inside
    .updateTable('records')
    .set(({ fn, val }) => ({ version: null, deleted_ms: fn.coalesce('deleted_ms', val(now)) }))
    .where((where) => where.and(ofChild))
    .where('id', '!=', childId)
    .execute();
}

/** Erases what was deleted 30 days ago. A record's id and lineage stay, so that no device can bring it back unasked. */
export async function purge({ db, now }: Services): Promise<void> {
  const before = now() - PURGE_AFTER_MS;
  await db
    .updateTable('records')
    .set({ data: null })
    .where('deleted_ms', '<', before)
    .where('data', 'is not', null)
    .execute();
  await db.deleteFrom('photos').where('released_ms', '<', before).execute();
}
