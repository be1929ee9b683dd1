import type { AnyRecord, RecordKind } from '../records/kinds';
import { HOUR } from '../time/calendar';

export const PURGE_AFTER_MS = 30 * 24 * HOUR;

/** Every change to a record is a revision, named by this many random bytes in hex. */
export const REVISION_BYTES = 6;
const REVISIONS_KEPT = 100;
export const LINEAGE_LENGTH = REVISIONS_KEPT * (2 * REVISION_BYTES + 1) - 1;

/** Stands second in the lineage of a copy that came from a backup, until an edit puts a revision before both. */
export const RESTORED = '0'.repeat(2 * REVISION_BYTES);

/** A record as one device, or the server, holds it. */
export interface Copy {
  kind: RecordKind;
  id: string;
  childId: string;
  /** Its own revision, then those that it was based on, with spaces between. */
  lineage: string;
  /** Null once purged. */
  record: AnyRecord | null;
}

export const revisionOf = ({ lineage }: Pick<Copy, 'lineage'>) => lineage.slice(0, 2 * REVISION_BYTES);

export const isDeleted = ({ record }: Pick<Copy, 'record'>) => record?.deleted ?? true;

const isBasedOn = (copy: Copy, other: Copy) => copy.lineage.includes(revisionOf(other));

export const isRestored = ({ lineage }: Copy) => lineage.startsWith(RESTORED, 2 * REVISION_BYTES + 1);

const isLater = ({ record }: Copy, other: Copy) =>
  Boolean(record && other.record && record.updatedAt > other.record.updatedAt);

const contentOf = (copy: Copy) => (isDeleted(copy) ? '' : JSON.stringify({ ...copy.record, updatedAt: '' }));

export const sayTheSame = (one: Copy, other: Copy) => contentOf(one) === contentOf(other);

/** Which of two copies stands. Device and server both ask this, so they always agree. */
export function verdict(device: Copy, server: Copy): 'device' | 'server' | 'conflict' {
  if (device.kind === 'children' && isDeleted(server)) return 'server';
  if (device.kind === 'children' && isDeleted(device)) return 'device';
  if (isBasedOn(server, device)) return 'server';
  if (isBasedOn(device, server)) return 'device';
  if (sayTheSame(device, server)) return 'server';
  // A backup has no history. Its copy gives way as it would have if the account's had been here during the restore.
  if (isRestored(device) && !isLater(device, server)) return 'server';
  if (isRestored(device) && isRestored(server)) return 'device';
  // A user can only delete a report. Its other changes are the server's.
  if (device.kind === 'reports') return isDeleted(device) ? 'device' : 'server';
  return 'conflict';
}

/** A lineage that is based on all of `copies`, the latest revisions first. */
export function joinLineages(copies: Pick<Copy, 'lineage'>[]): string {
  const byAge = copies
    .flatMap(({ lineage }) => lineage.split(' ').map((revision, age) => ({ revision, age })))
    .sort((a, b) => a.age - b.age);
  return [...new Set(byAge.map(({ revision }) => revision))].join(' ').slice(0, LINEAGE_LENGTH);
}
