import { useEffect, useRef, useState } from 'react';

import type { EntryValues } from '../../domain/entries/values';
import { discardDraft, keepDraft } from '../store/drafts';
import { deleteEntryDraft, type EntryDraft } from '../store/entryDrafts';
import type { EntryStart } from '../store/entrySheet';
import { useDraftKeeper } from './useDraftKeeper';

const ignore = () => undefined;

/** Keeps an edited form as a draft of its own, and holds the newest earlier one, which the form offers to resume. */
export function useEntryDraft(
  { draftKey, drafts, resumed, initial }: EntryStart,
  values: EntryValues,
  edited: boolean,
) {
  const [taken, setTaken] = useState(resumed);
  const [dropped, setDropped] = useState<EntryDraft[]>([]);
  const offered = taken ? undefined : drafts.find((draft) => !dropped.includes(draft));
  const key = taken?.key ?? draftKey;
  const released = useRef(false);
  const keptUntouched = useRef(false);
  const discard = useDraftKeeper(key, edited ? values : null, values.fields.photoIds);
  const touched = values !== initial;

  // The draft of a form that is back as it opened would offer the change that was taken back.
  const takenBack = touched && !edited;
  useEffect(() => {
    if (takenBack) discardDraft(key).catch(ignore);
  }, [takenBack, key]);

  return {
    offered: offered?.values,
    /** For the save to drop in its own transaction. An untouched form has no draft of its own. */
    keyToDrop: touched ? key : undefined,
    /** The form carries on in the offered draft's place. */
    taken() {
      setTaken(offered);
      discardDraft(draftKey).catch(ignore);
    },
    dropOffered() {
      if (!offered) return;
      setDropped((all) => [...all, offered]);
      deleteEntryDraft(offered, () => setDropped((all) => all.filter((draft) => draft !== offered)));
    },
    /** For when the app is about to be left and may be killed. A blank form is kept too, unless it would hide an offer. */
    async keepNow() {
      if (offered && !edited) return;
      keptUntouched.current = true;
      await keepDraft(key, values, values.fields.photoIds).catch(ignore);
    },
    /** Ends the form's own draft. Earlier ones stay. */
    release() {
      released.current = true;
      if (touched || keptUntouched.current) discard();
    },
    isReleased: () => released.current,
  };
}
