import { randomUUID } from 'node:crypto';

import { aCard, aChild, anEvent } from '../../test/records';
import { databases, sqliteHooks } from '../../test/standIns/expoSqlite';
import { ChildGoneError, saveChange } from './changes';
import { deleteChild, listChildren } from './children';
import { openDiary } from './connection';
import { findDraft, putDraft } from './drafts';
import { NewerDatabaseError } from './migrations/migrate';
import { putRecords, selectRecords } from './records';

afterEach(() => {
  sqliteHooks.before = async () => {};
});

test('a record reads back as it was saved, stamped after its past even on a slow clock', async () => {
  const diary = await openDiary(randomUUID());
  const child = aChild({ name: `Zoë "美咲" 😀` });
  const first = await diary.write((sql) =>
    saveChange(sql, 'children', { from: null, to: { ...child, name: 'Zoe' } }, 5000),
  );
  const second = await diary.write((sql) => saveChange(sql, 'children', { from: first.saved, to: child }, 1000));
  expect(second.before).toEqual(first.saved);
  expect(await diary.read(listChildren)).toEqual([{ ...child, updatedAt: new Date(5001).toISOString() }]);
});

test('a failed write keeps none of its changes, and spares the write that overlaps it', async () => {
  const diary = await openDiary(randomUUID());
  const kept = aChild();
  const failing = diary.write(async (sql) => {
    await putRecords(sql, 'children', [aChild()]);
    throw new Error('disk full');
  });
  const overlapping = diary.write((sql) => putRecords(sql, 'children', [kept]));
  await expect(failing).rejects.toThrow('disk full');
  await overlapping;
  expect(await diary.read(listChildren)).toEqual([kept]);
});

test("deleting a child takes its events, cards, photos and drafts, and leaves a sibling's", async () => {
  const diary = await openDiary(randomUUID());
  const [child, sibling] = [aChild(), aChild()];
  const siblingsEvent = anEvent(sibling, 'mood');
  const draft = { childId: child.id, slot: 'meal' };
  await diary.write(async (sql) => {
    await putRecords(sql, 'children', [child, sibling]);
    await putRecords(sql, 'events', [anEvent(child, 'diaper', { photoIds: [randomUUID()] }), siblingsEvent]);
    await putRecords(sql, 'cards', [aCard(child)]);
    await putDraft(sql, draft, {}, [], 0);
    await deleteChild(sql, child.id, Date.now());
  });
  await diary.read(async (sql) => {
    expect(await listChildren(sql)).toEqual([sibling]);
    expect(await selectRecords(sql, 'events')).toEqual([siblingsEvent]);
    expect(await selectRecords(sql, 'cards')).toEqual([]);
    expect(await sql.all('SELECT id FROM photos')).toEqual([]);
    expect(await findDraft(sql, draft)).toBeNull();
  });
  await expect(
    diary.write((sql) => saveChange(sql, 'events', { from: null, to: anEvent(child, 'mood') }, 0)),
  ).rejects.toThrow(ChildGoneError);
});

test('a database from a newer release is refused and left as it was', async () => {
  await (await openDiary('newer')).close();
  databases.get('newer.db').pragma('user_version = 99');
  const before = databases.get('newer.db').serialize();
  await expect(openDiary('newer')).rejects.toThrow(NewerDatabaseError);
  expect(databases.get('newer.db').serialize().equals(before)).toBe(true);
});

test('a migration that is cut short is done whole at the next launch', async () => {
  sqliteHooks.before = async (statement) => {
    if (statement === 'COMMIT') throw new Error('killed');
  };
  await expect(openDiary('cut')).rejects.toThrow('killed');
  sqliteHooks.before = async () => {};
  expect(await (await openDiary('cut')).read(listChildren)).toEqual([]);
});
