import type { SQLiteBindValue } from 'expo-sqlite';

import {
  childIdOf,
  nextUpdatedAt,
  type AnyRecord,
  type RecordKind,
  type RecordOf,
  type SyncState,
} from '../../domain/records/kinds';
import type { Reader, Writer } from './connection';
import { eventColumns } from './eventColumns';
import { notePhotos } from './photos';

/** The records of `kind` that are not deleted. `rest` goes on from the WHERE clause: `AND child_id = ? ORDER BY …`. */
export async function selectRecords<Kind extends RecordKind>(
  sql: Reader,
  kind: Kind,
  rest = '',
  params: SQLiteBindValue[] = [],
): Promise<RecordOf[Kind][]> {
  const rows = await sql.all<{ data: string }>(`SELECT data FROM ${kind} WHERE deleted = 0 ${rest}`, params);
  return rows.map((row) => JSON.parse(row.data) as RecordOf[Kind]);
}

export async function findRecord<Kind extends RecordKind>(sql: Reader, kind: Kind, id: string) {
  const [record] = await selectRecords(sql, kind, 'AND id = ?', [id]);
  return record ?? null;
}

function columnsOf(record: AnyRecord) {
  return {
    id: record.id,
    child_id: childIdOf(record),
    updated_ms: Date.parse(record.updatedAt),
    deleted: Number(record.deleted),
    data: JSON.stringify(record),
    ...('startAt' in record && eventColumns(record)),
  };
}

/** Stores checked records as they are, in one statement. A record in conflict stays so until it is settled. */
export async function putRecords<Kind extends RecordKind>(
  sql: Writer,
  kind: Kind,
  records: RecordOf[Kind][],
  state: Exclude<SyncState, 'conflict'> = 'local',
): Promise<void> {
  const rows = records.map(columnsOf);
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql.change(
    kind,
    `INSERT INTO ${kind} (sync_state, ${columns.join()})
     SELECT ?, ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()},
       refusal = NULL, sync_state = iif(rival IS NULL, excluded.sync_state, 'conflict')`,
    [state, JSON.stringify(rows.map(Object.values))],
  );
  await notePhotos(sql, kind, records, state === 'synced' ? 'uploaded' : 'pending');
}

export class ChildGoneError extends Error {}

/** Stores the user's own change, stamped and waiting for sync. Gives the record as stored, and as it was before. */
export async function saveChange<Kind extends RecordKind>(
  sql: Writer,
  kind: Kind,
  record: RecordOf[Kind],
  now: number,
): Promise<{ saved: RecordOf[Kind]; before: RecordOf[Kind] | null }> {
  const [row] = await sql.all<{ data: string | null; updated_ms: number; child_deleted: number | null }>(
    `SELECT data, updated_ms, (SELECT deleted FROM children WHERE id = ?) AS child_deleted
     FROM (SELECT 1) LEFT JOIN ${kind} ON id = ?`,
    [childIdOf(record), record.id],
  );
  if (row?.child_deleted) throw new ChildGoneError('The profile was deleted');
  const saved = { ...record, updatedAt: nextUpdatedAt(row?.updated_ms, now) };
  await putRecords(sql, kind, [saved]);
  return { saved, before: row?.data ? (JSON.parse(row.data) as RecordOf[Kind]) : null };
}
