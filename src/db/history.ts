import { fold } from '../../domain/fold';
import type { DiaryEvent, EventType } from '../../domain/records/event';
import type { Day } from '../../domain/time/calendar';
import type { Reader } from './connection';

export interface HistoryFilter {
  childId: string;
  /** None means all. */
  types: EventType[];
  from?: Day;
  to?: Day;
  search: string;
}

/** A place in the history, which runs from the highest of these to the lowest. */
export interface HistoryKey {
  day: Day;
  startMs: number;
  id: string;
}

export interface HistoryRow extends HistoryKey {
  event: DiaryEvent;
}

export interface HistoryPage {
  rows: HistoryRow[];
  /** No earlier page has a row of the first row's day. */
  opensDay: boolean;
}

export const comesBefore = (a: HistoryKey, b: HistoryKey): boolean =>
  a.day !== b.day ? a.day > b.day : a.startMs !== b.startMs ? a.startMs > b.startMs : a.id > b.id;

/** One ordered walk along an index. The history is a merge of a few, each stopped after a page. */
interface Walk {
  index: string;
  day: 'first_day' | 'last_day';
  where: string;
}

function walksFor(types: EventType[], searching: boolean): Walk[] {
  const ofTypes = types.length > 0 ? `type IN (${types.map((type) => `'${type}'`).join()})` : 'true';
  const endDays: Walk = { index: 'events_overnight', day: 'last_day', where: `last_day > first_day AND ${ofTypes}` };
  if (searching) return [endDays, { index: 'events_by_words', day: 'first_day', where: `search != '' AND ${ofTypes}` }];
  if (types.length === 0) return [endDays, { index: 'events_by_day', day: 'first_day', where: ofTypes }];
  return [
    endDays,
    ...types.map((type): Walk => ({ index: 'events_by_type_day', day: 'first_day', where: `type = '${type}'` })),
  ];
}

const MOST_SEARCH_WORDS = 20;

async function rowsAfter(sql: Reader, filter: HistoryFilter, after: HistoryKey | undefined, count: number) {
  const words = [...new Set(fold(filter.search).split(' '))].filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  const top = after ?? { day: filter.to ?? '9999-12-31', startMs: Number.MAX_SAFE_INTEGER, id: '' };
  const walks = walksFor(filter.types, words.length > 0).map(
    ({ index, day, where }) => `SELECT * FROM (
      SELECT rowid AS place, ${day} AS day, start_ms AS startMs, id FROM events INDEXED BY ${index}
      WHERE deleted = 0 AND child_id = ? AND ${day} >= ? AND (${day}, start_ms, id) < (?, ?, ?) AND ${where}
        ${'AND instr(search, ?) '.repeat(words.length)}
      ORDER BY ${day} DESC, start_ms DESC, id DESC LIMIT ?)`,
  );
  const bounds = [filter.childId, filter.from ?? '', top.day, top.startMs, top.id];
  const rows = await sql.all<HistoryKey & { data: string }>(
    `SELECT day, startMs, id, (SELECT data FROM events WHERE rowid = place) AS data
     FROM (${walks.join(' UNION ALL ')}) ORDER BY day DESC, startMs DESC, id DESC LIMIT ?`,
    [...walks.flatMap(() => [...bounds, ...words, count]), count],
  );
  return rows.map(({ data, ...key }): HistoryRow => ({ ...key, event: JSON.parse(data) as DiaryEvent }));
}

/** Up to `count` rows that follow `after`. An entry that crosses midnight has a row on its first day and on its last. */
export async function historyPage(
  sql: Reader,
  { filter, after, count }: { filter: HistoryFilter; after?: HistoryKey; count: number },
): Promise<HistoryPage> {
  const rows = await rowsAfter(sql, filter, after, count);
  const [first] = rows;
  if (!first || first.day !== after?.day) return { rows, opensDay: true };
  // The entry that `after` was taken from may have been deleted or moved since.
  const [dayFirst] = await rowsAfter(sql, { ...filter, from: first.day, to: first.day }, undefined, 1);
  return { rows, opensDay: dayFirst?.id === first.id };
}
