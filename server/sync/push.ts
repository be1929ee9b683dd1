import type { PushAnswer, PushRequest } from '../../domain/api/sync';
import { checkCopy } from '../../domain/sync/checkCopy';
import { isDeleted, verdict, type Copy } from '../../domain/sync/copies';
import type { Db } from '../db/schema';
import { cascadeChildDeletion } from './erase';
import { cursorOf, openCommit, positionOf } from './history';
import { missingPhotos, releaseUnnamedPhotos } from './photos';
import { copyOf, recordsOf, storeCopies } from './records';

type Change = PushRequest['changes'][number];

/** Sorts the changes into those to store, those that a copy on the server answers, and those that break a rule. */
function judge(changes: Change[], held: Map<string, Copy>) {
  const accepted = new Map<string, Copy>();
  const answers = new Map<string, Copy>();
  const refused: PushAnswer['refused'] = [];
  const valid: Copy[] = [];
  const latest = (id: string) => accepted.get(id) ?? held.get(id);

  for (const change of changes) {
    const [theirs, child] = [latest(change.id), latest(change.childId)];
    const copy = theirs && theirs.kind !== change.kind ? { path: 'id', code: 'invalid' } : checkCopy(change);
    if ('code' in copy) refused.push({ id: change.id, problem: copy });
    else if (child?.kind === 'children' && isDeleted(child)) answers.set(child.id, child);
    else {
      valid.push(copy);
      if (theirs && verdict(copy, theirs) !== 'device') answers.set(theirs.id, theirs);
      else accepted.set(copy.id, copy);
    }
  }
  return { accepted: [...accepted.values()], copies: [...answers.values()], refused, valid };
}

/** `inside` is a transaction, so that the answer is sent only for what is committed. */
export async function push(inside: Db, accountId: string, { since, changes }: PushRequest, now: number) {
  const reserved = Math.max(1, changes.length);
  const commit = await openCommit(inside, accountId, reserved);
  const position = await positionOf(inside, accountId, since);

  const ids = [...new Set(changes.flatMap(({ id, childId }) => [id, childId]))];
  const rows = ids.length > 0 ? await recordsOf(inside, accountId).where('id', 'in', ids).execute() : [];
  const held = new Map(rows.map((row) => [row.id, copyOf(row)]));
  const { accepted, copies, refused, valid } = judge(changes, held);

  await storeCopies(inside, accountId, accepted, commit.counter, now);
  const replaced = accepted.filter(({ id }) => held.has(id));
  await releaseUnnamedPhotos(inside, accountId, replaced, now);
  for (const child of accepted.filter((copy) => copy.kind === 'children' && isDeleted(copy))) {
    await cascadeChildDeletion(inside, accountId, child.id, now);
  }

  // A device that had pulled everything before this commit need not pull back its own changes.
  const wasUpToDate = position === commit.counter - reserved;
  return {
    cursor: cursorOf(wasUpToDate ? commit.counter : position, commit),
    stored: accepted.map(({ id }) => id),
    copies,
    refused,
    missingPhotos: await missingPhotos(inside, accountId, valid),
  } satisfies PushAnswer;
}
