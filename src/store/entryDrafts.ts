import { entryDrafts, type EntryDraft } from '../db/entryDrafts';
import { t } from '../i18n/i18n';
import { toast, toastSaved } from '../services/toast';
import { liveQuery } from './diaryApi';
import { discardDraft, keepDraft } from './drafts';
import { saveFailureText } from './records';

export type { EntryDraft };

export const useEntryDrafts = liveQuery('entryDrafts', ['drafts', 'events'], entryDrafts);

/** Deletes a draft at the user's word, and offers Undo. `onKept` is called after that, or after a failure. */
export function deleteEntryDraft({ key, values }: EntryDraft, onKept?: () => void): void {
  async function undo() {
    await keepDraft(key, values, values.fields.photoIds);
    onKept?.();
    return {};
  }
  discardDraft(key).then(
    () => toastSaved(t('forms:draft.dropped'), { undo }),
    (error) => {
      onKept?.();
      toast(saveFailureText(error), { failed: true });
    },
  );
}
