import { startTransition, useRef, useState } from 'react';

import { saveFailureText } from '../store/records';

/**
 * Runs `work` one call at a time: presses that come while it runs are dropped. What it throws becomes `error`, in the
 * words of `explain`, which by default are those of a failed save.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  explain: (error: unknown, ...args: Args) => string = (error, ..._args) => saveFailureText(error),
) {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    // The work starts first; the screen shows it when there is time.
    startTransition(() => setState({ busy: true }));
    try {
      await work(...args);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: explain(error, ...args) });
    } finally {
      running.current = false;
    }
  }

  return { run, ...state };
}
