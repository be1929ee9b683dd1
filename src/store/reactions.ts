import { lastUpTo } from '../../domain/entries/times';
import { dosesFor, feedsBefore, lastDoses } from '../db/reactions';
import { liveQuery } from './diaryApi';

export const useFeedsBefore = liveQuery('feedsBefore', ['events'], feedsBefore);

export const useDosesFor = liveQuery('dosesFor', ['events'], (sql, reactionId: string) => dosesFor(sql, [reactionId]));

export const useLastDoses = liveQuery('lastDoses', ['events'], (sql, childId: string) =>
  lastDoses(sql, childId, lastUpTo(Date.now())),
);
