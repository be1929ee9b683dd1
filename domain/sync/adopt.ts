import { afterReceiving, copiesOf, sidesOf, type Holding, type Side } from './conflicts';
import { isDeleted, RESTORED, revisionOf, verdict, type Copy } from './copies';

// Taking a record from one diary to another on the device, directly or through a backup.

/** The copies to take along, the shown one first. A child's deletion stays behind, or it would take the entries too. */
export function sidesToCarry(holding: Holding): Side[] {
  const sides = sidesOf(copiesOf(holding)).filter((side) => !(side.kind === 'children' && isDeleted(side)));
  // A restored copy that has become one side of a conflict must not give way to another side.
  return sides.length > 1
    ? sides.map((side) => ({ ...side, lineage: side.lineage.replace(` ${RESTORED}`, '') }))
    : sides;
}

/** What a diary holds once it has taken in `copy`. It is `held` itself if the copy brings nothing new. */
export function afterAdopting(held: Holding | undefined, copy: Copy): Holding {
  if (!held) return { shown: copy, rivals: null, synced: false };
  if (copiesOf(held).some((own) => verdict(copy, own) === 'server')) return held;
  const { shown, rivals } = afterReceiving({ ...held, synced: false }, copy);
  const received = held.synced ? [revisionOf(held.shown)] : (held.rivals?.received ?? []);
  return { shown, rivals: rivals && { ...rivals, received }, synced: false };
}
