import { recordSchemas, type RecordKind, type RecordOf } from '../../domain/records/kinds';
import { dropDraft, type DraftKey } from '../db/drafts';
import { ChildGoneError, saveChange } from '../db/records';
import { t } from '../i18n/i18n';
import { currentDiary } from '../services/currentDiary';
import { queriesRefreshed } from './store';

export { randomUUID as newId } from 'expo-crypto';

export interface Saved<Kind extends RecordKind> {
  record: RecordOf[Kind];
  /** Puts back what was there before, or deletes a record that was new. */
  undo: () => Promise<unknown>;
}

/** Checks and stores the user's change, and drops the form's draft in the same transaction. */
export async function saveRecord<Kind extends RecordKind>(
  kind: Kind,
  record: RecordOf[Kind],
  draft?: DraftKey,
): Promise<Saved<Kind>> {
  const diary = currentDiary();
  const checked = recordSchemas[kind].parse(record);
  const { saved, before } = await diary.write(async (sql) => {
    if (draft) await dropDraft(sql, draft);
    return saveChange(sql, kind, checked, Date.now());
  });
  // The next screen must not open on what was there before, such as a sibling in place of a new child.
  await queriesRefreshed();
  const undone = before ?? { ...saved, deleted: true };
  return { record: saved, undo: () => diary.write((sql) => saveChange(sql, kind, undone, Date.now())) };
}

export const deleteRecord = <Kind extends Exclude<RecordKind, 'children'>>(kind: Kind, record: RecordOf[Kind]) =>
  saveRecord(kind, { ...record, deleted: true });

export const saveFailureText = (error: unknown) =>
  t(error instanceof ChildGoneError ? 'common:childGone' : 'common:saveFailed');
