import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';

import { RECORD_KINDS, type AnyRecord, type RecordKind, type RecordOf } from '../../domain/records/kinds';
import type { Side } from '../../domain/sync/conflicts';
import { readFact } from '../db/facts';
import { countConflicts, findRival, listConflicts, listHeldChildren, settle, type Conflict } from '../db/syncConflicts';
import { listRefused, offerRefusedAgain } from '../db/syncOutbox';
import { photosInUse } from '../db/syncPhotos';
import { countRows, inState } from '../db/syncRows';
import { currentDiary } from '../services/currentDiary';
import type { Session } from '../services/currentSession';
import { keepInSync, type SyncProgress } from '../services/sync/keepInSync';
import { SYNCED_AT } from '../services/sync/records';
import type { Scheduler } from '../services/sync/scheduler';
import { liveQuery } from './diaryApi';
import { useSession } from './session';
import { addSlice, store } from './store';

export type { Conflict, HeldChild } from '../db/syncConflicts';
export type { Refused } from '../db/syncOutbox';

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

const useTroubleQuery = liveQuery('syncTrouble', [...RECORD_KINDS], async (sql) => {
  const trouble = {
    conflicts: await countConflicts(sql),
    allergenConflicts: await countConflicts(sql, ['children', 'cards']),
    heldChildren: await listHeldChildren(sql),
    refused: (await listRefused(sql)).length,
  };
  return trouble.conflicts + trouble.heldChildren.length + trouble.refused > 0 ? trouble : null;
});

/** What sync needs the user to look at, if anything. */
export const useSyncTrouble = () =>
  useTroubleQuery(useSession().status === 'signedOut' ? skipToken : undefined).currentData;

export const useToReview = liveQuery('syncToReview', [...RECORD_KINDS], async (sql) => ({
  conflicts: await listConflicts(sql),
  refused: await listRefused(sql),
}));

const useRivalQuery = liveQuery<AnyRecord | null, [RecordKind, string]>('rival', [...RECORD_KINDS], (sql, [kind, id]) =>
  findRival(sql, kind, id),
);

/** The other copy of a record in conflict, which may be a deleted one. */
export const useRival = <Kind extends RecordKind>(kind: Kind, id: string) =>
  (useRivalQuery([kind, id]).currentData ?? null) as RecordOf[Kind] | null;

/** Gives false when the copies changed before the choice was stored. */
export const keepCopy = (conflict: Conflict, chosen: Side) =>
  currentDiary().write((sql) => settle(sql, conflict, chosen, Date.now()));
