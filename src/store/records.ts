import type { RecordKind, RecordOf } from '../../domain/records/kinds';
import { ChildGoneError } from '../db/changes';
import type { DraftKey } from '../db/drafts';
import { t } from '../i18n/i18n';
import { currentDiary } from '../services/currentDiary';
import { saveEdit, type Edits } from '../services/saveEdit';
import { queriesRefreshed } from './store';

export { randomUUID as newId } from 'expo-crypto';

/** Stores the user's edit in the diary on screen, and ends when the screens show it. */
export async function saveRecord<Kind extends RecordKind>(kind: Kind, edit: Edits<Kind>, draft?: DraftKey) {
  const saved = await saveEdit({ diary: currentDiary(), now: Date.now }, kind, edit, draft);
  // The next screen must not open on what was there before, such as a sibling in place of a new child.
  await queriesRefreshed();
  return saved;
}

export const addRecord = <Kind extends RecordKind>(kind: Kind, record: RecordOf[Kind]) =>
  saveRecord(kind, { from: null, to: record });

/** Changes these fields of the copy that the user was looking at. */
export const changeRecord = <Kind extends RecordKind>(
  kind: Kind,
  from: RecordOf[Kind],
  fields: Partial<RecordOf[Kind]>,
) => saveRecord(kind, { from, to: { ...from, ...fields } });

export const deletionOf = <Record extends { deleted: boolean }>(from: Record) => ({
  from,
  to: { ...from, deleted: true },
});

export const deleteRecord = <Kind extends Exclude<RecordKind, 'children'>>(
  kind: Kind,
  from: RecordOf[Kind],
  draft?: DraftKey,
) => saveRecord(kind, deletionOf(from), draft);

export const saveFailureText = (error: unknown) =>
  t(error instanceof ChildGoneError ? 'common:childGone' : 'common:saveFailed');
