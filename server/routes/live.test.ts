import { sql } from 'kysely';

import { newDevice } from '../../test/devices';
import { eventually } from '../../test/eventually';
import { aChild } from '../../test/records';
import { aReport } from '../../test/reports';
import { newPostgresDatabase, POSTGRES_URL } from '../../test/standIns/database';
import { startStandIn } from '../../test/standIns/server';
import { readCursor } from '../../src/services/sync/records';
import { amendRecord } from '../sync/records';
import { createWaitingRoom, WAITS_PER_ACCOUNT } from '../sync/waitingRoom';

// On PostgreSQL the phone waits on one server while the writer uses another. No hold here ends by itself.
const ENDLESS = { holdMs: 600_000 };

let database, writing, holding, account, writer, writerToken, token, child;
beforeAll(async () => {
  database = POSTGRES_URL && (await newPostgresDatabase());
  writing = await startStandIn({ DATABASE_URL: database?.url }, undefined, ENDLESS);
  holding = database ? await startStandIn({ DATABASE_URL: database.url }, undefined, ENDLESS) : writing;
});
afterAll(async () => {
  for (const server of new Set([writing, holding])) await server.close();
  await database?.drop();
});
beforeEach(async () => {
  ({ account, token: writerToken } = await writing.signIn());
  ({ token } = await writing.signIn(account.email));
  writer = await newDevice(writing, writerToken);
  child = await writer.save('children', aChild());
  await writer.sync();
});

async function wait(since, { server = holding, ...init } = {}) {
  const response = await server.request(`/api/sync/wait?since=${since}`, { token, ...init });
  const { pull, error } = await response.json();
  return error ? response.status : pull;
}
const waitingAre = (count) => eventually(() => expect(holding.services.waiting.count(account.id)).toBe(count));

/** Gives `{ answer }` once an up-to-date phone's request is being held. */
async function held(init) {
  const before = holding.services.waiting.count(account.id);
  const answer = wait(await readCursor(writer.diary), init);
  await waitingAre(before + 1);
  return { answer };
}
const rename = (name = 'Ada Rose') => writer.edit('children', child, { name }).then(writer.sync);
const remove = (path, by = writerToken) => writing.request(`/api${path}`, { method: 'DELETE', token: by });

test('a push ends the wait', async () => {
  const { answer } = await held();
  await rename();
  expect(await answer).toBe(true);
});

test("so does the server's own change to a record", async () => {
  const report = await writer.save('reports', aReport(child));
  await writer.sync();
  const { answer } = await held();
  await amendRecord(writing.services, account.id, 'reports', report.id, (latest) => ({ ...latest, status: 'sent' }));
  expect(await answer).toBe(true);
});

test('a cursor that is behind, missing or unknown is told to pull without waiting', async () => {
  const since = await readCursor(writer.diary);
  await rename();
  const lostInARestore = (await readCursor(writer.diary)).replace(/\w+$/, 'other');
  for (const cursor of [since, '', lostInARestore, 'nonsense']) expect(await wait(cursor)).toBe(true);
});

test('no commit is missed, however it falls against the start of the wait', async () => {
  for (let round = 0; round < 25; round++) {
    const since = await readCursor(writer.diary);
    const late = new Promise((start) => setTimeout(start, round)).then(() => wait(since));
    expect((await Promise.all([late, rename(`Ada ${round}`)]))[0]).toBe(true);
  }
});

test('a notice that comes during the read is not lost', async () => {
  const room = createWaitingRoom(ENDLESS.holdMs);
  const hasNews = jest.fn(async () => true).mockImplementationOnce(async () => void room.hear('account'));
  const { signal } = new AbortController();
  expect(await room.wait({ accountId: 'account', deviceId: 'device', signal, hasNews })).toBe(true);
});

test("a wait outlasts another account's commit and one that is rolled back, and ends with no news", async () => {
  const server = await startStandIn({}, undefined, { holdMs: 500 });
  try {
    const [mine, theirs] = [await server.signIn(), await server.signIn()];
    const stranger = await newDevice(server, theirs.token);
    const answer = wait('', { server, token: mine.token });
    await stranger.save('children', aChild()).then(stranger.sync);
    const body = new FormData();
    for (const name of ['id', 'ownerId']) body.set(name, child.id);
    body.set('file', new Blob([Uint8Array.of(0xff, 0xd8, 0xff)]));
    expect((await server.request('/api/photos', { method: 'POST', token: mine.token, body })).status).toBe(404);
    expect(await answer).toBe(false);
  } finally {
    await server.close();
  }
});

test('a device that is removed, or signs out, is refused in mid-wait', async () => {
  const { thisDevice } = await (await writing.request('/api/account/devices', { token })).json();
  const [removed, other] = [await held(), await held({ token: writerToken })];
  await remove(`/account/devices/${thisDevice}`);
  expect(await removed.answer).toBe(401);
  await waitingAre(1);
  await remove('/auth/session');
  expect(await other.answer).toBe(401);
});

test('so are the other devices of an account that is deleted', async () => {
  const hangUp = new AbortController();
  const [other, own] = [await held(), await held({ token: writerToken, signal: hangUp.signal })];
  await remove('/account');
  expect(await other.answer).toBe(401);
  await waitingAre(1);
  hangUp.abort();
  await expect(own.answer).rejects.toMatchObject({ name: 'AbortError' });
});

test("an account's waits are bounded, and one that hangs up gives its place back", async () => {
  const hangUp = new AbortController();
  for (let n = 0; n < WAITS_PER_ACCOUNT; n++) (await held({ signal: hangUp.signal })).answer.catch(() => {});
  expect(await wait('')).toBe(429);
  hangUp.abort();
  await waitingAre(0);
  expect(await wait('')).toBe(true);
});

(POSTGRES_URL ? test : test.skip)(
  'a commit while the listening connection is lost is heard, and so is the next',
  async () => {
    const { answer } = await held();
    const { rows } = await sql`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'diary-notices'`.execute(writing.db);
    expect(rows).toHaveLength(2);
    await rename();
    expect(await answer).toBe(true);

    const next = await held();
    await rename('Ada Mae');
    expect(await next.answer).toBe(true);
  },
);
