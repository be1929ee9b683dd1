import { sameAllergen, uniqueAllergens } from '../allergens/catalogue';
import type { AnyRecord } from '../records/kinds';
import { isDeleted, revisionOf, verdict, type Copy } from './copies';

/** One side of a conflict. A purged side takes the words of the other, marked as deleted. */
export type Side = Copy & { record: AnyRecord };

/** What a device keeps beside the copy that it shows, until the user chooses. */
export interface Rivals {
  others: Side[];
  /** The revisions, of the shown copy or the others, that came from the server. */
  received: string[];
}

/** What a device holds of one record. */
export interface Holding {
  shown: Copy;
  rivals: Rivals | null;
  synced: boolean;
}

export function sidesOf(copies: Copy[]): Side[] {
  const words = copies.find((copy) => copy.record)?.record;
  if (!words) return [];
  const purged = { ...words, deleted: true, updatedAt: new Date(0).toISOString() };
  return copies.map((copy) => ({ ...copy, record: copy.record ?? purged }));
}

/** The newest comes first, except that a deletion never hides an allergy card that is still in question. */
function showingOrder(a: Side, b: Side): number {
  const byLife = a.kind === 'cards' ? Number(isDeleted(a)) - Number(isDeleted(b)) : 0;
  return byLife || Date.parse(b.record.updatedAt) - Date.parse(a.record.updatedAt);
}

/**
 * What a device holds once it has seen the server's copy. A conflict has two sides, or more when it is edited and
 * overtaken again before it is settled.
 */
export function afterReceiving(held: Holding | undefined, theirs: Copy): Holding {
  const taken = { shown: theirs, rivals: null, synced: true };
  if (!held || held.synced) return taken;

  const copies = [held.shown, ...(held.rivals?.others ?? [])];
  const standing = copies.filter((copy) => verdict(copy, theirs) !== 'server');
  if (standing.length === 0) return taken;
  if (standing.every((copy) => verdict(copy, theirs) === 'conflict')) standing.push(theirs);
  if (standing.length === 1) return { shown: standing[0]!, rivals: null, synced: false };

  const [shown, ...others] = sidesOf(standing).sort(showingOrder);
  const known = [...(held.rivals?.received ?? []), revisionOf(theirs)];
  const received = standing.map(revisionOf).filter((revision) => known.includes(revision));
  return { shown: shown!, rivals: { others, received }, synced: false };
}

const allergensOf = (record: AnyRecord) => ('allergens' in record ? record.allergens : []);

const allAllergens = (records: AnyRecord[]) => uniqueAllergens(records.flatMap(allergensOf));

/** The record with the allergens of all its sides, since leaving one out is the dangerous mistake. */
export function withAllergensOf<Record extends AnyRecord>(record: Record, sides: Side[]): Record {
  if (!('allergens' in record) || sides.length === 0) return record;
  return { ...record, allergens: allAllergens([record, ...sides.map((side) => side.record)]) };
}

/** The allergens that keeping `chosen` would lose. */
export function allergensLeftOut(chosen: Side, sides: Side[]): string[] {
  if (isDeleted(chosen)) return [];
  const kept = allergensOf(chosen.record);
  return allAllergens(sides.map((side) => side.record)).filter(
    (name) => !kept.some((each) => sameAllergen(each, name)),
  );
}
