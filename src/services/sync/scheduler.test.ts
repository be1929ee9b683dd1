import { MINUTE } from '../../../domain/time/calendar';
import { ApiError } from '../api/client';
import { createScheduler } from './scheduler';

let work, scheduler;
beforeEach(() => {
  jest.useFakeTimers();
  work = {
    hasChanges: jest.fn(async () => true),
    records: jest.fn(async () => {}),
    photos: jest.fn(async () => {}),
    started: jest.fn(),
    ended: jest.fn(),
  };
  scheduler = createScheduler(work);
});
afterEach(() => jest.useRealTimers());

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const takes = (ms) => () => new Promise((done) => setTimeout(done, ms));

test('a burst of changes makes one sync, and a write that left nothing to push makes none', async () => {
  for (let n = 0; n < 5; n++) scheduler.changed();
  await pass(1000);
  work.hasChanges.mockResolvedValue(false);
  scheduler.changed();
  await pass(1000);
  expect(work.records).toHaveBeenCalledTimes(1);
});

test('requests during a sync share one more, which starts after it', async () => {
  work.records.mockImplementation(takes(1000));
  const answers = [];
  for (let n = 0; n < 3; n++) void scheduler.request().then((synced) => answers.push(synced));
  await pass(999);
  expect(work.records).toHaveBeenCalledTimes(1);
  await pass(2);
  expect(answers).toEqual([true]);
  await pass(5000);
  expect([answers, work.records.mock.calls.length]).toEqual([[true, true, true], 2]);
});

test('photos give way to a request', async () => {
  work.photos.mockImplementation(takes(1000));
  await scheduler.request();
  await pass(1);
  const [giveWay] = work.photos.mock.calls[0];
  expect(giveWay()).toBe(false);
  void scheduler.request();
  expect(giveWay()).toBe(true);
});

test('records do not wait for a photo on its way, and its failure is still heard', async () => {
  const error = new ApiError(0, 'timeout');
  work.photos.mockImplementationOnce(() => takes(MINUTE)().then(() => Promise.reject(error)));
  await scheduler.request();
  await pass(1000);
  for (let n = 0; n < 2; n++) expect(await scheduler.request()).toBe(true);
  await pass(MINUTE - 1001);
  expect([work.photos.mock.calls.length, work.ended.mock.calls]).toEqual([1, []]);
  await pass(2);
  expect([work.photos.mock.calls.length, work.ended.mock.calls]).toEqual([1, [[error]]]);
  await pass(2000);
  expect(work.ended).toHaveBeenLastCalledWith();
});

test('failures back off to five minutes, and changes do not hurry them', async () => {
  const times = [];
  work.records.mockImplementation(async () => {
    times.push(Date.now());
    scheduler.changed();
    throw new ApiError(503, 'down');
  });
  expect(await scheduler.request()).toBe(false);
  await pass(30 * MINUTE);
  expect(times.length).toBeGreaterThan(10);
  times.slice(1).forEach((time, n) => {
    const most = Math.min(5 * MINUTE, 2000 * 2 ** n);
    expect(time - times[n]).toBeLessThanOrEqual(most);
    expect(time - times[n]).toBeGreaterThanOrEqual(0.75 * most);
  });
});

test('a failed photo is retried too', async () => {
  work.photos.mockRejectedValueOnce(new ApiError(0, 'timeout'));
  expect(await scheduler.request()).toBe(true);
  await pass(MINUTE);
  expect(work.ended.mock.calls).toEqual([[new ApiError(0, 'timeout')], []]);
});

test('photos that keep failing hold up no record, and are tried no sooner for it', async () => {
  const error = new ApiError(0, 'timeout');
  work.photos.mockRejectedValue(error);
  await scheduler.request();
  await pass(100);
  scheduler.changed();
  await pass(100);
  scheduler.prompted();
  await pass(100);
  expect([work.records.mock.calls.length, work.photos.mock.calls.length]).toEqual([3, 1]);
  expect(work.ended).toHaveBeenLastCalledWith(error);
  await pass(2000);
  expect(work.photos).toHaveBeenCalledTimes(2);
});

test('a sync that the server prompted is shown only when it is long', async () => {
  work.records.mockImplementationOnce(takes(200)).mockImplementationOnce(takes(2000));
  scheduler.prompted();
  await pass(MINUTE);
  expect(work.started).not.toHaveBeenCalled();
  scheduler.prompted();
  await pass(1000);
  expect(work.started).toHaveBeenCalledTimes(1);
});

test.each([
  ['cuts a backoff short', new ApiError(0, 'unreachable'), 2],
  ['leaves a wait that the server asked for', new ApiError(429, 'tooOften', '', MINUTE), 1],
])('a reconnect %s', async (_, error, callsAtOnce) => {
  work.records.mockRejectedValueOnce(error);
  await scheduler.request();
  scheduler.wake();
  await pass(MINUTE - 1);
  expect(work.records).toHaveBeenCalledTimes(callsAtOnce);
  await pass(MINUTE);
  expect(work.records).toHaveBeenCalledTimes(2);
});

test('syncs that fail and so prompt another still back off', async () => {
  work.records.mockImplementation(async () => {
    setTimeout(scheduler.prompted, 10);
    throw new ApiError(0, 'unreachable');
  });
  await scheduler.request();
  await pass(1000);
  expect(work.records).toHaveBeenCalledTimes(2);
  await pass(30 * MINUTE);
  expect(work.records.mock.calls.length).toBeLessThan(30);
});

test('a prompt leaves a wait that the server asked for', async () => {
  work.records.mockRejectedValueOnce(new ApiError(429, 'tooOften', '', MINUTE));
  await scheduler.request();
  scheduler.prompted();
  await pass(MINUTE - 1);
  expect(work.records).toHaveBeenCalledTimes(1);
});

test('once stopped it answers its callers, and neither retries nor reports', async () => {
  work.records.mockImplementation(() => takes(1000)().then(() => Promise.reject(new Error('Closed'))));
  const answers = Promise.all([scheduler.request(), scheduler.request()]);
  scheduler.stop();
  await pass(10 * MINUTE);
  expect(await answers).toEqual([false, false]);
  expect([work.records.mock.calls.length, work.ended.mock.calls.length]).toEqual([1, 0]);
});
