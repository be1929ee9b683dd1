import { RECORD_KINDS } from '../../../domain/records/kinds';
import { changesToPush } from '../../db/syncOutbox';
import { reportError } from '../crashes/reportError';
import type { Session } from '../currentSession';
import { failureOf, type SyncFailure } from './failure';
import { syncPhotos } from './photos';
import { syncRecords } from './records';
import { createScheduler, type Scheduler } from './scheduler';

export interface SyncProgress {
  running: boolean;
  /** Why the last sync failed, until one works. */
  failure: SyncFailure | null;
}

/** Syncs a session's diary now and after each change, until it is stopped. */
export function keepInSync({ diary, api }: Session, show: (progress: Partial<SyncProgress>) => void): Scheduler {
  const device = { diary, api, now: Date.now };
  let failure: SyncFailure | null = null;
  const scheduler = createScheduler({
    hasChanges: async () => (await diary.read((sql) => changesToPush(sql, 1))).length > 0,
    records: () => syncRecords(device),
    photos: (giveWay) => syncPhotos(device, giveWay),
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
  void scheduler.request();
  return {
    ...scheduler,
    stop() {
      unwatch();
      scheduler.stop();
    },
  };
}
