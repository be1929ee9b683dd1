import type { Reader, Writer } from './connection';

/** A half-filled form: one for each child and `slot`, such as an event type or a card's id. */
export interface DraftKey {
  childId: string;
  slot: string;
}

export interface Draft<Values> {
  values: Values;
  updatedMs: number;
}

export async function findDraft<Values>(sql: Reader, { childId, slot }: DraftKey): Promise<Draft<Values> | null> {
  const [row] = await sql.all<{ data: string; updated_ms: number }>(
    'SELECT data, updated_ms FROM drafts WHERE child_id = ? AND slot = ?',
    [childId, slot],
  );
  return row ? { values: JSON.parse(row.data) as Values, updatedMs: row.updated_ms } : null;
}

/** `photoIds` keeps the draft's photos from being swept. */
export const putDraft = (sql: Writer, key: DraftKey, values: unknown, photoIds: string[], now: number) =>
  sql.change('drafts', 'REPLACE INTO drafts (child_id, slot, data, photo_ids, updated_ms) VALUES (?, ?, ?, ?, ?)', [
    key.childId,
    key.slot,
    JSON.stringify(values),
    JSON.stringify(photoIds),
    now,
  ]);

export const dropDraft = (sql: Writer, { childId, slot }: DraftKey) =>
  sql.change('drafts', 'DELETE FROM drafts WHERE child_id = ? AND slot = ?', [childId, slot]);
