import { lastUpTo } from '../../domain/entries/times';
import { isoOf, newValues, sameBottle } from '../../domain/entries/values';
import type { Child } from '../../domain/records/child';
import type { EventOf } from '../../domain/records/event';
import { minuteOf } from '../../domain/time/picking';
import { previousGrowth, quickLogEntries, sleepsAround } from '../db/entries';
import { currentRegion } from '../i18n/region';
import { liveQuery } from './diaryApi';
import { addRecord, changeRecord, newId } from './records';

export type { GrowthMeasure } from '../db/entries';

export const useQuickLogEntries = liveQuery('quickLogEntries', ['events'], (sql, childId: string) =>
  quickLogEntries(sql, { childId, atMs: lastUpTo(Date.now()) }),
);
export const useSleepsAround = liveQuery('sleepsAround', ['events'], sleepsAround);
export const usePreviousGrowth = liveQuery('previousGrowth', ['events'], previousGrowth);

type OneTap = Pick<EventOf<'diaper'>, 'type' | 'kind'> | Pick<EventOf<'bottle'>, 'type' | 'volumeMl' | 'isFormula'>;

function logNow(child: Child, details: OneTap) {
  const now = Date.now();
  const { fields } = newValues({ type: details.type, child, now, zone: currentRegion().zone });
  return addRecord('events', { ...fields, ...details, id: newId(), updatedAt: isoOf(now), deleted: false });
}

export const repeatBottle = (child: Child, last: EventOf<'bottle'>) =>
  logNow(child, { type: 'bottle', ...sameBottle(last) });

export const logWetDiaper = (child: Child) => logNow(child, { type: 'diaper', kind: 'wet' });

/** A sleep may have been given a start a few minutes ahead; ending it before then gives it no length. */
export const endSleep = (sleep: EventOf<'sleep'>) =>
  changeRecord('events', sleep, { endAt: isoOf(Math.max(minuteOf(Date.now()), Date.parse(sleep.startAt))) });
