import { askedWaitMs, backoffMs } from './backoff';

const AFTER_CHANGE_MS = 50;

/** A sync that the server prompted is shown only if it takes this long, so that the status does not flicker. */
const QUIET_MS = 500;

export interface SyncWork {
  hasChanges(): Promise<boolean>;
  records(): Promise<void>;
  /** Stops between files on `giveWay`. Records may run while its last file is still on its way. */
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
  /** For a write to the diary: syncs shortly, unless records are waiting for a retry. */
  changed(): void;
  /** For word that the server has a commit that the diary has not seen. */
  prompted(): void;
  stop(): void;
}

interface Caller {
  cause: 'request' | 'change' | 'prompt';
  answer: (synced: boolean) => void;
}

/** The last failure, until a sync works. */
interface Setback {
  part: 'records' | 'photos';
  error: unknown;
  /** Only the server's word had started it. */
  prompted: boolean;
}

/** Runs one sync at a time: records, then photos. */
export function createScheduler(work: SyncWork): Scheduler {
  const waiting: Caller[] = [];
  let running = false;
  let stopped = false;
  let failures = 0;
  let setback: Setback | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;
  let transfers = Promise.resolve();
  let wanted = () => {};

  /** False when another sync is wanted first. That one waits for the file on its way, and hears how it went. */
  async function transferPhotos(): Promise<boolean> {
    let left = false;
    const leaving = new Promise<void>((leave) => {
      wanted = () => {
        left = true;
        leave();
      };
    });
    if (waiting.length > 0) return false;
    transfers = transfers.then(() => (left ? undefined : work.photos(() => stopped || left)));
    await Promise.race([transfers, leaving]);
    return !left;
  }

  async function attempt(callers: Caller[]): Promise<void> {
    // Photos that fail keep to their backoff, and hold up no record meanwhile.
    const recordsOnly = setback?.part === 'photos' && callers.every(({ cause }) => cause !== 'request');
    const prompted = callers.every(({ cause }) => cause === 'prompt');
    const showing = prompted ? setTimeout(() => stopped || work.started(), QUIET_MS) : void work.started();
    let part: Setback['part'] = 'records';
    if (!recordsOnly) {
      clearTimeout(retry);
      setback = undefined;
    }
    try {
      await work.records();
      callers.forEach(({ answer }) => answer(true));
      if (!recordsOnly) {
        part = 'photos';
        if (!(await transferPhotos())) return;
        failures = 0;
      }
    } catch (error) {
      callers.forEach(({ answer }) => answer(false));
      setback = { part, error, prompted };
      transfers = transfers.catch(() => undefined);
      clearTimeout(retry);
      if (!stopped) retry = setTimeout(request, Math.max(askedWaitMs(error), backoffMs(++failures)));
    } finally {
      clearTimeout(showing);
    }
    if (stopped) return;
    if (setback) work.ended(setback.error);
    else work.ended();
  }

  async function drain(): Promise<void> {
    running = true;
    while (waiting.length > 0 && !stopped) await attempt(waiting.splice(0));
    waiting.splice(0).forEach(({ answer }) => answer(false));
    running = false;
  }

  function enqueue(cause: Caller['cause']): Promise<boolean> {
    return new Promise((answer) => {
      waiting.push({ cause, answer });
      if (running) wanted();
      else void drain();
    });
  }

  const request = () => enqueue('request');
  const askedToWait = () => askedWaitMs(setback?.error) > 0;

  async function syncChanges(): Promise<void> {
    // Sync's own writes come this way too. A diary that cannot be read fails in the sync, where that is shown.
    if (setback?.part !== 'records' && (await work.hasChanges().catch(() => true))) await enqueue('change');
  }

  return {
    request,
    wake: () => void (askedToWait() || request()),
    changed() {
      clearTimeout(settling);
      settling = setTimeout(syncChanges, AFTER_CHANGE_MS);
    },
    prompted() {
      // A push that fails can still commit, and so prompt the next. A backoff is therefore cut short only once.
      if (setback?.part !== 'records' || !(setback.prompted || askedToWait())) void enqueue('prompt');
    },
    stop() {
      stopped = true;
      clearTimeout(retry);
      clearTimeout(settling);
    },
  };
}
