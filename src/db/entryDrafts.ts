import type { EntryValues } from '../../domain/entries/values';
import type { DiaryEvent } from '../../domain/records/event';
import type { Reader } from './connection';
import type { DraftKey } from './drafts';
import { findRecord } from './records';

export interface EntryDraft {
  key: DraftKey;
  values: EntryValues;
  /** The entry that it edits, as that is now. */
  event?: DiaryEvent;
}

/** Each opening of a form has a slot of its own, so no draft replaces another. `subject` is a type or an entry's id. */
export const entrySlot = (subject: string, opening: string) => `${subject} ${opening}`;

/** A child's unfinished entries and edits, newest first. An edit of an entry that is gone is left out. */
export async function entryDrafts(sql: Reader, childId: string): Promise<EntryDraft[]> {
  const rows = await sql.all<{ slot: string; data: string }>(
    `SELECT slot, data FROM drafts WHERE child_id = ? AND data ->> '$.fields.type' IS NOT NULL
     ORDER BY updated_ms DESC, rowid DESC`,
    [childId],
  );
  const drafts = rows.map(async ({ slot, data }) => {
    const values = JSON.parse(data) as EntryValues;
    const [subject = ''] = slot.split(' ');
    const event = subject === values.fields.type ? undefined : await findRecord(sql, 'events', subject);
    return event === null ? [] : [{ key: { childId, slot }, values, event }];
  });
  return (await Promise.all(drafts)).flat();
}
