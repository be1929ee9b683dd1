import { useRef } from 'react';

import { toast } from '../services/toast';
import { saveFailureText } from '../store/records';
import { useAction } from './useAction';

/** Taps closer together than this are a fumble, not two bottles. */
export const FUMBLE_MS = 600;

/** For a button that saves at once: a burst of taps saves one entry, and a failure is told in a toast. */
export function useOneTap(work: () => Promise<unknown>): () => void {
  const lastTap = useRef(-Infinity);
  const { run } = useAction(() => work().catch((error) => toast(saveFailureText(error), { failed: true })));
  return () => {
    const now = performance.now();
    if (now - lastTap.current < FUMBLE_MS) return;
    lastTap.current = now;
    void run();
  };
}
