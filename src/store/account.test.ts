import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';

import { passkeyCount } from '../../domain/api/passkeys';
import { RESTORED } from '../../domain/sync/copies';
import { grantSession } from '../../server/auth/sessions';
import { aCard, aChild, anEvent } from '../../test/records';
import { databases, sqliteHooks } from '../../test/standIns/expoSqlite';
import { startStandIn } from '../../test/standIns/server';
import { findDraft, putDraft } from '../db/drafts';
import { entrySlot } from '../db/entryDrafts';
import { newLineage, putRecords, selectRecords } from '../db/records';
import { attemptKey } from '../db/reports';
import { listConflicts } from '../db/syncConflicts';
import { putHoldings } from '../db/syncRows';
import { currentDiary, OFFLINE_DIARY, switchDiary } from '../services/currentDiary';
import { currentSession } from '../services/currentSession';

let server;
const ask = jest.fn();
jest.doMock('../services/toast', () => ({ toast() {} }));
jest.doMock('../services/account/calls', () => ({}));
jest.doMock('expo-secure-store', () => require('../../test/standIns/secureStore'));
jest.doMock('./dialog', () => ({ ask }));
jest.doMock('./sync', () => ({ syncNow }));
jest.doMock('../services/device/formFile', () => require('../services/device/formFile.web'));
jest.doMock('../services/device/serverUrl', () => ({
  get serverUrl() {
    return server.url;
  },
}));

const { files } = require('../../test/standIns/expoFileSystem');
const { keychain } = require('../../test/standIns/secureStore');
const { photoFiles } = require('../services/device/photoFiles');
const { revokeSpentTokens } = require('../services/account/spentTokens');
const { syncPhotos } = require('../services/sync/photos');
const { syncRecords } = require('../services/sync/records');
const { deleteAccount, DeviceFullError, onlyOnThisDevice, resumeAccount, signOut } = require('./account');
const { confirmSignOut } = require('./accountActions');
const { otherDiaryText } = require('./accountText');
const { bringAlong, eraseOther, listOtherDiaries } = require('./otherDiaries');
const { sessionState } = require('./session');
const { signIn } = require('./signIn');

async function syncNow() {
  const device = currentSession() && { ...currentSession(), now: Date.now };
  if (!device) return false;
  return syncRecords(device)
    .then(() => syncPhotos(device))
    .then(
      () => true,
      () => false,
    );
}

beforeEach(async () => {
  server = await startStandIn();
  await switchDiary('between-tests');
  for (const storage of [databases, files, keychain, AsyncStorage]) await storage.clear();
  ask.mockReset();
  await resumeAccount();
});
afterEach(async () => {
  server.switches.failWith = null;
  await revokeSpentTokens();
  await server.close();
});

const enter = async (name = 'a') => signIn(await grantSession(server.services, `${name}@example.com`));
const put = (kind, records) => currentDiary().write((sql) => putRecords(sql, kind, records));
const unsyncedCount = async () => (await onlyOnThisDevice()).changes;
const others = () => listOtherDiaries(sessionState().account);
const tokensOnServer = async () => (await server.db.selectFrom('sessions').selectAll().execute()).length;
const hasFile = ({ name }) => databases.has(`${name}.db`);

async function signOutUnsynced() {
  Object.assign(server.switches, { failWith: 503, only: /sync/ });
  await signOut();
  server.switches.failWith = null;
  await revokeSpentTokens();
}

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

    await signOutUnsynced();
    expect(await list('children')).toEqual([]);
    expect(await photoFiles.list(OFFLINE_DIARY)).toEqual([]);
  });

  test('stays out of the account unless the user agrees, and is there after signing out', async () => {
    choose('Leave it');
    await enter();
    expect(await list('children')).toEqual([]);
    await signOut();
    expect(await list('children')).toEqual([child]);
  });

  test('is asked about again after a tap beside the dialog', async () => {
    choose('Bring it along');
    ask.mockResolvedValueOnce(null).mockResolvedValueOnce(null);
    await enter();
    expect([ask.mock.calls.length, await list('children')]).toEqual([3, [child]]);
  });

  test('that was left is offered later, and can then be brought along', async () => {
    choose('Leave it');
    await enter();
    const [left] = await others();
    expect(otherDiaryText(left)).toMatch(/diary for Ada that belongs to no account/);
    await bringAlong(left.name);
    expect([await list('children'), await others()]).toEqual([[child], []]);
  });

  test('keeps every side of its conflicts, even behind a deletion', async () => {
    const [[card], [event]] = [await list('cards'), await list('events')];
    const side = (kind, record, lineage = newLineage()) => ({
      kind,
      id: record.id,
      childId: child.id,
      lineage,
      record,
    });
    const inConflict = (shown, other) => [{ shown, rivals: { others: [other], received: [] }, synced: false }];
    const later = { updatedAt: '2026-02-01T00:00:00.000Z' };
    await currentDiary().write(async (sql) => {
      const restored = side('cards', card, `${newLineage()} ${RESTORED}`);
      await putHoldings(sql, 'cards', inConflict(side('cards', { ...card, ...later, allergens: ['Egg'] }), restored));
      await putHoldings(
        sql,
        'events',
        inConflict(side('events', { ...event, ...later, deleted: true }), side('events', event)),
      );
    });
    choose('Bring it along');
    await enter();
    await syncNow();
    const conflicts = await currentDiary().read(listConflicts);
    expect(conflicts.map((sides) => sides.map(({ record }) => record.allergens ?? record.deleted))).toEqual([
      [['Egg'], ['Peanut']],
      [true, false],
    ]);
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
    choose('Leave it');
    await enter();
    await put('children', [{ ...child, deleted: true }]);
    await signOutUnsynced();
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
  await signOutUnsynced();
  expect(await list('children')).toEqual([]);
  await enter('b');
  expect([await list('children'), await unsyncedCount()]).toEqual([[], 0]);
  expect(ask).not.toHaveBeenCalled();
  await signOut();
  await enter('a');
  expect(await list('children')).toEqual([child]);
});

describe('at sign-out a synced diary', () => {
  const child = aChild();
  let diary;

  beforeEach(async () => {
    await enter();
    diary = currentDiary();
    await put('children', [child]);
    await syncNow();
  });

  test('leaves the device, though a report was e-mailed from it', async () => {
    const key = attemptKey({ childId: child.id, id: randomUUID() });
    await diary.write((sql) => putDraft(sql, key, { status: 'sent' }, [], 1));
    await signOut();
    expect([hasFile(diary), await others(), keychain.size, await tokensOnServer()]).toEqual([false, [], 0, 0]);
  });

  test('leaves the device, though it has drafts of a child, an entry and a card that were deleted', async () => {
    const deleted = { deleted: true };
    const [sibling, meal, card] = [aChild(deleted), anEvent(child, 'meal', deleted), aCard(child, deleted)];
    await put('children', [sibling]);
    await put('events', [meal]);
    await put('cards', [card]);
    for (const [{ id }, slot] of [
      [sibling, 'meal'],
      [child, meal.id],
      [child, entrySlot(meal.id, randomUUID())],
      [child, `card ${card.id}`],
    ]) {
      await diary.write((sql) => putDraft(sql, { childId: id, slot }, {}, [], 1));
    }
    await signOut();
    expect(hasFile(diary)).toBe(false);
  });

  test('stays for a draft, which is said before and after, with a way to erase it', async () => {
    await diary.write((sql) => putDraft(sql, { childId: child.id, slot: 'meal' }, {}, [], 1));
    choose('Sign out');
    await confirmSignOut();
    const [[{ message, choices }]] = ask.mock.calls;
    expect([message, choices[1].label]).toEqual([
      expect.stringMatching(/^1 unfinished form/),
      expect.stringMatching(/^Erase/),
    ]);

    const [stayed] = await others();
    expect(otherDiaryText(stayed)).toMatch(/a@example.com is still on this device.*1 unfinished form/);
    await eraseOther(stayed.name);
    expect([hasFile(diary), await others()]).toEqual([false, []]);
  });

  test('stays when the server cannot be reached, and the token is revoked once it can', async () => {
    server.switches.failWith = 503;
    await signOut();
    await revokeSpentTokens();
    expect([hasFile(diary), await tokensOnServer()]).toEqual([true, 1]);
    expect((await others()).map(otherDiaryText)).toEqual([expect.stringContaining('could not confirm')]);

    server.switches.failWith = null;
    await resumeAccount();
    expect(sessionState().status).toBe('signedOut');
    await enter('b');
    await revokeSpentTokens();
    expect([await tokensOnServer(), [...keychain.keys()]]).toEqual([1, ['session-token']]);
    await callServer();
  });

  test('is first sent again to a server that has lost it', async () => {
    for (const table of ['records', 'sync_commits', 'sync_heads']) await server.db.deleteFrom(table).execute();
    await signOut();
    await enter();
    await syncNow();
    expect(await list('children')).toEqual([child]);
  });

  test('counts a photo that sync had given up on, and that has since turned up', async () => {
    const photoId = randomUUID();
    await put('events', [anEvent(child, 'diaper', { photoIds: [photoId] })]);
    await syncNow();
    await photoFiles.write(diary.name, photoId, Uint8Array.of(0xff, 0xd8, 0xff));
    await signOutUnsynced();
    expect(await others()).toMatchObject([{ onlyHere: { changes: 1 } }]);
  });
});

test('a fifth account is refused while four others have unsynced diaries here', async () => {
  for (const name of 'abcd') {
    await enter(name);
    await put('children', [aChild()]);
    await signOutUnsynced();
  }
  await expect(enter('e')).rejects.toThrow(DeviceFullError);
  expect(await tokensOnServer()).toBe(0);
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
  await syncNow();
  const file = `${currentDiary().name}.db`;
  await server.db.deleteFrom('accounts').execute();
  await expect(callServer()).rejects.toMatchObject({ status: 401 });
  choose(label);
  await enter();
  expect([(await list('children')).length, await unsyncedCount(), databases.has(file)]).toEqual([kept, kept, false]);
});
