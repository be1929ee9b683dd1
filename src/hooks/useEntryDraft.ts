import { useRef, useState } from 'react';

import type { EntryValues } from '../../domain/entries/values';
import { discardDraft, keepDraft } from '../store/drafts';
import type { EntryStart } from '../store/entrySheet';
import { useDraftKeeper } from './useDraftKeeper';

const ignore = () => undefined;

/** Keeps an edited form as its child's and type's draft, and holds the earlier draft that the form offers to resume. */
export function useEntryDraft({ draftKey, draft, initial }: EntryStart, values: EntryValues, edited: boolean) {
  const [offered, setOffered] = useState(draft);
  const released = useRef(false);
  const keptUntouched = useRef(false);
  const discard = useDraftKeeper(draftKey, edited ? values : null, values.fields.photoIds);
  const touched = values !== initial;
  const keep = (kept: EntryValues) => keepDraft(draftKey, kept, kept.fields.photoIds).catch(ignore);

  return {
    offered,
    /** For the save to drop in its own transaction. An untouched form has no draft of its own. */
    keyToDrop: touched ? draftKey : undefined,
    taken: () => setOffered(undefined),
    dropOffered() {
      setOffered(undefined);
      if (!edited) discardDraft(draftKey).catch(ignore);
    },
    /** Stores the form even if it is untouched, for when the app is about to be left and may be killed. */
    keepNow() {
      keptUntouched.current = true;
      return keep(values);
    },
    /** Ends the form's own draft. An earlier one that was neither resumed nor deleted is put back. */
    release() {
      released.current = true;
      if (!touched && !keptUntouched.current) return;
      discard();
      if (offered) void keep(offered);
    },
    isReleased: () => released.current,
  };
}
