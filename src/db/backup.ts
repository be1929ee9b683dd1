import type { DiaryRecords } from '../../domain/backup/diaryFile';
import type { Holdings } from '../../domain/backup/merge';
import { RECORD_KINDS } from '../../domain/records/kinds';
import type { Reader, Writer } from './connection';
import { putRecords, selectRecords } from './records';

export async function readEverything(sql: Reader): Promise<DiaryRecords> {
  return {
    children: await selectRecords(sql, 'children'),
    events: await selectRecords(sql, 'events', 'ORDER BY start_ms, rowid'),
    cards: await selectRecords(sql, 'cards'),
    reports: await selectRecords(sql, 'reports'),
  };
}

export async function readHoldings(sql: Reader): Promise<Holdings> {
  const holdings: Partial<Holdings> = {};
  for (const kind of RECORD_KINDS) {
    // One JSON value crosses from SQLite far sooner than a row for each record.
    const [row] = await sql.all<{ list: string }>(
      `SELECT json_group_array(json_array(id, updated_ms, deleted)) AS list FROM ${kind}`,
    );
    const list = JSON.parse(row?.list ?? '[]') as [string, number, number][];
    holdings[kind] = new Map(list.map(([id, updatedMs, deleted]) => [id, { updatedMs, deleted: deleted === 1 }]));
  }
  return holdings as Holdings;
}

const ROWS_PER_STATEMENT = 2000;

export async function putEverything(sql: Writer, records: DiaryRecords): Promise<void> {
  for (const kind of RECORD_KINDS) {
    for (let from = 0; from < records[kind].length; from += ROWS_PER_STATEMENT) {
      await putRecords(sql, kind, records[kind].slice(from, from + ROWS_PER_STATEMENT));
    }
  }
}
