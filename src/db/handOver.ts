import { deleteDatabaseAsync } from 'expo-sqlite';

import { RECORD_KINDS, childIdOf, type AnyRecord, type RecordKind } from '../../domain/records/kinds';
import type { Diary, Reader, Writer } from './connection';
import { putRecords, selectRecords } from './records';
import { photosInUse } from './syncPhotos';
import { countRows } from './syncRows';

// Moving one diary's contents into another, and what would be lost with a diary.

/** The changes and photos that have not reached the server. */
export async function countUnsynced(sql: Reader): Promise<number> {
  const photos = (await photosInUse(sql)).filter(({ state }) => state !== 'uploaded');
  return (await countRows(sql, RECORD_KINDS, "sync_state != 'synced'")) + photos.length;
}

const PAGE = 2000;

/** The records that are not deleted, in the order that they lie in the file, which is the quickest to read. */
export async function eachPage(diary: Diary, kind: RecordKind, take: (records: AnyRecord[]) => Promise<void>) {
  const [end] = await diary.read((sql) => sql.all<{ last: number | null }>(`SELECT max(rowid) AS last FROM ${kind}`));
  for (let after = 0; after < (end?.last ?? 0); after += PAGE) {
    await take(
      await diary.read((sql) => selectRecords(sql, kind, 'AND rowid > ? AND rowid <= ?', [after, after + PAGE])),
    );
  }
}

/** Stores, as waiting for sync, each record that is new here or later than the copy here. Safe to repeat. */
export async function adoptRecords(sql: Writer, kind: RecordKind, records: AnyRecord[]): Promise<void> {
  const rows = records.map((record) => [record.id, childIdOf(record), Date.parse(record.updatedAt)]);
  const wanted = await sql.all<{ place: number }>(
    `SELECT offered.key AS place FROM json_each(?) AS offered
     WHERE NOT EXISTS (SELECT 1 FROM children WHERE id = offered.value ->> 1 AND deleted = 1)
       AND NOT EXISTS (SELECT 1 FROM ${kind} WHERE id = offered.value ->> 0 AND updated_ms >= offered.value ->> 2)`,
    [JSON.stringify(rows)],
  );
  await putRecords(
    sql,
    kind,
    wanted.map(({ place }) => records[place]!),
  );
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
