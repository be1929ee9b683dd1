import { randomUUID } from 'node:crypto';

import { aCard, aChild, anEvent } from '../../../test/records';
import { deleteChild } from '../../db/children';
import { openDiary } from '../../db/connection';
import { putDraft } from '../../db/drafts';
import { putRecords } from '../../db/records';
import { photoFiles } from '../device/photoFiles';
import { sweepDeletedChildren, sweepPhotos } from './sweep';

let diary;
beforeEach(async () => (diary = await openDiary(randomUUID())));

async function photos(count, name = diary.name) {
  const ids = Array.from({ length: count }, () => randomUUID());
  for (const id of ids) await photoFiles.write(name, id, Uint8Array.of(1));
  return ids;
}
const put = (kind, ...records) => diary.write((sql) => putRecords(sql, kind, records));
const stored = async () => new Set(await photoFiles.list(diary.name));
const sweepAll = () => sweepPhotos(diary, () => false);

test('keeps what a record, a deleted record, a conflicting copy or a draft names, and removes the rest', async () => {
  const [portrait, onCard, onEvent, onDeleted, onRival, onDraft, replaced] = await photos(7);
  await photos(1);
  const child = aChild({ photoId: portrait });
  const edited = anEvent(child, 'mood', { photoIds: [replaced] });
  await put('children', child);
  await put('cards', aCard(child, { photoId: onCard }));
  await put('events', edited, anEvent(child, 'mood', { photoIds: [onDeleted], deleted: true }));
  await put('events', { ...edited, photoIds: [onEvent] });
  await diary.write(async (sql) => {
    await sql.change('children', 'UPDATE children SET rival = ?', [JSON.stringify({ ...child, photoId: onRival })]);
    await putDraft(sql, { childId: child.id, slot: 'meal' }, {}, [onDraft], 0);
  });

  await sweepAll();

  expect(await stored()).toEqual(new Set([portrait, onCard, onEvent, onDeleted, onRival, onDraft]));
  expect(await diary.read((sql) => sql.all('SELECT id FROM photos WHERE id = ?', [replaced]))).toEqual([]);
});

test('keeps a photo that its first owner dropped while another record names it', async () => {
  const [shared] = await photos(1);
  const child = aChild({ photoId: shared });
  await put('children', child);
  await put('cards', aCard(child, { photoId: shared }));
  await put('children', { ...child, photoId: undefined });
  await sweepAll();
  expect(await stored()).toEqual(new Set([shared]));
});

test('removes a purged record’s photo, but not a spared one or another diary’s', async () => {
  const [purged, spared] = await photos(2);
  const elsewhere = await photos(1, 'other');
  await put('events', anEvent(aChild(), 'mood', { photoIds: [purged], deleted: true }));
  await diary.write((sql) => sql.change('events', 'UPDATE events SET data = NULL'));
  await sweepPhotos(diary, (id) => id === spared);
  expect(await stored()).toEqual(new Set([spared]));
  expect(await photoFiles.list('other')).toEqual(elsewhere);
});

test('a deleted child’s photos go at once; a sibling’s and an open form’s stay', async () => {
  const [portrait, onEvent, siblings, inOpenForm] = await photos(4);
  const child = aChild({ photoId: portrait });
  await put('children', child, aChild({ photoId: siblings }));
  await put('events', anEvent(child, 'mood', { photoIds: [onEvent] }));
  await diary.write((sql) => deleteChild(sql, child.id, Date.now()));
  await sweepDeletedChildren(diary);
  expect(await stored()).toEqual(new Set([siblings, inOpenForm]));
});
