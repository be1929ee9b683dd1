/** One value as it was, and as two sides have it now. Where both changed it, `prefer` decides. */
export interface Edits<Value> {
  from: Value;
  mine: Value;
  theirs: Value;
  prefer: 'mine' | 'theirs';
}

const isBlank = (value: unknown) => value == null || value === '' || (Array.isArray(value) && value.length === 0);

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Equal JSON, whatever the order of its keys. A missing value is the same as empty text or an empty list. */
export function same(one: unknown, other: unknown): boolean {
  if (!isObject(one) || !isObject(other)) return one === other || (isBlank(one) && isBlank(other));
  return Object.keys({ ...one, ...other }).every((key) => same(one[key], other[key]));
}

/** The value of the side that changed it. */
export function pick<Value>(edits: Edits<Value>): Value {
  if (same(edits.from, edits.mine)) return edits.theirs;
  return same(edits.from, edits.theirs) ? edits.mine : edits[edits.prefer];
}

type Marks<Item> = [(item: Item) => string, ...((item: Item) => string)[]];

/** A side's items, each under the place that it had in `from`, or else under its first mark. */
function identify<Item>(items: Item[], from: Item[], marks: Marks<Item>): Map<string, Item> {
  const places = items.map(() => -1);
  const tests = [same, ...marks.map((mark) => (one: Item, other: Item) => mark(one) === mark(other))];
  for (const matches of tests) {
    items.forEach((item, index) => {
      if (places[index] === -1) places[index] = from.findIndex((old, at) => !places.includes(at) && matches(old, item));
    });
  }
  const known = new Map<string, Item>();
  items.forEach((item, index) => {
    let key = places[index] === -1 ? `new ${marks[0](item)}` : String(places[index]);
    while (known.has(key)) key += '\n';
    known.set(key, item);
  });
  return known;
}

/** `order`, with each key that only `other` has put before the one that follows it there. */
function interleave(order: string[], other: string[]): string[] {
  const all = [...order];
  other.forEach((key, index) => {
    if (all.includes(key)) return;
    const next = other.slice(index).find((later) => all.includes(later));
    all.splice(next === undefined ? all.length : all.indexOf(next), 0, key);
  });
  return all;
}

/**
 * Joins a list item by item, and in the order of the side that reordered it. `marks` tell, the surest first, that a
 * changed item is still the same one. `joinItem` joins one that both sides have.
 */
export function joinList<Item>(
  { prefer, ...lists }: Edits<Item[]>,
  marks: Marks<Item>,
  joinItem: (edits: Edits<Item | undefined>) => Item | undefined = pick,
): Item[] {
  const identified = (items: Item[]) => identify(items, lists.from, marks);
  const [from, mine, theirs] = [identified(lists.from), identified(lists.mine), identified(lists.theirs)];
  const orderOf = (side: Map<string, Item>) =>
    [...side.keys()].filter((key) => from.has(key) && mine.has(key) && theirs.has(key));
  const order = pick({ from: orderOf(from), mine: orderOf(mine), theirs: orderOf(theirs), prefer });
  const [leading, following] = same(order, orderOf(theirs)) ? [theirs, mine] : [mine, theirs];

  return interleave([...leading.keys()], [...following.keys()]).flatMap((key) => {
    const item = { from: from.get(key), mine: mine.get(key), theirs: theirs.get(key), prefer };
    return (item.mine && item.theirs ? joinItem(item) : pick(item)) ?? [];
  });
}
