import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { RECORD_KINDS } from '../../domain/records/kinds';
import { readFact } from '../db/facts';
import { offerRefusedAgain } from '../db/syncOutbox';
import { photosInUse } from '../db/syncPhotos';
import { countRows, inState } from '../db/syncRows';
import { currentDiary } from '../services/currentDiary';
import type { Session } from '../services/currentSession';
import { keepInSync, type SyncProgress } from '../services/sync/keepInSync';
import { SYNCED_AT } from '../services/sync/records';
import type { Scheduler } from '../services/sync/scheduler';
import { liveQuery } from './diaryApi';
import { addSlice, store } from './store';

const AT_REST: SyncProgress = { running: false, failure: null };

const slice = createSlice({
  name: 'sync',
  initialState: AT_REST,
  reducers: { progressed: (state, { payload }: PayloadAction<Partial<SyncProgress>>) => ({ ...state, ...payload }) },
});

export const useSyncStatus = addSlice(slice).useValue;

const show = (progress: Partial<SyncProgress>) => void store.dispatch(slice.actions.progressed(progress));

let scheduler: Scheduler | null = null;

export function syncSession(session: Session | null): void {
  scheduler?.stop();
  show(AT_REST);
  scheduler = session && keepInSync(session, show);
}

export const wakeSync = () => scheduler?.wake();

/** Gives whether the records got through, which they cannot when signed out. Photos follow. Never rejects. */
export const syncNow = async (): Promise<boolean> => (await scheduler?.request()) ?? false;

/** The user's own request, which also offers the server what it refused before. */
export async function syncEverything(): Promise<void> {
  await currentDiary().write(offerRefusedAgain);
  await syncNow();
}

/** What has yet to reach the server. */
export const useSyncBacklog = liveQuery('syncBacklog', [...RECORD_KINDS, 'photos', 'facts'], async (sql) => {
  const photos = await photosInUse(sql);
  return {
    changes: await countRows(sql, RECORD_KINDS, inState('local')),
    pendingPhotos: photos.filter(({ state }) => state === 'pending').length,
    failedPhotos: photos.filter(({ state }) => state === 'failed').length,
    syncedMs: await readFact<number>(sql, SYNCED_AT),
  };
});
