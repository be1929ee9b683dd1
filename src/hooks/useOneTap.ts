import { useRef } from 'react';

import { FUMBLE_MS } from '../services/device/secondTapZone';
import { toast } from '../services/toast';
import { saveFailureText } from '../store/records';
import { useAction } from './useAction';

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
