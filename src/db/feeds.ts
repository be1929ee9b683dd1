import { rememberTags } from '../../domain/entries/meals';
import type { EventOf, FoodDetail } from '../../domain/records/event';
import type { Reader } from './connection';
import { selectRecords } from './records';

export const HOLDS_MILK = "(data ->> 'volumeMl' > 0 OR data ->> 'secondVolumeMl' > 0)";

/** A profile's latest bottles that were not empty, newest first. */
export async function recentBottles(sql: Reader, childId: string, untilMs: number, count: number) {
  const rest = `AND child_id = ? AND type = 'bottle' AND start_ms <= ?
    AND ${HOLDS_MILK} ORDER BY start_ms DESC, rowid DESC LIMIT ?`;
  return (await selectRecords(sql, 'events', rest, [childId, untilMs, count])) as EventOf<'bottle'>[];
}

/** The tags of each food that a profile has ever had tagged. */
export async function rememberedTags(sql: Reader, childId: string): Promise<FoodDetail[]> {
  const rows = await sql.all<{ details: string }>(
    `SELECT data ->> 'foodDetails' AS details FROM events INDEXED BY events_food_details
     WHERE deleted = 0 AND type = 'meal' AND data ->> 'foodDetails' IS NOT NULL AND child_id = ?
     GROUP BY data ->> 'foodDetails' ORDER BY max(start_ms) DESC`,
    [childId],
  );
  return rememberTags(rows.flatMap(({ details }) => JSON.parse(details) as FoodDetail[]));
}
