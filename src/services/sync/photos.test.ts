import { PURGE_AFTER_MS } from '../../../domain/sync/copies';
import { HOUR } from '../../../domain/time/calendar';
import { purge } from '../../../server/sync/erase';
import { aJpeg, backUpAccount, newDevice, syncInTurn } from '../../../test/devices';
import { aCard, aChild, anEvent } from '../../../test/records';
import { startStandIn } from '../../../test/standIns/server';

let server, account, token, one, two, child, photoId, event;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
  Object.assign(server.switches, { failWith: null, only: /photos/ });
  ({ account, token } = await server.signIn());
  [one, two] = [await newDevice(server, token), await newDevice(server, token)];
  child = await one.save('children', aChild());
  photoId = await one.addPhoto(aJpeg(1));
  event = await one.save('events', anEvent(child, 'diaper', { photoIds: [photoId] }));
});

const stateOf = async (id) => (await one.row('photos', id)).upload_state;
const isOnServer = async (id) => (await server.request(`/api/photos/${id}`, { token })).ok;
const aMonthPasses = () => purge({ ...server.services, now: () => Date.now() + PURGE_AFTER_MS + HOUR });

test("a photo goes from pending to uploaded, and the other device keeps it and a card's", async () => {
  const portrait = await one.addPhoto(aJpeg(2));
  await one.save('cards', aCard(child, { photoId: portrait }));
  expect(await stateOf(photoId)).toBe('pending');
  await syncInTurn(one, two);
  expect(await one.row('photos', photoId)).toMatchObject({
    upload_state: 'uploaded',
    remote_url: `${server.services.config.publicUrl}/api/photos/${photoId}`,
  });
  expect([await two.photo(photoId), await two.photo(portrait)]).toEqual([aJpeg(1), aJpeg(2)]);
});

test('a failed upload does not hold up its entry, and arrives after a retry', async () => {
  server.switches.failWith = 503;
  await expect(one.sync()).rejects.toMatchObject({ retriable: true });
  expect(await stateOf(photoId)).toBe('failed');
  server.switches.failWith = null;
  await two.sync();
  expect([await two.list('events'), await two.photo(photoId)]).toEqual([[event], null]);

  const calls = [];
  two.onAnswer = async (url) => calls.push(url);
  await two.sync();
  expect(calls.filter((url) => url.includes('photos'))).toEqual([]);

  await syncInTurn(one, two);
  expect([await stateOf(photoId), await two.photo(photoId)]).toEqual(['uploaded', aJpeg(1)]);
});

test('a file that the server refuses holds up no other', async () => {
  const broken = await one.addPhoto(Uint8Array.of(1, 2, 3));
  await one.save('cards', aCard(child, { photoId: broken }));
  await one.sync();
  expect([await stateOf(broken), await stateOf(photoId)]).toEqual(['failed', 'uploaded']);
});

test('a record that was restored without its photo fetches it', async () => {
  await one.sync();
  await two.saveMany('events', [event]);
  await two.sync();
  expect([(await two.row('photos', photoId)).upload_state, await two.photo(photoId)]).toEqual(['uploaded', aJpeg(1)]);
});

test('a photo that a restore of the server lost is uploaded again', async () => {
  server.switches.failWith = 503;
  await expect(one.sync()).rejects.toThrow();
  server.switches.failWith = null;
  const restore = await backUpAccount(server, account);
  await one.sync();
  await restore();
  await syncInTurn(one, two);
  expect(await two.photo(photoId)).toEqual(aJpeg(1));
});

test.each([
  ['deleted', { deleted: true }],
  ['without it', { photoIds: [] }],
])('the server erases a photo once its entry has been %s for 30 days', async (_, change) => {
  await one.sync();
  await one.edit('events', event, change);
  await one.sync();
  expect(await isOnServer(photoId)).toBe(true);
  await aMonthPasses();
  expect(await isOnServer(photoId)).toBe(false);
});

test('undoing a deletion keeps the photo, and a purge on the device removes its file', async () => {
  await one.sync();
  const { undo } = await one.saveEdit('events', event, { ...event, deleted: true });
  await one.sync().then(undo).then(one.sync);
  await aMonthPasses();
  expect(await isOnServer(photoId)).toBe(true);

  await one.edit('events', event, { deleted: true }).then(one.sync);
  await one.purge(PURGE_AFTER_MS + HOUR);
  expect([await one.photo(photoId), await one.row('photos', photoId)]).toEqual([null, undefined]);
});

test("a deleted child's photos leave the server at once", async () => {
  await one.sync();
  await one.deleteChild(child);
  await one.sync();
  expect(await isOnServer(photoId)).toBe(false);
});
