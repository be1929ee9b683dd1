import { RECORD_KINDS } from '../../../domain/records/kinds';
import { changesToPush } from '../../db/syncOutbox';
import { reportError } from '../crashes/reportError';
import type { Session } from '../currentSession';
import { failureOf, type SyncFailure } from './failure';
import { listen } from './listen';
import { syncPhotos } from './photos';
import { syncRecords } from './records';
import { createScheduler, type Scheduler } from './scheduler';

export interface SyncProgress {
  running: boolean;
  /** Why the last sync failed, until one works. */
  failure: SyncFailure | null;
}

export interface Syncing extends Pick<Scheduler, 'request' | 'stop'> {
  /** For a launch, a resume or a change of network: syncs and, with the app `inFront`, listens to the server afresh. */
  wake(inFront: boolean): void;
  /** For the background: stops listening. Changes made here still sync. */
  rest(): void;
}

/** Syncs a session's diary when woken, after each change and when the server has news, until it is stopped. */
export function keepInSync({ diary, api }: Session, show: (progress: Partial<SyncProgress>) => void): Syncing {
  const device = { diary, api, now: Date.now };
  let failure: SyncFailure | null = null;
  let exchange = Promise.resolve();
  let listening: AbortController | undefined;
  const scheduler: Scheduler = createScheduler({
    hasChanges: async () => (await diary.read((sql) => changesToPush(sql, 1))).length > 0,
    records: () => (exchange = syncRecords(device)),
    photos: (giveWay) => syncPhotos(device, giveWay, scheduler.prompted),
    started: () => show({ running: true }),
    ended(error) {
      const before = failure;
      failure = error === undefined ? null : failureOf(error);
      // Being offline is no fault, and a fault that lasts is reported once.
      if (failure && failure !== 'unreachable' && failure !== before) reportError(error, 'sync');
      show({ running: false, failure });
    },
  });
  const unwatch = diary.watch((tables) => RECORD_KINDS.some((kind) => tables.includes(kind)) && scheduler.changed());
  const listener = { atRest: () => exchange.catch(() => undefined), prompt: scheduler.prompted };
  const rest = () => listening?.abort();
  return {
    request: scheduler.request,
    wake(inFront) {
      scheduler.wake();
      rest();
      if (!inFront) return;
      listening = new AbortController();
      void listen(device, listener, listening.signal);
    },
    rest,
    stop() {
      unwatch();
      rest();
      scheduler.stop();
    },
  };
}
