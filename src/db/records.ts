import { randomUUID } from 'expo-crypto';
import type { SQLiteBindValue } from 'expo-sqlite';

import { childIdOf, type AnyRecord, type RecordKind, type RecordOf } from '../../domain/records/kinds';
import { LINEAGE_LENGTH, REVISION_BYTES } from '../../domain/sync/copies';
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

export function columnsOf(record: AnyRecord) {
  return {
    id: record.id,
    child_id: childIdOf(record),
    updated_ms: Date.parse(record.updatedAt),
    deleted: Number(record.deleted),
    data: JSON.stringify(record),
    ...('startAt' in record && eventColumns(record)),
  };
}

/** Stores rows of the same columns in one statement. `fixed` gives more columns in SQL: for a new row, then an old. */
export async function upsertRows(
  sql: Writer,
  kind: RecordKind,
  rows: object[],
  fixed: Record<string, [inserted: string, updated: string]> = {},
): Promise<void> {
  if (!rows[0]) return;
  const given = Object.keys(rows[0]).map((name, index) => [name, [`value ->> ${index}`, `excluded.${name}`]] as const);
  const columns = [...given, ...Object.entries(fixed)];
  await sql.change(
    kind,
    `INSERT INTO ${kind} (${columns.map(([name]) => name).join()})
     SELECT ${columns.map(([, [inserted]]) => inserted).join()} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET refusal = NULL, ${columns.map(([name, [, updated]]) => `${name} = ${updated}`).join()}`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

/** The lineage of a copy that is based on no other, and so is never overtaken without the user's choice. */
export const newLineage = () =>
  randomUUID()
    .replace('-', '')
    .slice(0, 2 * REVISION_BYTES);

/** For `upsertRows`: each row becomes a new revision that waits for sync. A `mark` stands second in its lineage. */
export const asNewRevision = (mark?: string): Parameters<typeof upsertRows>[3] => ({
  sync_state: ["'local'", "iif(rival IS NULL, 'local', 'conflict')"],
  lineage: [
    `lower(hex(randomblob(${REVISION_BYTES})))${mark ? ` || ' ${mark}'` : ''}`,
    `substr(excluded.lineage || ' ' || lineage, 1, ${LINEAGE_LENGTH})`,
  ],
});

/** Stores checked records as they are, each as a new revision. A record in conflict stays so until it is settled. */
export async function putRecords<Kind extends RecordKind>(sql: Writer, kind: Kind, records: RecordOf[Kind][]) {
  const rows = records.map(columnsOf).map((row) => ({ ...row, own_ms: row.updated_ms }));
  await upsertRows(sql, kind, rows, asNewRevision());
  await notePhotos(sql, kind, records, 'pending');
}
