import { composeDiaryFile } from '../../domain/backup/compose';
import type { DiaryFile, DiaryRecords } from '../../domain/backup/diaryFile';
import type { Holdings } from '../../domain/backup/merge';
import { RECORD_KINDS, type AnyRecord, type RecordKind } from '../../domain/records/kinds';
import { RESTORED, REVISION_BYTES } from '../../domain/sync/copies';
import type { Reader, Writer } from './connection';
import { STILL_WANTED } from './handOver';
import { notePhotos } from './photos';
import { asNewRevision, columnsOf, upsertRows } from './records';
import { selectHoldings } from './syncRows';

export async function readEverything(sql: Reader): Promise<DiaryFile> {
  return composeDiaryFile({
    children: await selectHoldings(sql, 'children', STILL_WANTED),
    events: await selectHoldings(sql, 'events', `${STILL_WANTED} ORDER BY start_ms, rowid`),
    cards: await selectHoldings(sql, 'cards', STILL_WANTED),
    reports: await selectHoldings(sql, 'reports', STILL_WANTED),
  });
}

export async function readHoldings(sql: Reader): Promise<Holdings> {
  const holdings: Partial<Holdings> = {};
  for (const kind of RECORD_KINDS) {
    // One JSON value crosses from SQLite far sooner than a row for each record.
    const [row] = await sql.all<{ list: string }>(
      `SELECT json_group_array(json_array(id, updated_ms, NOT ${STILL_WANTED})) AS list FROM ${kind}`,
    );
    const list = JSON.parse(row?.list ?? '[]') as [string, number, number][];
    holdings[kind] = new Map(list.map(([id, updatedMs, deleted]) => [id, { updatedMs, deleted: deleted === 1 }]));
  }
  return holdings as Holdings;
}

/** A record that is as a restore left it. */
export const AS_RESTORED = `(rival IS NULL AND lineage LIKE '${'_'.repeat(2 * REVISION_BYTES)} ${RESTORED}%')`;

async function putRestored(sql: Writer, kind: RecordKind, records: AnyRecord[]): Promise<void> {
  await upsertRows(sql, kind, records.map(columnsOf), asNewRevision(RESTORED));
  await notePhotos(sql, kind, records, 'pending');
}

const ROWS_PER_STATEMENT = 2000;

/** Stores each record as a new revision, which is marked as having come from a backup. */
export async function putEverything(sql: Writer, records: DiaryRecords): Promise<void> {
  for (const kind of RECORD_KINDS) {
    for (let from = 0; from < records[kind].length; from += ROWS_PER_STATEMENT) {
      await putRestored(sql, kind, records[kind].slice(from, from + ROWS_PER_STATEMENT));
    }
  }
}
