import { randomUUID } from 'node:crypto';

import { MINUTE } from '../../../domain/time/calendar';
import { openDiary } from '../../db/connection';
import { createApi } from '../api/client';
import { listen } from './listen';

let stop, prompt;
beforeEach(() => {
  jest.useFakeTimers();
  stop = new AbortController();
  prompt = jest.fn();
});
afterEach(() => {
  stop.abort();
  jest.useRealTimers();
});

/** Listens for half an hour to a server that always answers so. Gives the pauses between calls, in seconds. */
async function pausesAgainst(answer, heldMs = 0) {
  const times = [];
  async function fetch() {
    times.push(Date.now());
    await new Promise((done) => setTimeout(done, heldMs));
    return answer();
  }
  const device = { diary: await openDiary(randomUUID()), api: createApi({ baseUrl: '', fetch }) };
  const listening = listen(device, { atRest: async () => {}, prompt }, stop.signal);
  await jest.advanceTimersByTimeAsync(30 * MINUTE);
  stop.abort();
  await jest.advanceTimersByTimeAsync(heldMs);
  await listening;
  return times.slice(1).map((time, n) => (time - times[n] - heldMs) / 1000);
}

const says = (status, body, headers) => () => ({
  status,
  ok: status === 200,
  headers: new Headers(headers),
  json: async () => body,
});

test.each([
  ['cannot be reached', () => Promise.reject(new TypeError('Failed')), 30],
  ['is stopping', says(503), 30],
  ['does not hold the request', says(200, { pull: false }), 30],
  ['has no such route', says(404), 300],
])('a server that %s is asked less and less often', async (_, answer, longest) => {
  const pauses = await pausesAgainst(answer);
  expect(pauses.length).toBeGreaterThan(8);
  pauses.forEach((pause, n) => {
    const most = Math.min(longest, 2 * 2 ** n);
    expect(pause).toBeGreaterThanOrEqual(0.74 * most);
    expect(pause).toBeLessThanOrEqual(most + 0.01);
  });
  expect(prompt).not.toHaveBeenCalled();
});

test('a wait that the server asks for is kept', async () => {
  expect(Math.min(...(await pausesAgainst(says(429, null, { 'Retry-After': '25' }))))).toBeGreaterThanOrEqual(25);
});

test.each([
  ['ends with no news', says(200, { pull: false }), 25_000],
  ['a proxy cuts short', says(504), 10_000],
])('a hold that %s is renewed with no pause', async (_, answer, heldMs) => {
  expect(new Set(await pausesAgainst(answer, heldMs))).toEqual(new Set([0]));
});

test('news that sync fails to fetch is prompted once, and not asked for again', async () => {
  expect(await pausesAgainst(says(200, { pull: true }))).toEqual([]);
  expect(prompt).toHaveBeenCalledTimes(1);
});
