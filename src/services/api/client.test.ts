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

test('the time limit covers a body that never ends', async () => {
  const fetch = () => new Response(new ReadableStream());
  await expect(count({ fetch, timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test("a proxy's page is an error, with the wait that it asks for", async () => {
  const page = (init) => ({ fetch: () => new Response('<html>', init) });
  const busy = count(page({ status: 429, headers: { 'Retry-After': '30' } }));
  await expect(busy).rejects.toMatchObject({ status: 429, retriable: true, retryAfterMs: 30_000 });
  await expect(count(page({ status: 200 }))).rejects.toMatchObject({ code: 'unreachable' });
});
