import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';

import { passkeyCount } from '../../domain/api/passkeys';
import { grantSession } from '../../server/auth/sessions';
import { aCard, aChild, anEvent } from '../../test/records';
import { databases, sqliteHooks } from '../../test/standIns/expoSqlite';
import { startStandIn } from '../../test/standIns/server';
import { findDraft, putDraft } from '../db/drafts';
import { putRecords, selectRecords } from '../db/records';
import { currentDiary, OFFLINE_DIARY, switchDiary } from '../services/currentDiary';
import { currentSession } from '../services/currentSession';

let server;
const ask = jest.fn();
jest.doMock('expo-secure-store', () => require('../../test/standIns/secureStore'));
jest.doMock('./dialog', () => ({ ask }));
jest.doMock('./sync', () => ({}));
jest.doMock('../services/device/serverUrl', () => ({
  get serverUrl() {
    return server.url;
  },
}));

const { files } = require('../../test/standIns/expoFileSystem');
const { keychain } = require('../../test/standIns/secureStore');
const { photoFiles } = require('../services/device/photoFiles');
const { deleteAccount, DeviceFullError, resumeAccount, signOut, unsyncedCount } = require('./account');
const { sessionState } = require('./session');
const { signIn } = require('./signIn');

beforeEach(async () => {
  server = await startStandIn();
  await switchDiary('between-tests');
  for (const storage of [databases, files, keychain, AsyncStorage]) await storage.clear();
  ask.mockReset();
  await resumeAccount();
});
afterEach(() => server.close());

const enter = async (name = 'a') => signIn(await grantSession(server.services, `${name}@example.com`));
const put = (kind, records) => currentDiary().write((sql) => putRecords(sql, kind, records));
const markSynced = () =>
  currentDiary().write((sql) => sql.change('children', "UPDATE children SET sync_state = 'synced'"));
const list = (kind) => currentDiary().read((sql) => selectRecords(sql, kind));
const callServer = () => currentSession().api.get('/account/passkeys', passkeyCount);
const choose = (label) => ask.mockImplementation(({ choices }) => choices.find((each) => each.label === label).value);

describe('an offline diary', () => {
  const child = aChild();
  const [photoId, draftPhotoId] = [randomUUID(), randomUUID()];
  const draftKey = { childId: child.id, slot: 'meal' };

  beforeEach(async () => {
    await put('children', [child]);
    await put('cards', [aCard(child)]);
    await put('events', [anEvent(child, 'diaper', { photoIds: [photoId] }), anEvent(child, 'mood', { deleted: true })]);
    await currentDiary().write((sql) => putDraft(sql, draftKey, { note: 'half' }, [draftPhotoId], 1));
    for (const id of [photoId, draftPhotoId]) await photoFiles.write(OFFLINE_DIARY, id, Uint8Array.of(7));
  });

  test('moves into the account whole, waiting for sync', async () => {
    await put(
      'events',
      Array.from({ length: 4100 }, () => anEvent(child, 'bottle')),
    );
    choose('Bring it along');
    await enter();
    const { diary } = currentSession();
    expect(await list('events')).toHaveLength(4101);
    expect(await unsyncedCount()).toBe(4101 + ['child', 'card', 'photo'].length);
    expect((await diary.read((sql) => findDraft(sql, draftKey))).values).toEqual({ note: 'half' });
    expect((await photoFiles.list(diary.name)).sort()).toEqual([photoId, draftPhotoId].sort());

    await signOut();
    expect(await list('children')).toEqual([]);
    expect(await photoFiles.list(OFFLINE_DIARY)).toEqual([]);
  });

  test('stays out of the account unless the user agrees, and is there after signing out', async () => {
    ask.mockResolvedValue(null);
    await enter();
    expect(await list('children')).toEqual([]);
    await signOut();
    expect(await list('children')).toEqual([child]);
  });

  test('is left whole by a move that fails, and the next move doubles nothing', async () => {
    choose('Bring it along');
    sqliteHooks.before = async (statement) => {
      if (statement.includes('INSERT INTO cards')) throw new Error('database or disk is full');
    };
    await expect(enter()).rejects.toThrow('full');
    sqliteHooks.before = async () => {};
    expect([sessionState().status, currentDiary().name]).toEqual(['signedOut', OFFLINE_DIARY]);
    expect(await list('cards')).toHaveLength(1);

    await enter();
    expect([(await list('events')).length, (await list('cards')).length]).toEqual([1, 1]);
  });

  test("does not bring back a child that the account's diary has deleted", async () => {
    ask.mockResolvedValue(null);
    await enter();
    await put('children', [{ ...child, deleted: true }]);
    await signOut();
    choose('Bring it along');
    await enter();
    expect([await list('children'), await list('events')]).toEqual([[], []]);
  });
});

test('the next launch opens the same diary, signed in, with no network', async () => {
  await enter();
  const { name } = currentDiary();
  await switchDiary('closed');
  server.switches.failWith = 503;
  await resumeAccount();
  expect([sessionState().status, currentSession().diary.name]).toEqual(['signedIn', name]);
});

test('a 401 ends the session and keeps the diary, over a relaunch and the next sign-in', async () => {
  const child = aChild();
  await enter();
  await put('children', [child]);
  await server.db.deleteFrom('sessions').execute();
  await expect(callServer()).rejects.toMatchObject({ status: 401 });
  expect(sessionState()).toMatchObject({ status: 'expired', justRefused: true });
  expect([currentSession(), keychain.size]).toEqual([null, 0]);

  await resumeAccount();
  expect(sessionState().status).toBe('expired');
  await put('events', [anEvent(child, 'mood')]);
  await enter();
  expect(await unsyncedCount()).toBe(2);
  expect(ask).not.toHaveBeenCalled();
});

test("a late 401 for one account's token leaves the next account signed in", async () => {
  await enter('a');
  const { api } = currentSession();
  await signOut();
  await enter('b');
  await expect(api.get('/account/passkeys', passkeyCount)).rejects.toMatchObject({ status: 401 });
  expect(sessionState().status).toBe('signedIn');
});

test('unsynced records wait for their own account, unseen by another', async () => {
  const child = aChild();
  await enter('a');
  await put('children', [child]);
  await signOut();
  expect(await list('children')).toEqual([]);
  await enter('b');
  expect([await list('children'), await unsyncedCount()]).toEqual([[], 0]);
  expect(ask).not.toHaveBeenCalled();
  await signOut();
  await enter('a');
  expect(await list('children')).toEqual([child]);
});

test.each([
  ['leaves the device when the server confirms', null, false],
  ['stays when the server cannot confirm', 503, true],
])('at sign-out a synced diary %s', async (_, failWith, stays) => {
  await enter();
  await put('children', [aChild()]);
  await markSynced();
  const file = `${currentDiary().name}.db`;
  server.switches.failWith = failWith;
  await signOut();
  expect([databases.has(file), keychain.size, sessionState().status]).toEqual([stays, 0, 'signedOut']);
});

test('a fifth account is refused while four others have unsynced diaries here', async () => {
  for (const name of 'abcd') {
    await enter(name);
    await put('children', [aChild()]);
    await signOut();
  }
  await expect(enter('e')).rejects.toThrow(DeviceFullError);
  await enter('a');
  await signOut({ erase: true });
  await enter('e');
  expect(sessionState().account.email).toBe('e@example.com');
});

test('deleting the account erases the diary and its photos, but only once the server has', async () => {
  await enter();
  const { name } = currentDiary();
  await photoFiles.write(name, randomUUID(), Uint8Array.of(7));
  server.switches.failWith = 503;
  await expect(deleteAccount()).rejects.toMatchObject({ status: 503 });
  expect([sessionState().status, files.size]).toEqual(['signedIn', 1]);

  server.switches.failWith = null;
  await deleteAccount();
  expect([databases.has(`${name}.db`), files.size, keychain.size]).toEqual([false, 0, 0]);
  expect(await server.db.selectFrom('accounts').selectAll().execute()).toEqual([]);
});

test.each([
  ['Bring it along', 1],
  ['Erase it from this device', 0],
])('when the server has lost the account, "%s" settles the diary that is left', async (label, kept) => {
  await enter();
  await put('children', [aChild()]);
  await markSynced();
  const file = `${currentDiary().name}.db`;
  await server.db.deleteFrom('accounts').execute();
  await expect(callServer()).rejects.toMatchObject({ status: 401 });
  choose(label);
  await enter();
  expect([(await list('children')).length, await unsyncedCount(), databases.has(file)]).toEqual([kept, kept, false]);
});
