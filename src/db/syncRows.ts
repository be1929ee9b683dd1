import type { SQLiteBindValue } from 'expo-sqlite';

import type { AnyRecord, RecordKind, SyncState } from '../../domain/records/kinds';
import type { Holding, Rivals } from '../../domain/sync/conflicts';
import type { Reader, Writer } from './connection';
import { columnsOf, upsertRows } from './records';

/** A condition on a record's state, in the words that let SQLite use the index of unsynced records. */
export const inState = (state: Exclude<SyncState, 'synced'>) => `sync_state != 'synced' AND sync_state = '${state}'`;

/** The children that were deleted elsewhere, and are kept here until the user has seen what would go with them. */
export const HELD_CHILDREN = "SELECT id FROM children WHERE rival ->> '$.others[#-1].record.deleted'";

/** A long diary never stands in front of an allergy card. */
export const BY_URGENCY: RecordKind[] = ['children', 'cards', 'reports', 'events'];

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

interface Row {
  id: string;
  child_id: string;
  lineage: string;
  data: string | null;
  rival: string | null;
  sync_state: SyncState;
}

/** `where` is a whole WHERE clause, with any order and limit. Deleted and purged records count. */
export async function selectHoldings(sql: Reader, kind: RecordKind, where: string, params: SQLiteBindValue[] = []) {
  const rows = await sql.all<Row>(
    `SELECT id, child_id, lineage, data, rival, sync_state FROM ${kind} WHERE ${where}`,
    params,
  );
  return rows.map(({ id, child_id, lineage, data, rival, sync_state }): Holding => ({
    shown: { kind, id, childId: child_id, lineage, record: data ? (JSON.parse(data) as AnyRecord) : null },
    rivals: rival ? (JSON.parse(rival) as Rivals) : null,
    synced: sync_state === 'synced',
  }));
}

export async function putHoldings(sql: Writer, kind: RecordKind, holdings: Holding[]): Promise<void> {
  const whole: object[] = [];
  const purged: object[] = [];
  for (const { shown, rivals, synced } of holdings) {
    const sync_state: SyncState = rivals ? 'conflict' : synced ? 'synced' : 'local';
    const state = { lineage: shown.lineage, rival: rivals && JSON.stringify(rivals), sync_state };
    if (shown.record) whole.push({ ...columnsOf(shown.record), ...state });
    else purged.push({ id: shown.id, child_id: shown.childId, ...erasedColumns(kind), ...state });
  }
  await upsertRows(sql, kind, whole);
  await upsertRows(sql, kind, purged);
}

/** What is left of a record's content once it is purged. */
export const erasedColumns = (kind: RecordKind) => ({
  deleted: 1,
  updated_ms: 0,
  data: null,
  ...(kind === 'events' && { type: null, start_ms: null, end_ms: null, first_day: null, last_day: null, search: null }),
});

/** Runs `read` for each kind in turn, and joins the results. */
export async function ofEachKind<Item>(kinds: readonly RecordKind[], read: (kind: RecordKind) => Promise<Item[]>) {
  const items: Item[] = [];
  for (const kind of kinds) items.push(...(await read(kind)));
  return items;
}

export async function countRows(
  sql: Reader,
  kinds: readonly RecordKind[],
  where: string,
  params: SQLiteBindValue[] = [],
) {
  const counts = kinds.map((kind) => `(SELECT count(*) FROM ${kind} WHERE ${where})`);
  const [row] = await sql.all<{ total: number }>(
    `SELECT ${counts.join(' + ')} AS total`,
    kinds.flatMap(() => params),
  );
  return row?.total ?? 0;
}
