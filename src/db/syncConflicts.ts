import type { Child } from '../../domain/records/child';
import { nextUpdatedAt, RECORD_KINDS, type RecordKind, type RecordOf } from '../../domain/records/kinds';
import {
  copiesOf,
  inConflict,
  originOf,
  sidesOf,
  withAllergensOf,
  type Origin,
  type Side,
} from '../../domain/sync/conflicts';
import { joinLineages, revisionOf, sayTheSame } from '../../domain/sync/copies';
import { deleteChild } from './children';
import type { Reader, Writer } from './connection';
import { newLineage, putRecords, selectRecords } from './records';
import { countUnsyncedOfChild } from './syncInbox';
import { BY_URGENCY, countRows, HELD_CHILDREN, inState, ofEachKind, putHoldings, selectHoldings } from './syncRows';

const TO_SETTLE = `${inState('conflict')} AND child_id NOT IN (${HELD_CHILDREN})`;

/** The copies of one record, the one that is shown meanwhile first. */
export type Conflict = (Side & { origin: Origin })[];

async function selectConflicts(sql: Reader, kind: RecordKind, where: string, params?: string[]): Promise<Conflict[]> {
  const holdings = await selectHoldings(sql, kind, where, params);
  return holdings.map(({ shown, rivals }) =>
    sidesOf(copiesOf({ shown, rivals })).map((side) => ({
      ...side,
      origin: originOf(side, rivals?.received ?? []),
    })),
  );
}

export const listConflicts = (sql: Reader) => ofEachKind(BY_URGENCY, (kind) => selectConflicts(sql, kind, TO_SETTLE));

export const countConflicts = (sql: Reader, kinds: readonly RecordKind[] = RECORD_KINDS) =>
  countRows(sql, kinds, TO_SETTLE);

const findConflict = async (sql: Reader, kind: RecordKind, id: string) =>
  (await selectConflicts(sql, kind, `id = ? AND ${TO_SETTLE}`, [id]))[0];

/** The copy that is not shown. Where there are several, it has the allergens of them all. */
export async function findRival<Kind extends RecordKind>(sql: Reader, kind: Kind, id: string) {
  const [, rival, ...more] = (await findConflict(sql, kind, id)) ?? [];
  return rival ? withAllergensOf(rival.record as RecordOf[Kind], more) : null;
}

/** Keeps `chosen`, as a change that is based on every side. Does nothing if the sides are no longer those shown. */
export async function settle(sql: Writer, conflict: Conflict, chosen: Side, now: number): Promise<boolean> {
  const current = await findConflict(sql, chosen.kind, chosen.id);
  const lineage = joinLineages(conflict);
  if (!current || joinLineages(current) !== lineage) return false;
  const latest = Math.max(...conflict.map(({ record }) => Date.parse(record.updatedAt)));
  await putHoldings(sql, chosen.kind, [{ shown: { ...chosen, lineage }, rivals: null, synced: false }]);
  await putRecords(sql, chosen.kind, [{ ...chosen.record, updatedAt: nextUpdatedAt(latest, now) }]);
  return true;
}

/** Undoes `settle`. The choice may have synced, so the copies that it dropped come back as ones that it is not based on. */
export async function unsettle(sql: Writer, conflict: Conflict, chosen: Side): Promise<void> {
  const living = 'id = ? AND child_id NOT IN (SELECT id FROM children WHERE deleted = 1)';
  const [held] = await selectHoldings(sql, chosen.kind, living, [chosen.id]);
  if (!held) throw new Error('The record has gone with its profile');
  const { shown, rivals } = held;
  const unchanged = sayTheSame(shown, chosen);
  const standing = sidesOf(
    copiesOf({ shown: unchanged ? { ...shown, record: chosen.record } : shown, rivals }),
    chosen.record,
  );
  const received = [...(rivals?.received ?? [])];
  const dropped: Side[] = [];
  for (const { origin, ...side } of conflict) {
    const wasChosen = revisionOf(side) === revisionOf(chosen);
    const lineage = wasChosen ? shown.lineage : newLineage();
    if (!wasChosen) dropped.push({ ...side, lineage });
    if (origin !== 'here') received.push(revisionOf({ lineage }));
  }
  await putHoldings(sql, chosen.kind, [inConflict([...standing, ...dropped], received)]);
}

/** A child that was deleted elsewhere, and how many of its records exist only here. */
export interface HeldChild {
  child: Child;
  unsynced: number;
}

export async function listHeldChildren(sql: Reader): Promise<HeldChild[]> {
  const held: HeldChild[] = [];
  for (const child of await selectRecords(sql, 'children', `AND id IN (${HELD_CHILDREN})`)) {
    held.push({ child, unsynced: await countUnsyncedOfChild(sql, child.id) });
  }
  return held;
}

/** Settles what the user's later changes have left with nothing to choose between, or nothing to lose. */
export async function settleTheAgreed(sql: Writer, now: number): Promise<void> {
  for (const conflict of await listConflicts(sql)) {
    const shown = conflict[0]!;
    if (conflict.every((side) => sayTheSame(side, shown))) await settle(sql, conflict, shown, now);
  }
  for (const { child, unsynced } of await listHeldChildren(sql))
    if (unsynced === 0) await deleteChild(sql, child.id, now);
}
