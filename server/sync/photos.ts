import { sql } from 'kysely';

import { photoIdsOf } from '../../domain/records/kinds';
import type { Copy } from '../../domain/sync/copies';
import type { Db } from '../db/schema';
import { notFound, Refusal } from '../errors';
import { openCommit } from './history';
import { copyOf, recordsOf } from './records';

const SIGNATURES = { 'image/jpeg': /^ffd8ff/, 'image/png': /^89504e470d0a1a0a/, 'image/webp': /^52494646.{8}57454250/ };

/** Goes by the file's first bytes, never by what the sender calls it. */
export function imageTypeOf(bytes: Buffer): string {
  const start = bytes.toString('hex', 0, 12);
  const [type] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start)) ?? [];
  if (!type) throw new Refusal(415, 'notAnImage', 'The file is not a JPEG, PNG or WebP image.');
  return type;
}

const namedBy = (copies: Copy[]) =>
  copies.flatMap(({ record }) => (record?.deleted === false ? photoIdsOf(record) : []));

export const photosOf = (db: Db, accountId: string) => db.selectFrom('photos').where('account_id', '=', accountId);

interface Upload {
  id: string;
  ownerId: string;
  type: string;
  bytes: Buffer;
}

/** A photo never changes, so a second upload of one id keeps the first. `inside` is a transaction. */
export async function storePhoto(inside: Db, accountId: string, { ownerId, ...photo }: Upload, now: number) {
  const { counter } = await openCommit(inside, accountId, 1);
  const owner = await recordsOf(inside, accountId).where('id', '=', ownerId).executeTakeFirst();
  if (owner?.deleted_ms !== null) throw notFound('owner: push its record first');
  const released_ms = namedBy([copyOf(owner)]).includes(photo.id) ? null : now;
  await inside
    .insertInto('photos')
    .values({ ...photo, account_id: accountId, owner_id: ownerId, released_ms })
    .onConflict((clash) => clash.doNothing())
    .execute();
  // Other devices pull the owner once more, which tells them to fetch the photo.
  await inside
    .updateTable('records')
    .set({ version: counter })
    .where((where) => where.and({ account_id: accountId, id: ownerId }))
    .execute();
}

export async function missingPhotos(db: Db, accountId: string, copies: Copy[]): Promise<string[]> {
  const named = namedBy(copies);
  if (named.length === 0) return [];
  const held = new Set(
    (await photosOf(db, accountId).select('id').where('id', 'in', named).execute()).map(({ id }) => id),
  );
  return named.filter((id) => !held.has(id));
}

/** Starts the wait before the purge for the photos that these owners no longer name, and ends it for the rest. */
export async function releaseUnnamedPhotos(inside: Db, accountId: string, owners: Copy[], now: number) {
  if (owners.length === 0) return;
  const isNamed = sql`id IN (${sql.join(['', ...namedBy(owners)])})`;
  await inside
    .updateTable('photos')
    .set({ released_ms: sql`CASE WHEN ${isNamed} THEN NULL ELSE coalesce(released_ms, ${now}) END` })
    .where('account_id', '=', accountId)
    .where(
      'owner_id',
      'in',
      owners.map(({ id }) => id),
    )
    .execute();
}
