// The real routes on a loopback port and an in-memory database, or on PostgreSQL when TEST_DATABASE_URL is set.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { getRequestListener } from '@hono/node-server';

import { createApp } from '../../server/app';
import { grantSession } from '../../server/auth/sessions';
import { readConfig } from '../../server/config';
import { openPostgres, openSqlite } from '../../server/db/open';
import { createLog } from '../../server/log';
import { createWaitingRoom } from '../../server/sync/waitingRoom';
import { newPostgresDatabase, POSTGRES_URL } from './database';

/** `env` holds the server's environment variables. `file` is a SQLite database to start from. */
export async function startStandIn(env = {}, file, { holdMs } = {}) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const url = `http://127.0.0.1:${port}`;

  const config = readConfig({ PORT: String(port), WEB_DIR: `${__dirname}/web`, ...env });
  const logLines = [];
  const log = createLog(config, { write: (line) => logLines.push(line) });
  const ownDatabase = POSTGRES_URL && !file && !config.databaseUrl ? await newPostgresDatabase() : null;
  const databaseUrl = config.databaseUrl ?? ownDatabase?.url;
  const waiting = createWaitingRoom(holdMs);
  const db = await (databaseUrl ? openPostgres(databaseUrl, log, waiting) : openSqlite(file ?? ':memory:', waiting));

  /**
   * `failWith`: a status (500, 429, 401) to answer with. `delayMs`: a wait before each answer. `loseAnswers`: do the
   * work, then hang up. `only`: a pattern for the paths that these three apply to. `aheadMs`: moves the clock.
   */
  const switches = { failWith: null, delayMs: 0, loseAnswers: false, only: /./, aheadMs: 0 };
  const services = { config, db, log, now: () => Date.now() + switches.aheadMs, waiting };
  const app = createApp(services);

  async function answer(request, bindings) {
    if (!switches.only.test(new URL(request.url).pathname)) return app.fetch(request, bindings);
    const { failWith, delayMs, loseAnswers } = switches;
    if (delayMs) await sleep(delayMs, null, { ref: false });
    if (failWith) return Response.json({ error: { code: 'standIn', message: 'Set to fail.' } }, { status: failWith });
    const response = await app.fetch(request, bindings);
    if (loseAnswers) bindings.incoming.socket.destroy();
    return response;
  }
  server.on('request', getRequestListener(answer));

  /** `path` starts at the site's root. `json` makes it a POST; the rest is as for `fetch`. */
  const request = (path, { token, json, headers, ...init } = {}) =>
    fetch(url + path, {
      ...(json !== undefined && { method: 'POST', body: JSON.stringify(json) }),
      headers: {
        ...(json !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      ...init,
    });

  /** Gives `{ token, account }`. */
  const signIn = (email = `${randomUUID()}@example.org`) => grantSession(services, email);

  async function close() {
    waiting.close();
    server.close();
    server.closeAllConnections();
    await db.destroy();
    await ownDatabase?.drop();
  }

  return { url, db, services, switches, logLines, request, signIn, close };
}
