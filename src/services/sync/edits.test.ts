// A form is open on phone B while A's change arrives.
import { resumed } from '../../../domain/cards/draft';
import { cardOf, formOf } from '../../../domain/cards/form';
import { newDevice, syncInTurn } from '../../../test/devices';
import { aCard, aChild, anEvent } from '../../../test/records';
import { startStandIn } from '../../../test/standIns/server';
import { listChildren } from '../../db/children';
import { writeFact } from '../../db/facts';
import { listHeldChildren } from '../../db/syncConflicts';

const [home, clinic] = [
  { name: 'Home', phone: '555 0100' },
  { name: 'Clinic', phone: '555 0199' },
];
const notes = (milk, egg) => [
  { allergen: 'Milk', note: milk },
  { allergen: 'Egg', note: egg },
];

let server, a, b, child, event, card;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
  const { token } = await server.signIn();
  [a, b] = [await newDevice(server, token), await newDevice(server, token)];
  child = await a.save('children', aChild({ allergens: ['Milk'] }));
  event = await a.save('events', anEvent(child, 'meal', { note: 'First taste' }));
  card = await a.save(
    'cards',
    aCard(child, { allergens: ['Milk', 'Egg'], allergenNotes: notes('Old', 'Old'), contacts: [home, clinic] }),
  );
  await syncInTurn(a, b);
});

async function arrives(kind, record, change) {
  await a.edit(kind, record, change);
  await syncInTurn(a, b);
}

async function expectOnBoth(kind, { id }, fields) {
  await syncInTurn(b, a, b);
  for (const phone of [a, b]) {
    expect(await phone.conflicts()).toEqual([]);
    expect(await phone.find(kind, id)).toEqual(fields && expect.objectContaining(fields));
  }
}

/** B's one conflict, once both phones have synced again. */
async function theConflict() {
  await syncInTurn(b, a, b);
  const [conflict, ...more] = await b.conflicts();
  expect(more).toEqual([]);
  return conflict;
}

const summary = (conflict, field) => conflict.map(({ origin, record }) => [origin, record[field]]);

test('an allergen from each phone stays on the profile', async () => {
  await arrives('children', child, { allergens: ['Milk', 'Sesame'] });
  await b.saveEdit('children', child, { ...child, allergens: ['Milk', 'Egg'] });
  await expectOnBoth('children', child, { allergens: ['Milk', 'Sesame', 'Egg'] });
});

test("a resumed draft keeps the other phone's note and contact", async () => {
  const [mum, nurse] = [
    { ...home, name: 'Mum' },
    { ...clinic, phone: '555 0111' },
  ];
  const draft = {
    start: formOf(card),
    values: formOf({ ...card, allergenNotes: notes('From B', 'Old'), contacts: [mum, clinic] }),
  };
  await arrives('cards', card, { allergenNotes: notes('Old', 'From A'), contacts: [home, nurse] });
  const { start, values } = resumed(draft, formOf(await b.find('cards', card.id)), card, true);
  await b.saveEdit('cards', cardOf(start, card), cardOf(values, card));
  await expectOnBoth('cards', card, { allergenNotes: notes('From B', 'From A'), contacts: [mum, nurse] });
});

test('a photo from each phone stays on the entry, and reaches the other', async () => {
  const [fromA, fromB] = [await a.addPhoto(), await b.addPhoto()];
  await arrives('events', event, { photoIds: [fromA] });
  await b.saveEdit('events', event, { ...event, photoIds: [fromB] });
  await expectOnBoth('events', event, { photoIds: [fromA, fromB] });
  expect([await a.photo(fromB), await b.photo(fromA)]).not.toContain(null);
});

test.each([
  ['events', 'note', () => event],
  ['cards', 'medication', () => card],
])('other words in one field of %s are a conflict, and the choice reaches both', async (kind, field, opened) => {
  await arrives(kind, opened(), { [field]: 'From A' });
  const { clashed } = await b.saveEdit(kind, opened(), { ...opened(), [field]: 'From B' });
  expect(clashed).toBe(true);
  const conflict = await theConflict();
  expect(summary(conflict, field)).toEqual([
    ['here', 'From B'],
    ['elsewhere', 'From A'],
  ]);
  expect(await a.find(kind, opened().id)).toMatchObject({ [field]: 'From A' });
  await b.keep(conflict, conflict[0]);
  await expectOnBoth(kind, opened(), { [field]: 'From B' });
});

test("choosing A's words keeps B's other changes", async () => {
  await arrives('cards', card, { medication: 'From A' });
  await b.saveEdit('cards', card, { ...card, medication: 'From B', hasAsthma: true });
  const conflict = await theConflict();
  expect(conflict[1].origin).toBe('both');
  await b.keep(conflict, conflict[1]);
  await expectOnBoth('cards', card, { medication: 'From A', hasAsthma: true });
});

test("a clash with this phone's own synced change is not put down to another", async () => {
  await b.edit('events', event, { note: 'Saved' });
  await b.sync();
  await b.saveEdit('events', event, { ...event, note: 'From a draft' });
  expect(summary(await theConflict(), 'note')).toEqual([
    ['here', 'From a draft'],
    ['here', 'Saved'],
  ]);
});

test('saving an entry that A deleted neither brings it back nor drops the edit', async () => {
  await arrives('events', event, { deleted: true });
  await b.saveEdit('events', event, { ...event, note: 'From B' });
  expect(summary(await theConflict(), 'deleted')).toEqual([
    ['here', false],
    ['elsewhere', true],
  ]);
  expect(await a.list('events')).toEqual([]);
});

test('saving with no change does nothing, also to an entry that A deleted', async () => {
  await arrives('events', event, { deleted: true });
  await b.saveEdit('events', event, event);
  await expectOnBoth('events', event, null);
});

describe("Undo after A's edit has arrived", () => {
  async function undoAfter(from, to, change) {
    const { undo } = await b.saveEdit('events', from, to);
    await syncInTurn(b, a);
    await arrives('events', to, change);
    return (await undo()).clashed;
  }

  test('leaves a change to another field', async () => {
    expect(await undoAfter(event, { ...event, note: 'From B' }, { foods: ['Pear'] })).toBe(false);
    await expectOnBoth('events', event, { note: 'First taste', foods: ['Pear'] });
  });

  test('asks about a change to the same field', async () => {
    expect(await undoAfter(event, { ...event, note: 'From B' }, { note: 'From A' })).toBe(true);
    expect((await theConflict()).map(({ record }) => record.note)).toEqual(['First taste', 'From A']);
  });

  test('asks before it deletes a new entry that A has added to', async () => {
    const diaper = anEvent(child, 'diaper');
    expect(await undoAfter(null, diaper, { note: 'From A' })).toBe(true);
    expect((await theConflict())[1].record).toMatchObject({ deleted: false, note: 'From A' });
    expect(await a.find('events', diaper.id)).toMatchObject({ note: 'From A' });
  });
});

describe('a conflict', () => {
  let mine;
  beforeEach(async () => {
    mine = await b.edit('events', event, { note: 'From B' });
    const updatedAt = new Date(Date.now() + 1000).toISOString();
    await a.saveMany('events', [{ ...event, note: 'From A', updatedAt }]);
    await syncInTurn(a, b);
  });

  test('tells its copies apart after an edit', async () => {
    await b.edit('events', event, { foods: ['Pear'] });
    expect(summary(await theConflict(), 'note')).toEqual([
      ['both', 'From A'],
      ['here', 'From B'],
    ]);
  });

  test('takes the edit of a form that was open before it into the copy that the form showed', async () => {
    await b.saveEdit('events', mine, { ...mine, note: 'From B, again' });
    expect(summary(await theConflict(), 'note')).toEqual([
      ['here', 'From B, again'],
      ['elsewhere', 'From A'],
    ]);
  });

  test('ends when an edit leaves nothing to choose between', async () => {
    await b.edit('events', event, { note: 'From B' });
    expect(await b.conflicts()).toEqual([]);
    await expectOnBoth('events', event, { note: 'From B' });
  });

  test('stays after Undo when the copy that was turned down is pulled again', async () => {
    const conflict = await theConflict();
    await b.keep(conflict, conflict[1]);
    await b.undoKeep(conflict, conflict[1]);
    await b.diary.write((sql) => writeFact(sql, 'syncCursor', null));
    expect(summary(await theConflict(), 'note')).toEqual(summary(conflict, 'note'));
  });

  test('comes back with Undo, also once the choice has synced', async () => {
    const conflict = await theConflict();
    await b.keep(conflict, conflict[1]);
    await syncInTurn(b, a);
    await b.undoKeep(conflict, conflict[1]);
    const again = await theConflict();
    expect(summary(again, 'note')).toEqual(summary(conflict, 'note'));
    await b.keep(again, again[0]);
    await expectOnBoth('events', event, { note: 'From A' });
  });
});

test('a child that A deleted stays held for its unsynced entry through a clash', async () => {
  await b.save('events', anEvent(child, 'diaper'));
  await b.edit('children', child, { name: 'Ada Rose' });
  await a.deleteChild(child);
  await syncInTurn(a, b);
  await b.saveEdit('children', child, { ...child, name: 'Adah' });
  expect(await b.diary.read(listChildren)).toMatchObject([{ name: 'Adah' }]);
  expect(await b.diary.read(listHeldChildren)).toMatchObject([{ unsynced: 1 }]);
});
