import type { Child } from '../../domain/records/child';
import { nextUpdatedAt, RECORD_KINDS } from '../../domain/records/kinds';
import { withAllergensOf, type Rivals } from '../../domain/sync/conflicts';
import type { Reader, Writer } from './connection';
import { findRecord, putRecords } from './records';

/** A child in conflict has the allergens of both copies. */
export async function listChildren(sql: Reader): Promise<Child[]> {
  const rows = await sql.all<{ data: string; rival: string | null }>(
    "SELECT data, rival FROM children WHERE deleted = 0 ORDER BY data ->> 'createdAt', id",
  );
  return rows.map(({ data, rival }) =>
    withAllergensOf(JSON.parse(data) as Child, rival ? (JSON.parse(rival) as Rivals).others : []),
  );
}

export const findChild = async (sql: Reader, id: string) => (await listChildren(sql)).find((child) => child.id === id);

/** Marks all that belongs to a deleted child as deleted. The child's own deletion is what syncs, so these need not. */
export async function cascadeChildDeletion(sql: Writer, childId: string, now: number): Promise<void> {
  for (const kind of RECORD_KINDS.filter((each) => each !== 'children')) {
    await sql.change(
      kind,
      `UPDATE ${kind} SET deleted = 1, data = json_set(data, '$.deleted', json('true')), updated_ms = ?,
         sync_state = 'synced', rival = NULL, refusal = NULL
       WHERE child_id = ? AND (deleted = 0 OR sync_state != 'synced')`,
      [now, childId],
    );
  }
  await sql.change('photos', 'DELETE FROM photos WHERE child_id = ?', [childId]);
  await sql.change('drafts', 'DELETE FROM drafts WHERE child_id = ?', [childId]);
}

/** A child's deletion wins over every other change, so there is nothing to join. */
export async function deleteChild(sql: Writer, childId: string, now: number): Promise<void> {
  const child = await findRecord(sql, 'children', childId);
  if (!child) return;
  await sql.change('children', 'UPDATE children SET rival = NULL WHERE id = ?', [childId]);
  const updatedAt = nextUpdatedAt(Date.parse(child.updatedAt), now);
  await putRecords(sql, 'children', [{ ...child, updatedAt, deleted: true }]);
  await cascadeChildDeletion(sql, childId, now);
}
