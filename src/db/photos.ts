import { childIdOf, photoIdsOf, type AnyRecord, type RecordKind } from '../../domain/records/kinds';
import type { Writer } from './connection';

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
