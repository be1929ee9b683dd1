import { RECORD_KINDS, type RecordKind } from '../../domain/records/kinds';
import type { SentCopy } from '../../domain/sync/checkCopy';
import { afterReceiving, sidesOf } from '../../domain/sync/conflicts';
import { isDeleted, type Copy } from '../../domain/sync/copies';
import { AS_RESTORED } from './backup';
import { cascadeChildDeletion } from './children';
import type { Reader, Writer } from './connection';
import { notePhotos } from './photos';
import { countRows, HELD_CHILDREN, IN_LIST, putHoldings, selectHoldings } from './syncRows';
import { sortOutUnreadable } from './syncUnreadable';

const KINDS_OF_A_CHILD = RECORD_KINDS.filter((kind) => kind !== 'children');

/** The child's entries and cards that exist, as they are, on this device alone, and not in a backup. */
export const countUnsyncedOfChild = (sql: Reader, childId: string) =>
  countRows(
    sql,
    ['events', 'cards'],
    `sync_state != 'synced' AND deleted = 0 AND +child_id = ? AND NOT ${AS_RESTORED}`,
    [childId],
  );

async function merge(sql: Writer, kind: RecordKind, copies: Copy[]): Promise<void> {
  if (copies.length === 0) return;
  const ids = JSON.stringify(copies.map(({ id }) => id));
  const unsynced = await selectHoldings(sql, kind, `id ${IN_LIST} AND +sync_state != 'synced'`, [ids]);
  const held = new Map(unsynced.map((holding) => [holding.shown.id, holding]));
  await putHoldings(
    sql,
    kind,
    copies.map((copy) => afterReceiving(held.get(copy.id), copy)),
  );
  await notePhotos(
    sql,
    kind,
    copies.flatMap(({ record }) => record ?? []),
    'uploaded',
  );
}

/** The deletion always wins, but waits for the user while it would take unsynced entries with it. */
async function receiveChildDeletion(sql: Writer, deletion: Copy, now: number): Promise<void> {
  const [child] = await selectHoldings(sql, 'children', 'id = ? AND deleted = 0', [deletion.id]);
  if (child && (await countUnsyncedOfChild(sql, deletion.id)) > 0) {
    const rivals = { others: sidesOf([child.shown, deletion]).slice(1), received: [] };
    return putHoldings(sql, 'children', [{ shown: child.shown, rivals, synced: false }]);
  }
  await putHoldings(sql, 'children', [{ shown: deletion, rivals: null, synced: true }]);
  await cascadeChildDeletion(sql, deletion.id, now);
}

async function idsFrom(sql: Reader, query: string): Promise<Set<string>> {
  return new Set((await sql.all<{ id: string }>(query)).map(({ id }) => id));
}

/** Takes in the server's copies, from a pull or from the answer to a push. */
export async function receiveCopies(sql: Writer, sent: SentCopy[], now: number): Promise<void> {
  if (sent.length === 0) return;
  const copies = await sortOutUnreadable(sql, sent);
  const children = copies.filter(({ kind }) => kind === 'children');
  for (const deletion of children.filter(isDeleted)) await receiveChildDeletion(sql, deletion, now);
  const held = await idsFrom(sql, HELD_CHILDREN);
  await merge(
    sql,
    'children',
    children.filter((child) => !isDeleted(child) && !held.has(child.id)),
  );

  const gone = await idsFrom(sql, 'SELECT id FROM children WHERE deleted = 1');
  for (const kind of KINDS_OF_A_CHILD) {
    await merge(
      sql,
      kind,
      copies.filter((copy) => copy.kind === kind && !gone.has(copy.childId)),
    );
  }
}
