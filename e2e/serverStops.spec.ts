import { expect, test } from '@playwright/test';

import { aChild, anEvent } from '../test/records';
import { newPostgresDatabase, POSTGRES_URL } from '../test/standIns/database';
import { startServer } from './support/server';
import { signInByApi } from './support/signIn';
import { syncClient } from './support/syncClient';

const PAGE = 100;

/** Stops the server with `signal` while four devices push, starts it again, and pulls. */
async function stopInMidPush(signal, env) {
  const server = await startServer(env);
  const { token } = await signInByApi(server, server);
  const child = aChild();
  const acknowledged = [];
  let stopped;
  const pushUntilCutOff = async (device) => {
    for (;;) {
      const events = Array.from({ length: PAGE }, () => anEvent(child, 'mood'));
      acknowledged.push(...(await device.push(server, 'events', events)).stored);
      if (acknowledged.length >= 10 * PAGE) stopped ??= server.stop(signal);
    }
  };
  await Promise.allSettled([0, 1, 2, 3].map(() => pushUntilCutOff(syncClient(token))));
  await (stopped ?? server.stop());

  const restarted = await startServer(env);
  const copies = await syncClient(token).pullAll(restarted).finally(restarted.stop);
  const kept = new Set(copies.map(({ id }) => id));
  expect(acknowledged.length).toBeGreaterThanOrEqual(10 * PAGE);
  expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
  expect(kept.size % PAGE, 'a push is kept whole or not at all').toBe(0);
  return server;
}

test('killing the server in mid-push loses no acknowledged record, on SQLite', async () => {
  await stopInMidPush('SIGKILL', { DATA_DIR: test.info().outputPath('data') });
});

test('killing the server in mid-push loses no acknowledged record, on PostgreSQL', async () => {
  test.skip(!POSTGRES_URL, 'Needs TEST_DATABASE_URL');
  const database = await newPostgresDatabase();
  await stopInMidPush('SIGKILL', { DATABASE_URL: database.url }).finally(database.drop);
});

test('SIGTERM in mid-push stops it cleanly', async () => {
  const server = await stopInMidPush('SIGTERM', { DATA_DIR: test.info().outputPath('data') });
  expect(server.output()).toContain('"msg":"stopped"');
  expect(server.output()).not.toContain('"level":50');
});
