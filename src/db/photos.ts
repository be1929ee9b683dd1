import { childIdOf, photoIdsOf, RECORD_KINDS, type AnyRecord, type RecordKind } from '../../domain/records/kinds';
import type { Writer } from './connection';
import { HAS_PHOTOS } from './orphanPhotos';

export type UploadState = 'pending' | 'uploaded' | 'failed';

/** Gives each photo that the records name a row, unless it has one. Its bytes are a file named by its id. */
export async function notePhotos(sql: Writer, kind: RecordKind, records: AnyRecord[], state: UploadState) {
  const rows = records.flatMap((record) => photoIdsOf(record).map((id) => [id, record.id, childIdOf(record)]));
  if (rows.length === 0) return;
  await sql.change(
    'photos',
    `INSERT OR IGNORE INTO photos (owner_kind, upload_state, id, owner_id, child_id)
     SELECT ?, ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [kind, state, JSON.stringify(rows)],
  );
}

/** Gives a pending row to each of `ids` that has none and that a record, or its rival, names. */
export async function noteHeldPhotos(sql: Writer, ids: string[]): Promise<void> {
  const unnoted = await sql.all<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM photos)',
    [JSON.stringify(ids)],
  );
  if (unnoted.length === 0) return;
  for (const kind of RECORD_KINDS) {
    await sql.change(
      'photos',
      `INSERT OR IGNORE INTO photos (owner_kind, upload_state, id, owner_id, child_id)
       SELECT '${kind}', 'pending', atom, owner.id, child_id
       FROM ${kind} AS owner, json_tree(json_array(json(data), json(rival)))
       WHERE (deleted = 0 AND ${HAS_PHOTOS} OR rival IS NOT NULL) AND atom IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(unnoted.map(({ value }) => value))],
    );
  }
}
