import { deleteDatabaseAsync } from 'expo-sqlite';

import { RECORD_KINDS, type RecordKind } from '../../domain/records/kinds';
import { afterAdopting, sidesToCarry } from '../../domain/sync/adopt';
import type { Holding } from '../../domain/sync/conflicts';
import type { Copy } from '../../domain/sync/copies';
import type { Diary, Reader, Writer } from './connection';
import { notePhotos } from './photos';
import { NOT_AN_ATTEMPT } from './reports';
import { photosInUse } from './syncPhotos';
import { countRows, IN_LIST, ofEachKind, putHoldings, selectHoldings } from './syncRows';

// Moving one diary's contents into another, and what would be lost with a diary.

/** A record that is not deleted, or whose deletion is one side of a conflict. */
export const STILL_WANTED = '(deleted = 0 OR rival IS NOT NULL)';

/** A draft whose child, entry or card has been deleted has no form to open in. */
const RESUMABLE = `NOT EXISTS (SELECT 1 FROM children WHERE id = drafts.child_id AND NOT ${STILL_WANTED})
  AND NOT EXISTS (SELECT 1 FROM events WHERE id = substr(slot, 1, instr(slot || ' ', ' ') - 1) AND NOT ${STILL_WANTED})
  AND NOT EXISTS (SELECT 1 FROM cards WHERE 'card ' || id = slot AND NOT ${STILL_WANTED})`;

/** What the server does not have. `photoFiles` are the photos that the device has. */
export async function countOnlyHere(sql: Reader, photoFiles: Set<string>) {
  const photos = (await photosInUse(sql)).filter(({ id, state }) => state !== 'uploaded' && photoFiles.has(id));
  const [drafts] = await sql.all<{ total: number }>(
    `SELECT count(*) AS total FROM drafts WHERE ${NOT_AN_ATTEMPT} AND ${RESUMABLE}`,
  );
  return {
    changes: (await countRows(sql, RECORD_KINDS, "sync_state != 'synced'")) + photos.length,
    drafts: drafts?.total ?? 0,
  };
}

const PAGE = 2000;

/** Every side of the records that are still wanted, in the order that they lie in the file, the quickest to read. */
export async function eachPage(diary: Diary, kind: RecordKind, take: (copies: Copy[]) => Promise<unknown>) {
  const [end] = await diary.read((sql) => sql.all<{ last: number | null }>(`SELECT max(rowid) AS last FROM ${kind}`));
  for (let after = 0; after < (end?.last ?? 0); after += PAGE) {
    const page = await diary.read((sql) =>
      selectHoldings(sql, kind, `${STILL_WANTED} AND rowid > ? AND rowid <= ?`, [after, after + PAGE]),
    );
    await take(page.flatMap(sidesToCarry));
  }
}

async function adoptOfKind(sql: Writer, kind: RecordKind, copies: Copy[]): Promise<Holding[]> {
  if (copies.length === 0) return [];
  const gone = await sql.all<{ id: string }>('SELECT id FROM children WHERE deleted = 1');
  const before = await selectHoldings(sql, kind, `id ${IN_LIST}`, [JSON.stringify(copies.map(({ id }) => id))]);
  const held = new Map(before.map((holding) => [holding.shown.id, holding]));
  const wanted = copies.filter(({ childId }) => !gone.some(({ id }) => id === childId));
  for (const copy of wanted) held.set(copy.id, afterAdopting(held.get(copy.id), copy));

  const unchanged = new Set(before);
  const changed = [...held.values()].filter((holding) => !unchanged.has(holding));
  await putHoldings(sql, kind, changed);
  await notePhotos(
    sql,
    kind,
    wanted.flatMap(({ record }) => record ?? []),
    'pending',
  );
  return changed;
}

/** Joins copies from elsewhere with those here, as sync would. Safe to repeat. Gives how many conflicts that left. */
export async function adoptCopies(sql: Writer, copies: Copy[]): Promise<number> {
  const changed = await ofEachKind(RECORD_KINDS, (kind) =>
    adoptOfKind(
      sql,
      kind,
      copies.filter((copy) => copy.kind === kind),
    ),
  );
  return changed.filter(({ rivals }) => rivals).length;
}

export type DraftRow = [childId: string, slot: string, data: string, photoIds: string, updatedMs: number];

export async function listDraftRows(sql: Reader): Promise<DraftRow[]> {
  const rows = await sql.all<object>('SELECT child_id, slot, data, photo_ids, updated_ms FROM drafts');
  return rows.map((row) => Object.values(row) as DraftRow);
}

export const adoptDrafts = (sql: Writer, drafts: DraftRow[]) =>
  sql.change(
    'drafts',
    `INSERT OR IGNORE INTO drafts (child_id, slot, data, photo_ids, updated_ms)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [JSON.stringify(drafts)],
  );

/** The diary must be closed. */
export const deleteDiaryFile = (name: string) => deleteDatabaseAsync(`${name}.db`);
