import { waitAnswer } from '../../../domain/api/live';
import { HOLD_MS } from '../../../domain/api/timeLimits';
import { ApiError } from '../api/client';
import { askedWaitMs, backoffMs } from './backoff';
import { readCursor, type Device } from './records';

/** A wait that ends sooner with no news is followed by a pause. A later end is a hold's, or an impatient proxy's. */
const SHORTEST_HOLD_MS = 5000;

/** A server that was away is found again soon. One that refuses the call is asked as seldom as a failing sync. */
const LONGEST_PAUSE_MS = 30_000;

export interface Listener {
  /** Resolves once no records are being exchanged. */
  atRest(): Promise<unknown>;
  /** The server has something that the diary lacks. */
  prompt(): void;
}

/** Resolves when what `start` began is done, or on `signal`. `start` gives a way to call it off. */
function until(signal: AbortSignal, start: (done: () => void) => () => void): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const done = () => {
      callOff();
      signal.removeEventListener('abort', done);
      resolve();
    };
    const callOff = start(done);
    signal.addEventListener('abort', done);
  });
}

const pause = (ms: number, signal: AbortSignal) =>
  until(signal, (done) => {
    const timer = setTimeout(done, ms);
    return () => clearTimeout(timer);
  });

/** Holds a request open on the server, and prompts a sync whenever that says to pull. Ends only on `signal`. */
export async function listen({ diary, api }: Device, listener: Listener, signal: AbortSignal): Promise<void> {
  const hasMoved = async (since?: string) => (await readCursor(diary)) !== since;

  // Asking again with the same cursor would be answered at once, so a sync that fails is left to its own backoff.
  const cursorMoves = (since?: string) =>
    until(signal, (done) => {
      const check = () => void hasMoved(since).then((moved) => moved && done(), done);
      check();
      return diary.watch((tables) => tables.includes('facts') && check());
    });

  /** Gives whether there was news. */
  async function waitOnce(): Promise<boolean> {
    const since = await readCursor(diary);
    if (signal.aborted) return false;
    const { pull } = await api.get('/sync/wait', waitAnswer, { since }, { extraMs: HOLD_MS, signal });
    if (!pull) return false;
    // The news may be this device's own push, whose answer is still on its way.
    await listener.atRest();
    if (!(await hasMoved(since)) && !signal.aborted) listener.prompt();
    await cursorMoves(since);
    return true;
  }

  let failures = 0;
  while (!signal.aborted) {
    await listener.atRest();
    const started = performance.now();
    let error: unknown;
    const news = await waitOnce().catch((failure: unknown) => void (error = failure));
    failures = news || performance.now() - started >= SHORTEST_HOLD_MS ? 0 : failures + 1;
    if (failures === 0) continue;
    const mostMs = error instanceof ApiError && !error.retriable ? undefined : LONGEST_PAUSE_MS;
    await pause(Math.max(askedWaitMs(error), backoffMs(failures, mostMs)), signal);
  }
}
