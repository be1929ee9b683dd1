import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { waysIn } from '../../domain/api/devices';
import { HOUR } from '../../domain/time/calendar';
import { createApi } from '../../src/services/api/client';
import { makeAuthenticator } from '../../test/standIns/authenticator';
import { startStandIn } from '../../test/standIns/server';
import { hashOf } from '../auth/secrets';

const SITE = 'https://diary.example.com';
const EMAIL = 'parent@example.com';

let server, mine, lost;
beforeEach(async () => {
  server = await startStandIn({ PUBLIC_URL: SITE });
  [mine, lost] = [await aPhone('Zoë’s iPhone'), await aPhone('Android (Pixel 8)')];
});
afterEach(() => server.close());

function phoneWith(token, deviceName) {
  const api = createApi({ baseUrl: server.url, token, deviceName });
  return { token, api, list: () => api.get('/account/devices', waysIn) };
}

async function aPhone(name, email = EMAIL) {
  const phone = phoneWith((await server.signIn(email)).token, name);
  return { ...phone, id: (await phone.list()).thisDevice };
}

const post = async (path, json, token) => (await server.request(`/api${path}`, { json, token })).json();

async function addPasskey({ token }) {
  const store = makeAuthenticator(SITE);
  const credential = await store.create(await post('/account/passkeys', {}, token));
  await post('/account/passkeys', { credential }, token);
  const signIn = async () => post('/auth/passkey', { credential: await store.get(await post('/auth/passkey', {})) });
  return { id: credential.id, signIn };
}

const names = (list) => list.map(({ name }) => name);

test('devices are listed by name and last use, with the one that asks', async () => {
  await aPhone('A stranger’s', 'other@example.com');
  server.switches.aheadMs = HOUR;
  const { thisDevice, devices } = await mine.list();
  expect([thisDevice, names(devices)]).toEqual([mine.id, ['Zoë’s iPhone', 'Android (Pixel 8)']]);
  expect(devices.map(({ usedMs, createdMs }) => usedMs - createdMs >= HOUR)).toEqual([true, false]);
  expect(JSON.stringify(devices)).not.toContain(hashOf(mine.token));
});

test('a device that has lapsed is not listed', async () => {
  for (const days of [100, 200]) {
    server.switches.aheadMs = days * 24 * HOUR;
    await mine.list();
  }
  expect(names((await mine.list()).devices)).toEqual(['Zoë’s iPhone']);
});

test.each([
  [encodeURIComponent(' Two\nlines\u0000\u202e '), 'Two lines'],
  [encodeURIComponent('🥜'.repeat(100)), '🥜'.repeat(60)],
  ['%E0%A4%A', 'Zoë’s iPhone'],
])('a name is one short line, and one that cannot be read changes nothing (%#)', async (header, name) => {
  const headers = { 'Device-Name': header };
  const { devices } = await (await server.request('/api/account/devices', { token: mine.token, headers })).json();
  expect(devices.find(({ id }) => id === mine.id).name).toBe(name);
});

test('a removed device is refused, and its passkey stays unless all go with it', async () => {
  const passkey = await addPasskey(lost);
  for (let tap = 0; tap < 2; tap++) await mine.api.delete(`/account/devices/${lost.id}`);
  await expect(lost.list()).rejects.toMatchObject({ status: 401 });

  const again = phoneWith((await passkey.signIn()).token);
  await mine.api.delete(`/account/devices/${(await again.list()).thisDevice}`, { passkeys: 'all' });
  expect((await passkey.signIn()).error.code).toBe('passkeyUnknown');
  expect(await mine.list()).toMatchObject({ devices: [{ id: mine.id }], passkeys: [] });
});

test('a passkey is listed with its device and its last use, and is removed alone', async () => {
  const [kept, removed] = [await addPasskey(mine), await addPasskey(lost)];
  await kept.signIn();
  expect((await mine.list()).passkeys).toEqual([
    { id: removed.id, name: 'Android (Pixel 8)', createdMs: expect.any(Number), usedMs: null },
    { id: kept.id, name: 'Zoë’s iPhone', createdMs: expect.any(Number), usedMs: expect.any(Number) },
  ]);
  await mine.api.delete(`/account/passkeys/${removed.id}`);
  expect((await removed.signIn()).error.code).toBe('passkeyUnknown');
  expect((await kept.signIn()).account.email).toBe(EMAIL);
});

test('another account removes nothing of this one', async () => {
  const passkey = await addPasskey(mine);
  const before = await mine.list();
  const { api } = await aPhone('A stranger’s', 'other@example.com');
  await api.delete(`/account/devices/${lost.id}`, { passkeys: 'all' });
  await api.delete(`/account/passkeys/${passkey.id}`);
  expect(await mine.list()).toEqual(before);
});

test('the sessions and passkeys of a database of format 1 work, are listed, and can be removed', async () => {
  const passkey = await addPasskey(lost);
  const key = await server.db.selectFrom('passkeys').selectAll().executeTakeFirst();
  await server.close();

  const folder = mkdtempSync(join(tmpdir(), 'diary-devices-'));
  const file = join(folder, 'server.db');
  copyFileSync(join(__dirname, '../../test/formats/1/server.db'), file);
  const old = new Database(file);
  const usedMs = Date.now() - 48 * HOUR;
  for (const { token } of [mine, lost]) {
    old.prepare('INSERT INTO sessions SELECT ?, id, ? FROM accounts').run(hashOf(token), usedMs);
  }
  old.prepare('INSERT INTO passkeys SELECT ?, id, ?, 0 FROM accounts').run(key.id, key.public_key);
  old.close();

  server = await startStandIn({ PUBLIC_URL: SITE }, file);
  try {
    const updated = phoneWith(mine.token, 'Zoë’s iPhone');
    const { thisDevice, devices, passkeys } = await updated.list();
    expect(devices).toMatchObject([
      { id: thisDevice, name: 'Zoë’s iPhone', createdMs: null },
      { name: null, createdMs: null, usedMs },
    ]);
    expect(passkeys).toEqual([{ id: key.id, name: null, createdMs: null, usedMs: null }]);
    expect((await passkey.signIn()).account.email).toBe(EMAIL);

    await updated.api.delete(`/account/devices/${devices[1].id}`, { passkeys: 'all' });
    await expect(phoneWith(lost.token).list()).rejects.toMatchObject({ status: 401 });
    expect((await updated.list()).passkeys).toEqual([]);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
