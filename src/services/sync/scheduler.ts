import { MINUTE } from '../../../domain/time/calendar';
import { ApiError } from '../api/client';

const AFTER_CHANGE_MS = 300;
const BACKOFF = { firstMs: 2000, mostMs: 5 * MINUTE };

export interface SyncWork {
  hasChanges(): Promise<boolean>;
  records(): Promise<void>;
  photos(giveWay: () => boolean): Promise<void>;
  started(): void;
  /** With no error, the sync worked. */
  ended(error?: unknown): void;
}

export interface Scheduler {
  /** Syncs at once, or next if one is running. Gives whether the records got through; photos follow. Never rejects. */
  request(): Promise<boolean>;
  /** For a resume or a reconnect: cuts a backoff short, unless the server asked for the wait. */
  wake(): void;
  /** For a write to the diary: syncs shortly, unless a retry is due anyway. */
  changed(): void;
  stop(): void;
}

/** Doubles with each failure. The random part keeps phones from returning to a server all at once. */
const backoffMs = (failures: number) =>
  Math.min(BACKOFF.mostMs, BACKOFF.firstMs * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

/** Runs one sync at a time. */
export function createScheduler(work: SyncWork): Scheduler {
  const waiting: ((synced: boolean) => void)[] = [];
  let running = false;
  let stopped = false;
  let failures = 0;
  let askedToWait = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;

  async function attempt(callers: typeof waiting): Promise<void> {
    clearTimeout(retry);
    retry = undefined;
    askedToWait = false;
    work.started();
    try {
      await work.records();
      callers.splice(0).forEach((answer) => answer(true));
      await work.photos(() => stopped || waiting.length > 0);
      failures = 0;
      if (!stopped) work.ended();
    } catch (error) {
      callers.forEach((answer) => answer(false));
      if (stopped) return;
      const asked = error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
      askedToWait = asked > 0;
      retry = setTimeout(request, Math.max(asked, backoffMs(++failures)));
      work.ended(error);
    }
  }

  async function drain(): Promise<void> {
    running = true;
    while (waiting.length > 0 && !stopped) await attempt(waiting.splice(0));
    waiting.splice(0).forEach((answer) => answer(false));
    running = false;
  }

  function request(): Promise<boolean> {
    return new Promise((resolve) => {
      waiting.push(resolve);
      if (!running) void drain();
    });
  }

  async function syncChanges(): Promise<void> {
    // Sync's own writes come this way too. A diary that cannot be read fails in the sync, where that is shown.
    if (!retry && (await work.hasChanges().catch(() => true))) await request();
  }

  return {
    request,
    wake: () => void (askedToWait || request()),
    changed() {
      clearTimeout(settling);
      settling = setTimeout(syncChanges, AFTER_CHANGE_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(retry);
      clearTimeout(settling);
    },
  };
}
