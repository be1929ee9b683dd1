import { skipToken } from '@reduxjs/toolkit/query';

import { RECORD_KINDS, type AnyRecord, type RecordKind, type RecordOf } from '../../domain/records/kinds';
import type { Side } from '../../domain/sync/conflicts';
import { countConflicts, findRival, listConflicts, listHeldChildren, settle, type Conflict } from '../db/syncConflicts';
import { listRefused } from '../db/syncOutbox';
import { currentDiary } from '../services/currentDiary';
import { liveQuery } from './diaryApi';
import { useSession } from './session';

export type { Conflict, HeldChild } from '../db/syncConflicts';
export type { Refused } from '../db/syncOutbox';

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
