import { sameAllergen, uniqueAllergens } from '../allergens/catalogue';
import type { Edit } from '../records/edit';
import { recordSchemas, type AnyRecord } from '../records/kinds';
import { isDeleted, isRestored, revisionOf, verdict, type Copy } from './copies';

/** One side of a conflict. A purged side takes the words of the other, marked as deleted. */
export type Side = Copy & { record: AnyRecord };

/** What a device keeps beside the copy that it shows, until the user chooses. */
export interface Rivals {
  others: Side[];
  /** The revisions that came from another device. Each is a side, or what a side was edited from. */
  received: string[];
}

/** What a device holds of one record. */
export interface Holding {
  shown: Copy;
  rivals: Rivals | null;
  synced: boolean;
}

/** The shown one first. */
export const copiesOf = ({ shown, rivals }: Pick<Holding, 'shown' | 'rivals'>): Copy[] => [
  shown,
  ...(rivals?.others ?? []),
];

/** `spare` lends its words where every copy is purged. */
export function sidesOf(copies: Copy[], spare?: AnyRecord): Side[] {
  const words = copies.find((copy) => copy.record)?.record ?? spare;
  if (!words) return [];
  const purged = { ...words, deleted: true, updatedAt: new Date(0).toISOString() };
  return copies.map((copy) => ({ ...copy, record: copy.record ?? purged }));
}

/** The newest comes first, except that a deletion never hides a child or an allergy card that is still in question. */
function showingOrder(a: Side, b: Side): number {
  const byLife = a.kind === 'cards' || a.kind === 'children' ? Number(isDeleted(a)) - Number(isDeleted(b)) : 0;
  return byLife || Date.parse(b.record.updatedAt) - Date.parse(a.record.updatedAt);
}

export function inConflict(sides: Side[], received: string[]): Holding {
  const [shown, ...others] = [...sides].sort(showingOrder);
  const traced = received.filter((revision) => sides.some(({ lineage }) => lineage.includes(revision)));
  return { shown: shown!, rivals: { others, received: traced }, synced: false };
}

/** `both`: it came from another device, and has changes from this one. */
export type Origin = 'here' | 'elsewhere' | 'both' | 'backup';

export function originOf(side: Copy, received: string[]): Origin {
  if (isRestored(side)) return 'backup';
  if (received.includes(revisionOf(side))) return 'elsewhere';
  return received.some((revision) => side.lineage.includes(revision)) ? 'both' : 'here';
}

/**
 * What a device holds once it has seen the server's copy. A conflict has two sides, or more when it is edited and
 * overtaken again before it is settled.
 */
export function afterReceiving(held: Holding | undefined, theirs: Copy): Holding {
  const taken = { shown: theirs, rivals: null, synced: true };
  if (!held || held.synced) return taken;

  const copies = copiesOf(held);
  // One that a copy here was built on is no news, and settles nothing.
  if (copies.some((copy) => verdict(copy, theirs) === 'device')) return held;
  const standing = copies.filter((copy) => verdict(copy, theirs) === 'conflict');
  if (standing.length === 0) return taken;

  const isKnown = copies.some((copy) => revisionOf(copy) === revisionOf(theirs));
  const received = [...(held.rivals?.received ?? []), ...(isKnown ? [] : [revisionOf(theirs)])];
  return inConflict(sidesOf([...standing, theirs]), received);
}

const allergensOf = (record: AnyRecord) => ('allergens' in record ? record.allergens : []);

const allAllergens = (records: AnyRecord[]) => uniqueAllergens(records.flatMap(allergensOf));

const lacking = (record: AnyRecord, names: string[]) =>
  names.filter((name) => !allergensOf(record).some((each) => sameAllergen(each, name)));

/** The record with the allergens of all its sides, since leaving one out is the dangerous mistake. */
export function withAllergensOf<Record extends AnyRecord>(record: Record, sides: Side[]): Record {
  if (!('allergens' in record) || sides.length === 0) return record;
  return { ...record, allergens: allAllergens([record, ...sides.map((side) => side.record)]) };
}

/** The allergens that keeping `chosen` would lose. */
export function allergensLeftOut(chosen: Side, sides: Side[]): string[] {
  if (isDeleted(chosen)) return [];
  return lacking(chosen.record, allAllergens(sides.map((side) => side.record)));
}

/** `chosen` with those allergens after all, each with its note. Null where that is more than a record holds. */
export function withLeftOut(chosen: Side, sides: Side[]): Side | null {
  const added = allergensLeftOut(chosen, sides);
  const notesOf = ({ record }: Side) => ('allergenNotes' in record ? record.allergenNotes : []);
  const notes = added.flatMap(
    (name) => sides.flatMap(notesOf).find(({ allergen }) => sameAllergen(allergen, name)) ?? [],
  );
  const { data: record } = recordSchemas[chosen.kind].safeParse({
    ...withAllergensOf(chosen.record, sides),
    allergenNotes: [...notesOf(chosen), ...notes],
  });
  return record ? { ...chosen, record } : null;
}

/** Whether an edit takes away what another copy still has, and so still shows: the record, or one of its allergens. */
export function isHeldBack({ from, to }: Edit<AnyRecord>, others: Side[]): boolean {
  const living = others.filter((side) => !isDeleted(side));
  if (to.deleted) return living.length > 0;
  const removed = from ? lacking(to, allergensOf(from)) : [];
  return living.some(({ record }) => lacking(record, removed).length < removed.length);
}
