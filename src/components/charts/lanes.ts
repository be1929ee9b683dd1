import { EVENT_TRAITS } from '../../../domain/eventTypes';
import { EVENT_TYPES, type EventType } from '../../../domain/records/event';
import type { DaySummary } from '../../../domain/totals/days';
import { typeTitle } from '../../i18n/describeEvent';

/** The entries that share a mark on the timeline. */
export interface Lane {
  type: EventType;
  byParent?: boolean;
}

const LANES: Lane[] = EVENT_TYPES.filter((type) => EVENT_TRAITS[type].mark).flatMap((type): Lane[] =>
  type === 'meal' ? [{ type }, { type, byParent: true }] : [{ type }],
);

/** In minutes from midnight. Only a bar has a `to`. */
function marksOf({ sleeps, moments }: DaySummary, { type, byParent = false }: Lane): { from: number; to?: number }[] {
  if (type === 'sleep') return sleeps.map((piece) => ({ from: piece.fromMinute, to: piece.toMinute }));
  return moments
    .filter((moment) => moment.type === type && Boolean(moment.byParent) === byParent)
    .map(({ minute }) => ({ from: minute }));
}

/** The lanes that have any marks on these days. */
export const lanesOf = (days: DaySummary[]) =>
  LANES.map((lane) => ({ lane, title: typeTitle(lane), marks: days.flatMap((day) => marksOf(day, lane)) })).filter(
    ({ marks }) => marks.length > 0,
  );
