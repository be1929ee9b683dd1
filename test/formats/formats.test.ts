// Each numbered folder holds what a release stored. Its files never change, and every later release opens them whole.
import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkEntry } from '../../domain/entries/check';
import { openSqlite } from '../../server/db/open';
import { readEverything } from '../../src/db/backup';
import { openDiary } from '../../src/db/connection';
import { findDraft } from '../../src/db/drafts';
import { eventsOnDays } from '../../src/db/events';
import { listConflicts } from '../../src/db/syncConflicts';
import { restore } from '../../src/services/backup/transfer';
import { photoFiles } from '../../src/services/device/photoFiles';
import { newDevice } from '../devices';
import { databases } from '../standIns/expoSqlite';
import { startStandIn } from '../standIns/server';

const pathOf = (name) => join(__dirname, '1', name);
const records = JSON.parse(readFileSync(pathOf('records.json'), 'utf8'));
const [{ id: childId }] = records.children;
const [photoId] = records.events.flatMap(({ photoIds }) => photoIds);
const photo = [...readFileSync(pathOf('photo.jpg'))];

const folder = mkdtempSync(join(tmpdir(), 'diary-formats-'));
afterAll(() => rmSync(folder, { recursive: true }));

function copyOfServerDatabase() {
  const file = join(folder, `${randomUUID()}.db`);
  copyFileSync(pathOf('server.db'), file);
  return file;
}

test('a backup of format 1 restores every record and its photo', async () => {
  const diary = await openDiary(randomUUID());
  await restore(diary, new Uint8Array(readFileSync(pathOf('backup.zip'))), async () => false);
  expect(await diary.read(readEverything)).toMatchObject(records);
  expect([...(await photoFiles.read(diary.name, photoId))]).toEqual(photo);
});

test('an app database of format 1 keeps its records, its conflict and its draft', async () => {
  databases.set('format1.db', new Database(readFileSync(pathOf('app.db'))));
  await (
    await openDiary('format1')
  ).read(async (sql) => {
    const inConflict = { note: 'From this phone', updatedAt: expect.any(String) };
    const events = records.events.map((event) => (event.type === 'meal' ? { ...event, ...inConflict } : event));
    expect(await readEverything(sql)).toMatchObject({ ...records, events });
    expect(await eventsOnDays(sql, { childId, from: '2026-05-03', to: '2026-05-04' })).toHaveLength(7);
    expect(JSON.stringify(await listConflicts(sql))).toMatch(/From this phone.*From the other phone/);

    const { values } = await findDraft(sql, { childId, slot: 'meal' });
    expect(checkEntry(values, { id: randomUUID(), now: Date.now() }).event).toMatchObject({ foods: ['Pear'] });
  });
});

test('a server database of format 1 gives a new phone the diary, and keeps its content', async () => {
  const server = await startStandIn({}, copyOfServerDatabase());
  try {
    const phone = await newDevice(server, (await server.signIn('parent@example.com')).token);
    await phone.sync();
    expect(await phone.diary.read(readEverything)).toMatchObject(records);
    expect([...(await phone.photo(photoId))]).toEqual(photo);
    expect(await (await server.request('/api/recipes')).text()).toContain('Sample: pear purée');
  } finally {
    await server.close();
  }
});

test('a server database from a newer release is refused', async () => {
  const file = copyOfServerDatabase();
  new Database(file).exec("INSERT INTO kysely_migration VALUES ('999', '2099-01-01T00:00:00.000Z')").close();
  await expect(openSqlite(file)).rejects.toThrow(/999/);
});
