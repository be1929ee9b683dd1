import { newDevice } from '../../../test/devices';
import { eventually } from '../../../test/eventually';
import { aChild, anEvent } from '../../../test/records';
import { startStandIn } from '../../../test/standIns/server';

const { keepInSync } = require('./keepInSync');
const { readCursor, syncRecords } = require('./records');

let server, account, one, two, child, syncing, shown;
beforeEach(async () => {
  server = await startStandIn({}, undefined, { holdMs: 600_000 });
  let token;
  ({ account, token } = await server.signIn());
  [one, two] = [await newDevice(server, token), await newDevice(server, token)];
  child = await one.save('children', aChild());
  await one.sync();

  shown = [];
  syncing = keepInSync(two, (progress) => shown.push(progress));
  syncing.wake(true);
  await waitingAre(1);
});
afterEach(async () => {
  syncing.stop();
  await server.close();
});

const waitingAre = (count) => eventually(() => expect(server.services.waiting.count(account.id)).toBe(count));
const log = (phone, more) => phone.save('events', anEvent(child, 'mood', more));
const arrives = ({ id }, phone = two) => eventually(async () => expect(await phone.find('events', id)).toBeTruthy());

test("the other phone's entries arrive by themselves, and then their photos", async () => {
  for (let n = 0; n < 3; n++) {
    const photoId = await one.addPhoto();
    const event = await log(one, { photoIds: [photoId] });
    await one.sync();
    await arrives(event);
    await eventually(async () => expect(await two.photo(photoId)).not.toBeNull());
  }
});

/** Keeps the phone from hearing its next answer about a photo. Gives a way to let it through, once that has come. */
const holdPhotoAnswer = (phone) =>
  new Promise((held) => {
    phone.onAnswer = async (url) => {
      if (!url.includes('/photos')) return;
      phone.onAnswer = async () => {};
      await new Promise((release) => held(release));
    };
  });

test('entries come and go while a photo is on its way', async () => {
  const holding = holdPhotoAnswer(two);
  const photoId = await two.addPhoto();
  await log(two, { photoIds: [photoId] });
  const release = await holding;
  const [theirs, own] = [await log(one), await log(two)];
  await eventually(async () => expect(await one.sync().then(() => one.find('events', own.id))).toBeTruthy());
  await arrives(theirs);
  release();
  await eventually(() => expect(shown.at(-1)).toEqual({ running: false, failure: null }));
  expect(await two.row('photos', photoId)).toMatchObject({ upload_state: 'uploaded' });
});

test('a photo is fetched although the answer that it is missing comes after the news of its upload', async () => {
  const holding = holdPhotoAnswer(two);
  const photoId = await one.addPhoto();
  await log(one, { photoIds: [photoId] });
  await syncRecords(one);
  const release = await holding;
  await one.sync();
  await eventually(async () => expect(await readCursor(two.diary)).toBe(await readCursor(one.diary)));
  release();
  await eventually(async () => expect(await two.photo(photoId)).not.toBeNull());
});

test("a phone's own push prompts no second sync", async () => {
  shown.length = 0;
  const asked = new Promise((again) => (two.onAnswer = async (url) => url.includes('/wait') && again()));
  await log(two);
  await asked;
  await waitingAre(1);
  expect(shown).toEqual([{ running: true }, { running: false, failure: null }]);
});

test('in the background it holds no request, still pushes, and catches up on its return', async () => {
  syncing.rest();
  await waitingAre(0);
  const own = await log(two);
  await eventually(async () => expect(await one.sync().then(() => one.find('events', own.id))).toBeTruthy());
  syncing.wake(false);
  await syncing.request();
  expect(server.services.waiting.count(account.id)).toBe(0);

  const missed = await log(one);
  await one.sync();
  syncing.wake(true);
  await arrives(missed);
  await waitingAre(1);
  syncing.stop();
  await waitingAre(0);
});

test('a pull that fails is retried, and listening goes on after it', async () => {
  two.onAnswer = async (url) => url.includes('/pull') && Promise.reject(new Error('Lost'));
  const first = await log(one);
  await one.sync();
  await eventually(() => expect(shown.at(-1)).toEqual({ running: false, failure: 'unreachable' }));
  two.onAnswer = async () => {};
  await arrives(first);

  const second = await log(one);
  await one.sync();
  await arrives(second);
});
