// For the convergence test: what users saved and what they knowingly replaced, followed apart from the app's own logic.

/** Each kind's two single fields and its list. Every value that a test writes to them is one of a kind: a mark. */
export const MARKED = {
  children: { single: ['name', 'formulaName'], list: 'allergens' },
  events: { single: ['note', 'startAt'], list: 'foods' },
  cards: { single: ['title', 'medication'], list: 'allergens' },
};

const DELETED = 'deleted';

function marksOf(kind, record) {
  if (!record) return [];
  const { single, list } = MARKED[kind];
  const values = record.deleted ? [DELETED] : [...single.map((field) => record[field]), ...record[list]];
  return values.filter(Boolean).map((value) => `${record.id} ${value}`);
}

const without = (marks, others) => marks.filter((mark) => !others.includes(mark));
const versionOf = (kind, record) => `${record.updatedAt} ${marksOf(kind, record)}`;

export function newLedger() {
  const saved = new Map();
  /** For each act that stands, the marks that its user saw and did away with. */
  const replacements = new Set();
  /** Marks that a user chose in a conflict or brought back by Undo, which may so stand again. */
  const wanted = new Set();
  const writtenOver = new Map();
  /** Copies that a user asked to choose between again. They stay until the next choice, whatever is built on them. */
  const askedBack = new Set();

  function replace(marks) {
    replacements.add(marks);
    return () => replacements.delete(marks);
  }

  return {
    /** Gives the way to note that the edit was undone. */
    edited(kind, from, to) {
      const [before, after] = [marksOf(kind, from), marksOf(kind, to)];
      for (const mark of without(after, before)) saved.set(mark, { kind, id: to.id, childId: to.childId ?? to.id });
      const forget = replace(without(before, after));
      return () => {
        forget();
        replace(without(after, before));
        for (const mark of without(before, after)) wanted.add(mark);
        if (!from) wanted.add(`${to.id} ${DELETED}`);
      };
    },
    builtOn: (kind, before, after) => writtenOver.set(versionOf(kind, after), versionOf(kind, before)),
    /** Gives the way to note that the choice was undone. */
    chose(conflict, { kind, record }) {
      const kept = marksOf(kind, record);
      for (const mark of kept) wanted.add(mark);
      const shown = conflict.flatMap((side) => marksOf(kind, side.record));
      const forget = replace(without(shown, kept));
      return () => {
        forget();
        for (const side of conflict) askedBack.add(versionOf(kind, side.record));
      };
    },

    /** `copiesOf` gives a record as the synced diary has it, then its sides in every device's conflicts. */
    async expectNothingLost(copiesOf, deletedChildren) {
      const replaced = new Set([...replacements].flat());
      for (const [mark, { kind, id, childId }] of saved) {
        if (deletedChildren.has(childId)) continue;
        const copies = await copiesOf(kind, id);
        const stands = copies.some((copy) => marksOf(kind, copy ?? { id, deleted: true }).includes(mark));
        if (!replaced.has(mark)) expect({ mark, stands }).toEqual({ mark, stands: true });
        else if (!wanted.has(mark) && copies.length === 1 && !mark.endsWith(DELETED)) {
          expect({ mark, stands }).toEqual({ mark, stands: false });
        }
      }
    },
    /** No conflict is between a copy and one that it was written over. */
    expectNoFalseConflict(conflict) {
      const versions = conflict.map(({ kind, record }) => versionOf(kind, record));
      for (const version of versions) {
        for (let over = writtenOver.get(version); over; over = writtenOver.get(over)) {
          if (!askedBack.has(over)) expect(versions).not.toContain(over);
        }
      }
    },
  };
}
