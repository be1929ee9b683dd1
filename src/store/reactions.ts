import { lastUpTo } from '../../domain/entries/times';
import { dosesFor, feedsBefore, lastDoses, type LastDosesRequest } from '../db/reactions';
import { liveQuery } from './diaryApi';

export const useFeedsBefore = liveQuery('feedsBefore', ['events'], feedsBefore);

export const useDosesFor = liveQuery('dosesFor', ['events'], (sql, reactionId: string) => dosesFor(sql, [reactionId]));

export const useLastDoses = liveQuery('lastDoses', ['events'], (sql, request: Omit<LastDosesRequest, 'untilMs'>) =>
  lastDoses(sql, { ...request, untilMs: lastUpTo(Date.now()) }),
);
