import { EVENT_LIMITS, EVENT_TYPES, type EventOf, type EventType } from '../../domain/records/event';
import { milksOf, totalMl } from '../../domain/records/eventParts';
import type { Reader } from './connection';
import { HOLDS_MILK } from './feeds';
import { selectRecords } from './records';

export interface ChildAt {
  childId: string;
  atMs: number;
}

export type LatestEntries = { [Type in EventType]?: EventOf<Type> };

const latestOf = (type: EventType, only = '1') =>
  `(SELECT rowid FROM events WHERE deleted = 0 AND child_id = (SELECT id FROM child) AND type = '${type}' AND ${only}
    AND start_ms <= (SELECT until_ms FROM child) ORDER BY start_ms DESC, rowid DESC LIMIT 1)`;

const LATEST = [
  ...EVENT_TYPES.map((type) => (type === 'meal' ? latestOf(type, "data ->> 'byParent' IS NOT 1") : latestOf(type))),
  latestOf('bottle', HOLDS_MILK),
];

/**
 * What Today's tiles show of a child up to a moment: the latest entry of each type, the last bottle that was not empty,
 * and the sleeps and timed breastfeeds that have no end yet, oldest first. It is one statement, since a launch waits for it.
 */
export async function quickLogEntries(sql: Reader, { childId, atMs }: ChildAt) {
  const events = await selectRecords(
    sql,
    'events',
    `AND rowid IN (
       WITH child (id, until_ms) AS (VALUES (?, ?))
       SELECT rowid FROM events INDEXED BY events_running
       WHERE deleted = 0 AND type = 'sleep' AND end_ms IS NULL AND child_id = (SELECT id FROM child)
         AND start_ms <= (SELECT until_ms FROM child)
       UNION ALL SELECT rowid FROM events INDEXED BY events_timed
       WHERE deleted = 0 AND type = 'breastfeed' AND data ->> 'timer' IS NOT NULL AND child_id = (SELECT id FROM child)
       UNION ALL VALUES ${LATEST.map((latest) => `(${latest})`).join()})
     ORDER BY start_ms, rowid`,
    [childId, atMs],
  );
  const begun = events.filter(({ startAt }) => Date.parse(startAt) <= atMs);
  return {
    latest: Object.fromEntries(begun.map((event) => [event.type, event])) as LatestEntries,
    bottle: events.filter((event) => event.type === 'bottle').find((bottle) => totalMl(milksOf(bottle)) > 0),
    running: events.filter((event): event is EventOf<'sleep'> => event.type === 'sleep' && !event.endAt),
    timed: events.filter((event): event is EventOf<'breastfeed'> => event.type === 'breastfeed' && !!event.timer),
  };
}

/** The sleeps that could share time with one that starts at this moment. */
export const sleepsAround = (sql: Reader, { childId, atMs }: ChildAt) =>
  selectRecords(sql, 'events', `AND child_id = ? AND type = 'sleep' AND start_ms BETWEEN ? AND ? ORDER BY start_ms`, [
    childId,
    atMs - EVENT_LIMITS.sleepMs,
    atMs + EVENT_LIMITS.sleepMs,
  ]);

const GROWTH_MEASURES = ['weightKg', 'heightCm', 'headCm'] as const;

/** For each growth measure, the latest entry before a moment that has it, leaving out the entry being edited. */
export async function previousGrowth(sql: Reader, { childId, atMs, exceptId }: ChildAt & { exceptId: string }) {
  const found = GROWTH_MEASURES.map(async (measure) => {
    const [event] = await selectRecords(
      sql,
      'events',
      `AND child_id = ? AND type = 'growth' AND start_ms <= ? AND id != ? AND data ->> '${measure}' IS NOT NULL
       ORDER BY start_ms DESC, rowid DESC LIMIT 1`,
      [childId, atMs, exceptId],
    );
    return [measure, event];
  });
  return Object.fromEntries(await Promise.all(found)) as Partial<Record<GrowthMeasure, EventOf<'growth'>>>;
}

export type GrowthMeasure = (typeof GROWTH_MEASURES)[number];
