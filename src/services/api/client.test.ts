import { z } from 'zod';

import { passkeyCount } from '../../../domain/api/passkeys';
import { grantSession } from '../../../server/auth/sessions';
import { startStandIn } from '../../../test/standIns/server';
import { createApi } from './client';

let server, token;
beforeEach(async () => {
  server = await startStandIn();
  ({ token } = await grantSession(server.services, 'parent@example.com'));
});
afterEach(() => server.close());

const count = (options, answer = passkeyCount) =>
  createApi({ baseUrl: server.url, token, ...options }).get('/account/passkeys', answer);

test('a call carries the token and gives the checked answer', async () => {
  expect(await count()).toEqual({ passkeys: 0 });
  await expect(count({}, z.string())).rejects.toMatchObject({ code: 'unreadable' });
});

test('only a 401 reports that the token was refused', async () => {
  const onUnauthorized = jest.fn();
  await expect(count({ token: 'old', onUnauthorized })).rejects.toMatchObject({ status: 401, retriable: false });
  server.switches.failWith = 503;
  await expect(count({ onUnauthorized })).rejects.toMatchObject({ status: 503, retriable: true });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a slow or lost answer can be retried', async () => {
  server.switches.loseAnswers = true;
  await expect(count()).rejects.toMatchObject({ status: 0, code: 'unreachable', retriable: true });
  server.switches.delayMs = 60_000;
  await expect(count({ timeoutMs: 50 })).rejects.toMatchObject({ status: 0, code: 'timeout', retriable: true });
});

describe('on a slow link', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** The whole seconds that pass before the call gives up. */
  async function patience(makeCall, fetch = () => new Promise(() => {})) {
    const started = Date.now();
    const ending = makeCall(createApi({ baseUrl: server.url, fetch })).catch(({ code }) => [
      code,
      Date.now() - started,
    ]);
    await jest.runAllTimersAsync();
    const [code, ms] = await ending;
    expect(code).toBe('timeout');
    return ms / 1000;
  }
  const neverEnds = (headers) => () => new Response(new ReadableStream(), { headers });

  test('a call that carries little is given 15 s, and so is an answer that does not begin', async () => {
    expect(await patience((api) => api.post('/auth/email', z.any(), { email: 'parent@example.com' }))).toBe(15);
    expect(await patience((api) => api.bytes('/photos/1'))).toBe(15);
    expect(await patience((api) => api.get('/tips', z.any()), neverEnds({ 'Content-Length': '900' }))).toBe(15);
  });

  test.each([
    ['a 2.5 MB report', { pdf: 'A'.repeat(3_400_000) }, 3_400_000],
    ['a full push in Japanese', { note: '卵'.repeat(600_000) }, 1_800_000],
  ])('%s is given the time that it takes at 64 kbit/s', async (_, body, bytes) => {
    expect(await patience((api) => api.post('/anything', z.any(), body))).toBe(15 + bytes / 8000);
  });

  test('so is a photo that is arriving, and a compressed page, which gives no length', async () => {
    expect(await patience((api) => api.bytes('/photos/1'), neverEnds({ 'Content-Length': '480000' }))).toBe(75);
    expect(await patience((api) => api.get('/sync/pull', z.any()), neverEnds())).toBe(52);
  });
});

test("a proxy's page is an error, with the wait that it asks for", async () => {
  const page = (init) => ({ fetch: () => new Response('<html>', init) });
  const busy = count(page({ status: 429, headers: { 'Retry-After': '30' } }));
  await expect(busy).rejects.toMatchObject({ status: 429, retriable: true, retryAfterMs: 30_000 });
  await expect(count(page({ status: 200 }))).rejects.toMatchObject({ code: 'unreachable' });
});
