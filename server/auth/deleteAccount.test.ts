import { randomUUID } from 'node:crypto';

import { RECORD_FORMAT as format } from '../../domain/api/sync';
import { REVISION_BYTES } from '../../domain/sync/copies';
import { aChild, anEvent } from '../../test/records';
import { startStandIn } from '../../test/standIns/server';

let server;
beforeEach(async () => (server = await startStandIn()));
afterEach(() => server.close());

async function accountWithDiary() {
  const grant = await server.signIn();
  const { token } = grant;
  const child = aChild({ photoId: randomUUID() });
  const changes = Object.entries({ children: child, events: anEvent(child, 'mood') }).map(([kind, record]) => ({
    ...{ kind, record, id: record.id, childId: child.id },
    lineage: 'ab'.repeat(REVISION_BYTES),
  }));
  await server.request('/api/sync/push', { token, json: { format, changes } });
  const body = new FormData();
  body.set('id', child.photoId);
  body.set('ownerId', child.id);
  body.set('file', new Blob([Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9)]), 'photo.jpg');
  expect((await server.request('/api/photos', { token, method: 'POST', body })).status).toBe(200);
  return grant;
}

/** Every row, of any table, that names the account or its address. */
async function rowsNaming({ id, email }) {
  const rows = [];
  for (const { name } of await server.db.introspection.getTables()) {
    rows.push(...(await server.db.selectFrom(name).selectAll().execute()));
  }
  return rows.filter((row) => Object.values(row).some((value) => value === id || value === email));
}

test("deleting an account leaves no row of it, and all of another's", async () => {
  const [gone, other] = [await accountWithDiary(), await accountWithDiary()];
  const otherRows = await rowsNaming(other.account);
  expect(otherRows.length).toBeGreaterThanOrEqual(['account', 'session', 'child', 'event', 'photo'].length);

  expect((await server.request('/api/account', { method: 'DELETE', token: gone.token })).status).toBe(204);
  expect(await rowsNaming(gone.account)).toEqual([]);
  expect(await rowsNaming(other.account)).toEqual(otherRows);
  expect((await server.request(`/api/sync/pull?format=${format}`, { token: gone.token })).status).toBe(401);
});
