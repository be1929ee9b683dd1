import { firstPage, PAGE_LIMITS, type PullAnswer } from '../../domain/api/sync';
import type { Db } from '../db/schema';
import { cursorOf, latestCommit, positionOf } from './history';
import { copyOf, recordsOf } from './records';

const MOST_SENT_AHEAD = 100;

/** `count` is called before any record is read. Most pulls find nothing new, and so write nothing to the disk. */
export async function pull(
  db: Db,
  accountId: string,
  since: string | undefined,
  count: () => Promise<void>,
): Promise<PullAnswer> {
  const position = await positionOf(db, accountId, since);
  // Nothing later than this commit is sent, so the cursor vouches for all that the device has seen.
  const commit = await latestCommit(db, accountId);
  if (position === commit.counter) return { cursor: cursorOf(position, commit), copies: [], more: false };
  await count();

  const after = (version: number) =>
    recordsOf(db, accountId).where('version', '>', version).where('version', '<=', commit.counter);

  const found = await after(position).orderBy('version').limit(PAGE_LIMITS.pulled).execute();
  const rows = firstPage(found, ({ data, lineage }) => (data?.length ?? 0) + lineage.length);
  const more = rows.length < found.length || found.length === PAGE_LIMITS.pulled;
  const reached = more ? rows.at(-1)!.version! : commit.counter;

  if (more && position === 0) {
    // A new phone gets its children and allergy cards with the first page, however long the diary is.
    const urgent = after(reached).where('kind', 'in', ['children', 'cards']).where('deleted_ms', 'is', null);
    rows.push(...(await urgent.limit(MOST_SENT_AHEAD).execute()));
  }
  return { cursor: cursorOf(reached, commit), copies: rows.map(copyOf), more };
}
