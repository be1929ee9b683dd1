import { SENDING_LIMIT_MS } from '../../../domain/records/report';
import { mailStateOf } from '../../../domain/reportMail';
import { aJpeg, newDevice } from '../../../test/devices';
import { aChild } from '../../../test/records';
import { aReport, PDF } from '../../../test/reports';
import { startStandIn } from '../../../test/standIns/server';
import { findReport } from '../../db/reports';
import { mailReport } from '../reports/mailReport';

let server, phone, child;
beforeEach(async () => {
  server = await startStandIn();
  phone = await newDevice(server, (await server.signIn()).token);
  child = await phone.save('children', aChild());
});
afterEach(() => {
  jest.useRealTimers();
  return server.close();
});

/** Only the clock and timers are false. The calls are real, and the answer to `path` takes `ms`. */
function slowDown(path, ms, meanwhile = async () => {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  phone.onAnswer = async (url) => url.endsWith(path) && jest.advanceTimersByTimeAsync(ms).then(meanwhile);
}

test('a 480 KB photo arrives at 128 kbit/s, where a tiny one that takes as long has timed out', async () => {
  const large = new Uint8Array(480_000);
  large.set(aJpeg());
  const photoId = await phone.addPhoto(large);
  await phone.edit('children', child, { photoId });
  slowDown('/photos', 30_000);
  await phone.sync();
  expect(await phone.row('photos', photoId)).toMatchObject({ upload_state: 'uploaded' });

  await phone.edit('children', child, { photoId: await phone.addPhoto() });
  await expect(phone.sync()).rejects.toMatchObject({ code: 'timeout' });
});

test('a 2.5 MB report arrives at 128 kbit/s, and is shown as being sent all the while', async () => {
  const report = await phone.save('reports', aReport(child));
  async function state() {
    const found = await phone.diary.read((sql) => findReport(sql, report.id));
    return mailStateOf(found.report, found.attempt, Date.now());
  }
  let meanwhile;
  slowDown('/email', 1.75 * SENDING_LIMIT_MS, async () => (meanwhile = await state()));
  const pdf = Buffer.concat([PDF, Buffer.alloc(2_500_000), PDF]);
  await mailReport(phone, report.id, { letter: { to: 'clinic@example.com', message: '' }, pdf }, async () => {
    if (!meanwhile) await phone.sync();
  });
  expect(meanwhile.status).toBe('sending');
  // The server's own answer: this one has no mail service.
  expect(await state()).toMatchObject({ failure: 'mailNotSetUp', unsent: false });
});
