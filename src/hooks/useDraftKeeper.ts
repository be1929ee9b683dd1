import { useEffect, useRef } from 'react';

import { discardDraft, keepDraft, type DraftKey } from '../store/drafts';

/**
 * Stores `values` as the draft whenever they change; null stores nothing, as for an untouched form. The write starts
 * at once, so it is in the queue before any later save, which drops it. Gives the way to discard the draft.
 */
export function useDraftKeeper({ childId, slot }: DraftKey, values: unknown, photoIds: string[] = []) {
  const discarded = useRef(false);
  const snapshot = values === null ? null : JSON.stringify([values, photoIds]);

  useEffect(() => {
    if (snapshot === null || discarded.current) return;
    const [kept, ids] = JSON.parse(snapshot) as [unknown, string[]];
    // The form still holds what a failed draft would have, and Save reports a database that cannot be written.
    keepDraft({ childId, slot }, kept, ids).catch(() => undefined);
  }, [childId, slot, snapshot]);

  return () => {
    discarded.current = true;
    discardDraft({ childId, slot }).catch(() => undefined);
  };
}
