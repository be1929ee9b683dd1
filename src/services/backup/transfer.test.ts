import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';

import { aCard, aChild, anEvent } from '../../../test/records';
import { sqliteHooks } from '../../../test/standIns/expoSqlite';
import { EVENT_TYPES } from '../../../domain/records/event';
import { putEverything, readEverything } from '../../db/backup';
import { deleteChild } from '../../db/children';
import { openDiary } from '../../db/connection';
import { photoFiles } from '../device/photoFiles';
import { backUp, restore } from './transfer';

const NOTHING = { children: [], events: [], cards: [], reports: [], conflicts: [], setAside: [] };
const jpeg = (mark) => Uint8Array.of(0xff, 0xd8, 0xff, ...Buffer.from(mark));
const json = (value) => new TextEncoder().encode(JSON.stringify(value));
const neverAsked = () => Promise.reject(new Error('asked'));
const zipOf = (files, compression = 'STORE') =>
  Object.entries(files)
    .reduce((zip, [name, bytes]) => zip.file(name, bytes), new JSZip())
    .generateAsync({ type: 'uint8array', compression });

const photoIds = [randomUUID(), randomUUID(), randomUUID()];
const child = aChild({ name: 'Łucja', photoId: photoIds[0] });
const events = EVENT_TYPES.map((type, index) =>
  anEvent(child, type, { note: '=美咲\n"x"', photoIds: index ? [] : [photoIds[1]] }),
);
const records = { ...NOTHING, children: [child], events, cards: [aCard(child, { photoId: photoIds[2] })] };
const ALL = events.length + ['child', 'card'].length;

async function fullDiary() {
  const diary = await openDiary(randomUUID());
  await diary.write((sql) => putEverything(sql, records));
  for (const id of photoIds) await photoFiles.write(diary.name, id, jpeg(id));
  return diary;
}

test('export, then restore on an empty device, gives back every record and photo, and can be run twice', async () => {
  const { bytes, leftOut } = await backUp(await fullDiary());
  const empty = await openDiary(randomUUID());
  expect(leftOut).toBe(0);
  expect(await restore(empty, bytes, neverAsked)).toEqual({
    added: ALL,
    updated: 0,
    kept: 0,
    skipped: 0,
    missingPhotos: 0,
    conflicts: 0,
    setAside: 0,
  });
  expect(await restore(empty, bytes, neverAsked)).toMatchObject({ added: 0, kept: ALL });
  expect(await empty.read(readEverything)).toEqual(records);
  for (const id of photoIds) expect([...(await photoFiles.read(empty.name, id))]).toEqual([...jpeg(id)]);
});

test('a deleted child is offered back, with its photos', async () => {
  const diary = await fullDiary();
  const { bytes } = await backUp(diary);
  await diary.write((sql) => deleteChild(sql, child.id, Date.now()));
  expect(await restore(diary, bytes, async () => null)).toBeNull();
  expect(await restore(diary, bytes, async () => false)).toMatchObject({ added: 0, skipped: ALL });
  expect(await restore(diary, bytes, async (count) => count === ALL)).toMatchObject({ added: ALL });
  const { children } = await diary.read(readEverything);
  expect([...(await photoFiles.read(diary.name, children[0].photoId))]).toEqual([...jpeg(child.photoId)]);
});

test('a file as other programs write it is read: a byte order mark, nulls, offsets, capital ids, a folder', async () => {
  const event = {
    ...anEvent(child, 'sleep'),
    childId: child.id.toUpperCase(),
    startAt: '2026-03-01T20:00:00+01:00',
    endAt: null,
  };
  const text = `\ufeff${JSON.stringify({ format: 1, children: [child], events: [event], cards: null, photos: [{ id: photoIds[1], eventId: event.id }] })}`;
  const diary = await openDiary(randomUUID());
  const bytes = await zipOf({ 'copy/diary.json': text, [`copy/photos/${photoIds[1]}.jpg`]: jpeg('a') });
  expect(await restore(diary, bytes, neverAsked)).toMatchObject({ added: 2, missingPhotos: 1 });
  expect((await diary.read(readEverything)).events).toMatchObject([
    { childId: child.id, startAt: '2026-03-01T19:00:00.000Z', photoIds: [photoIds[1]] },
  ]);
});

const good = { format: 1, ...records };

async function withOneDigitChanged() {
  const bytes = Buffer.from(await zipOf({ 'diary.json': json(good) }));
  bytes.write('9', bytes.indexOf('"volumeMl":120') + 11);
  return new Uint8Array(bytes);
}

test.each([
  ['text', () => new TextEncoder().encode('Date,Amount'), { reason: 'notJson' }],
  ['JSON cut short', () => json(good).slice(0, 500), { reason: 'notJson' }],
  ['other JSON', () => json({ name: 'x' }), { reason: 'notADiary' }],
  ['a newer format', () => json({ format: 3, children: {} }), { reason: 'newer' }],
  [
    'a bad last record',
    () => json({ ...good, events: [...events, { ...events[4], volumeMl: 1001 }] }),
    { reason: 'badRecord', list: 'events', position: 10, problem: { path: 'volumeMl', code: 'tooHigh', limit: 1000 } },
  ],
  [
    'a bad side of a conflict',
    () =>
      json({
        ...good,
        format: 2,
        conflicts: [{ kind: 'children', revision: 'a'.repeat(12), record: { ...child, name: '' } }],
      }),
    { reason: 'badRecord', list: 'conflicts', position: 1, problem: { path: 'name', code: 'required' } },
  ],
  ['a zip cut short', async () => (await zipOf({ 'diary.json': json(good) })).slice(0, 900), { reason: 'damaged' }],
  ['a zip with one digit changed', withOneDigitChanged, { reason: 'damaged' }],
  ['another zip', () => zipOf({ 'notes.txt': 'x' }), { reason: 'noDiaryInside' }],
  [
    'a photo that is none',
    () => zipOf({ 'diary.json': json(good), [`photos/${photoIds[2]}.jpg`]: '<svg/>' }),
    { reason: 'notAPhoto', file: `photos/${photoIds[2]}.jpg` },
  ],
  ['an oversized diary', () => new Uint8Array(100_000_001), { reason: 'tooBig', megabytes: 100 }],
])('%s is refused with the reason, and changes nothing', async (_name, make, refusal) => {
  const diary = await openDiary(randomUUID());
  await expect(restore(diary, await make(), neverAsked)).rejects.toMatchObject({ refusal });
  expect(await diary.read(readEverything)).toEqual(NOTHING);
});

test('storage that fills up in mid-restore leaves the diary as it was', async () => {
  const diary = await openDiary(randomUUID());
  sqliteHooks.before = async (statement) => {
    if (statement.includes('INSERT INTO cards')) throw new Error('database or disk is full');
  };
  await expect(restore(diary, json(good), neverAsked)).rejects.toThrow('full');
  sqliteHooks.before = async () => {};
  expect(await diary.read(readEverything)).toEqual(NOTHING);
});

const entryOf = async (bytes, name) => (await JSZip.loadAsync(bytes)).file(name).async('string');

test.each([
  ['an unknown type', { type: 'vaccine' }],
  ['an unknown symptom', { symptoms: ['tingling'] }],
  ['a start in the year 10000', { startAt: '+010000-01-01T04:00:00.000Z' }],
  ['no list of photos', { photoIds: 7, timeZone: 'Mars/Base' }],
  ['a child that is not here', { childId: randomUUID() }],
])('an entry with %s is exported as it is, apart from the rest, which restores', async (_name, fields) => {
  const diary = await fullDiary();
  const odd = { ...events[1], ...fields };
  await diary.write((sql) =>
    sql.change('events', 'UPDATE events SET data = ? WHERE id = ?', [JSON.stringify(odd), odd.id]),
  );
  const { bytes, setAside } = await backUp(diary);
  expect(setAside).toBe(1);
  expect(JSON.parse(await entryOf(bytes, 'diary.json')).setAside).toEqual([{ kind: 'events', record: odd }]);
  expect(await entryOf(bytes, 'events.csv')).toContain('"bottle"');
  expect(await restore(await openDiary(randomUUID()), bytes, neverAsked)).toMatchObject({
    added: ALL - 1,
    setAside: 1,
  });
});

test('a profile that cannot be read is set aside with its records and their photos', async () => {
  const diary = await fullDiary();
  await diary.write((sql) => sql.change('children', "UPDATE children SET data = json_set(data, '$.sex', 'x')"));
  const { bytes } = await backUp(diary);
  expect((await JSZip.loadAsync(bytes)).file(/^photos/)).toHaveLength(3);
  expect(await restore(await openDiary(randomUUID()), bytes, neverAsked)).toMatchObject({ added: 0, setAside: ALL });
});

test('what another release set aside is restored once it can be read', async () => {
  const setAside = [
    { kind: 'children', record: child },
    { kind: 'events', record: events[1] },
    { kind: 'letters', record: {} },
  ];
  const diary = await openDiary(randomUUID());
  expect(await restore(diary, json({ format: 2, setAside }), neverAsked)).toMatchObject({ added: 2, setAside: 1 });
});

test('a damaged photo is left out and counted, so that the zip restores', async () => {
  const diary = await fullDiary();
  await photoFiles.write(diary.name, photoIds[1], new Uint8Array(0));
  const { bytes, leftOut } = await backUp(diary);
  expect(leftOut).toBe(1);
  expect(await restore(await openDiary(randomUUID()), bytes, neverAsked)).toMatchObject({
    added: ALL,
    missingPhotos: 1,
  });
});
