import type { Edit } from '../../domain/records/edit';
import { recordSchemas, type RecordKind, type RecordOf } from '../../domain/records/kinds';
import { saveChange } from '../db/changes';
import { dropDraft, type DraftKey } from '../db/drafts';
import type { Device } from './sync/records';
import type { Outcome } from './toast';

export interface Saved<Kind extends RecordKind> extends Required<Outcome> {
  record: RecordOf[Kind];
}

/** Checks and stores the user's edit, and drops the form's draft in the same transaction. */
export async function saveEdit<Kind extends RecordKind>(
  { diary, now }: Pick<Device, 'diary' | 'now'>,
  kind: Kind,
  { from, to }: Edit<RecordOf[Kind]>,
  draft?: DraftKey,
): Promise<Saved<Kind>> {
  // A row that breaks a rule can still be deleted.
  const edit = { from, to: to.deleted ? to : recordSchemas[kind].parse(to) };
  const { saved, before, clashed } = await diary.write(async (sql) => {
    if (draft) await dropDraft(sql, draft);
    return saveChange(sql, kind, edit, now());
  });
  const undoing = { from: saved, to: before ?? { ...saved, deleted: true } };
  return { record: saved, clashed, undo: () => diary.write((sql) => saveChange(sql, kind, undoing, now())) };
}
