import type { DiaryEvent, EventOf, EventType } from '../../domain/records/event';
import type { Day } from '../../domain/time/calendar';
import type { Reader } from './connection';
import { selectRecords } from './records';

export interface DayRange {
  childId: string;
  from: Day;
  to: Day;
}

/** A child's events that touch any of these days, each in its own zone, oldest first. */
export function eventsOnDays(sql: Reader, { childId, from, to }: DayRange): Promise<DiaryEvent[]> {
  return selectRecords(
    sql,
    'events',
    `AND rowid IN (
       SELECT rowid FROM events WHERE deleted = 0 AND child_id = ? AND first_day BETWEEN ? AND ?
       UNION ALL
       SELECT rowid FROM events INDEXED BY events_overnight
       WHERE deleted = 0 AND last_day > first_day AND child_id = ? AND last_day >= ? AND first_day < ?)
     ORDER BY start_ms, rowid`,
    [childId, from, to, childId, from, from],
  );
}

/** A child's latest events of one type that started at or before `untilMs`, newest first. */
export async function latestEvents<Type extends EventType>(
  sql: Reader,
  {
    childId,
    type,
    untilMs = Number.MAX_SAFE_INTEGER,
    count = 1,
  }: { childId: string; type: Type; untilMs?: number; count?: number },
): Promise<EventOf<Type>[]> {
  const rest = 'AND child_id = ? AND type = ? AND start_ms <= ? ORDER BY start_ms DESC, rowid DESC LIMIT ?';
  return (await selectRecords(sql, 'events', rest, [childId, type, untilMs, count])) as EventOf<Type>[];
}
