import JSZip from 'jszip';
import { randomUUID } from 'node:crypto';

import { aJpeg, newDevice, syncInTurn } from '../../../test/devices';
import { aCard, aChild, anEvent } from '../../../test/records';
import { startStandIn } from '../../../test/standIns/server';
import { openDiary } from '../../db/connection';
import { listHeldChildren } from '../../db/syncConflicts';
import { copyDiary } from '../account/diaries';
import { switchDiary } from '../currentDiary';
import { backUp, restore } from './transfer';

let server, token, a, b;
const child = aChild({ allergens: ['Milk'] });
const card = aCard(child);
const meal = anEvent(child, 'meal');

beforeAll(async () => {
  server = await startStandIn();
  await switchDiary(randomUUID());
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ token } = await server.signIn());
  [a, b] = [await newDevice(server, token), await newDevice(server, token)];
  await a.saveMany('children', [child]);
  await a.saveMany('cards', [card]);
  await a.saveMany('events', [meal]);
  await a.sync();
});

const zipOf = async ({ diary }) => (await backUp(diary)).bytes;
const jsonIn = async (zip) => (await JSZip.loadAsync(zip)).file('diary.json').async('uint8array');
const restoreOn = ({ diary }, bytes) => restore(diary, bytes, () => Promise.reject(new Error('asked')));
const sidesOn = async (device, pick) =>
  (await device.conflicts()).map((sides) => sides.map(({ record }) => pick(record)).sort());

describe('photos that a restore brings', () => {
  let photoId, zip;
  beforeEach(async () => {
    const source = await newDevice(server, (await server.signIn()).token);
    photoId = await source.addPhoto(aJpeg(5));
    await source.saveMany('children', [child]);
    await source.saveMany('events', [anEvent(child, 'diaper', { photoIds: [photoId] })]);
    zip = await zipOf(source);
    await restoreOn(a, await jsonIn(zip));
    await a.sync();
  });

  test('are uploaded, though a bare diary.json synced their entries first', async () => {
    expect(await restoreOn(a, zip)).toMatchObject({ added: 0, missingPhotos: 0 });
    await syncInTurn(a, b);
    expect([...(await b.photo(photoId))]).toEqual([...aJpeg(5)]);
  });

  test('are uploaded by a phone that took the server to have them', async () => {
    Object.assign(server.switches, { failWith: 503, only: /photos/ });
    await expect(b.sync()).rejects.toMatchObject({ status: 503 });
    server.switches.failWith = null;
    await restoreOn(b, zip);
    await syncInTurn(b, a);
    expect([...(await a.photo(photoId))]).toEqual([...aJpeg(5)]);
  });
});

describe.each([
  ['before its first sync', restoreOn],
  [
    'offline, and brought along',
    async (phone, zip) => {
      const diary = await openDiary(randomUUID());
      await restoreOn({ diary }, zip);
      await copyDiary(diary.name, phone.diary);
    },
  ],
])('a zip restored on a new phone %s', (_name, arrive) => {
  test("gives way to the account's later copies and deletions", async () => {
    const twin = aChild({ name: 'Twin' });
    await a.saveMany('children', [twin]);
    await a.saveMany('events', [anEvent(twin, 'mood')]);
    const older = await zipOf(a);
    await a.edit('cards', card, { allergens: ['Peanut', 'Egg'] });
    const old = await zipOf(a);
    await a.edit('cards', card, { allergens: ['Egg'] });
    await a.edit('events', meal, { deleted: true });
    await a.deleteChild(twin);
    await a.sync();
    const account = await a.everything();

    await arrive(b, older);
    await arrive(b, old);
    await syncInTurn(b, a);
    expect([await b.conflicts(), await b.diary.read(listHeldChildren)]).toEqual([[], []]);
    expect([await a.everything(), await b.everything()]).toEqual([account, account]);
  });

  test('is set beside the account’s copy where the zip is the later', async () => {
    await a.edit('events', meal, { note: 'never synced' });
    await arrive(b, await zipOf(a));
    await b.sync();
    expect(await sidesOn(b, ({ note }) => note)).toEqual([['', 'never synced']]);
  });

  test('neither loses nor forces what the user then edited or added', async () => {
    const twin = aChild({ name: 'Twin' });
    await a.saveMany('children', [twin]);
    await arrive(b, await zipOf(a));
    await b.edit('events', meal, { note: 'new phone' });
    await b.saveMany('events', [anEvent(twin, 'mood')]);
    await a.edit('events', meal, { note: 'account' });
    await a.deleteChild(twin);
    await syncInTurn(a, b);
    expect(await sidesOn(b, ({ note }) => note)).toEqual([['account', 'new phone']]);
    expect(await b.diary.read(listHeldChildren)).toMatchObject([{ unsynced: 1 }]);
  });
});

test('of two zips that two phones restored, the later copy stands', async () => {
  const older = await zipOf(a);
  await a.edit('events', meal, { note: 'later' });
  const fresh = (await server.signIn()).token;
  const [one, other] = [await newDevice(server, fresh), await newDevice(server, fresh)];
  await restoreOn(one, older);
  await restoreOn(other, await zipOf(a));
  await syncInTurn(one, other, one);
  expect([await other.conflicts(), (await one.find('events', meal.id)).note]).toEqual([[], 'later']);
});

describe('an export made in conflict', () => {
  const gist = (record) => (record.deleted ? 'deleted' : (record.allergens ?? record.foods).join());
  const SIDES = [
    ['Egg', 'Soy'],
    ['Fish', 'Sesame'],
    ['Pear', 'deleted'],
  ];
  let photoId, zip;

  beforeEach(async () => {
    await b.sync();
    photoId = await b.addPhoto(aJpeg(9));
    await b.edit('children', child, { allergens: ['Egg'] });
    await b.edit('cards', card, { allergens: ['Sesame'], medication: 'one', photoId });
    await b.edit('events', meal, { foods: ['Pear'] });
    const ahead = await newDevice(server, token, { skewMs: 1000 });
    await ahead.sync();
    await ahead.edit('children', child, { allergens: ['Soy'] });
    await ahead.edit('cards', card, { allergens: ['Fish'], medication: 'two' });
    await ahead.edit('events', meal, { deleted: true });
    await syncInTurn(ahead, b);
    zip = await zipOf(b);
  });

  test('lists the allergens on show, and restores both sides with their photos, once', async () => {
    const file = JSON.parse(Buffer.from(await jsonIn(zip)));
    expect([file.children, file.cards].map(([{ allergens }]) => allergens.sort())).toEqual(SIDES.slice(0, 2));

    const phone = await newDevice(server, token);
    expect(await restoreOn(phone, zip)).toMatchObject({ added: 3, conflicts: 3, missingPhotos: 0 });
    expect(await restoreOn(phone, zip)).toMatchObject({ added: 0, kept: 3, conflicts: 0 });
    expect(await sidesOn(phone, gist)).toEqual(SIDES);
    expect([...(await phone.photo(photoId))]).toEqual([...aJpeg(9)]);
    await phone.sync();
    expect(await sidesOn(phone, gist)).toEqual(SIDES);
  });

  test('brings the missing side to a phone that has only the other, though that was edited since', async () => {
    await a.sync();
    await a.edit('children', child, { allergens: ['Soy', 'Wheat'] });
    await a.sync();
    await restore(a.diary, zip, async () => false);
    await a.sync();
    expect(await sidesOn(a, gist)).toEqual([['Egg', 'Soy,Wheat'], SIDES[1]]);
  });

  test('does not reopen what was settled since', async () => {
    for (const conflict of await b.conflicts()) await b.keep(conflict, conflict[1]);
    await b.sync();
    const phone = await newDevice(server, token);
    for (const device of [b, phone]) {
      await restoreOn(device, zip);
      await device.sync();
      expect(await device.conflicts()).toEqual([]);
    }
    expect(await phone.everything()).toEqual(await b.everything());
  });
});

test('a child that was deleted elsewhere is exported with its unsynced entries, and restores', async () => {
  await b.sync();
  await b.saveMany('events', [anEvent(child, 'mood')]);
  await a.deleteChild(child);
  await syncInTurn(a, b);
  const phone = await newDevice(server, (await server.signIn()).token);
  expect(await restoreOn(phone, await zipOf(b))).toMatchObject({ added: 4, conflicts: 0 });
  await phone.sync();
  expect(await phone.list('events')).toHaveLength(2);
});
