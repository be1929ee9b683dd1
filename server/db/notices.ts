import { setTimeout as sleep } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Client } from 'pg';
import type { Logger } from 'pino';

import type { Db } from './schema';

const CHANNEL = 'diary_changes';
const RECONNECT_MS = 1000;
const PROBE_MS = 10_000;

/** A notice is only a reason to read the database again, so one too many does no harm. */
export interface Hearer {
  /** Something about the account or device with this id may have changed. */
  hear(id: string): void;
  /** Notices may have been lost. */
  hearAll(): void;
}

/** Tells every server on the database. Sent in a transaction, it is acted on only once that has ended. */
export const announce = (db: Db, id: string) => sql`SELECT pg_notify(${CHANNEL}, ${id})`.execute(db);

/** This tells at once. SQLite has one connection, so the hearer's read waits its turn behind the transaction. */
export function listenToSqlite(database: Sqlite.Database, hearer?: Hearer): void {
  database.function('pg_notify', (_channel, id) => void hearer?.hear(String(id)));
}

/** Listens on a connection of its own, and replaces one that is lost. Gives a way to stop. */
export function listenToPostgres(newClient: () => Client, hearer: Hearer, log: Logger): () => Promise<void> {
  const stop = new AbortController();

  async function listenUntilLost(): Promise<void> {
    const client = newClient();
    const lost = new AbortController();
    client.on('error', (error) => lost.abort(error));
    client.on('notification', ({ payload = '' }) => hearer.hear(payload));
    const end = () => lost.abort();
    stop.signal.addEventListener('abort', end);
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      hearer.hearAll();
      // A connection that a firewall has dropped says nothing until it is used.
      for (;;) await sleep(PROBE_MS, null, { signal: lost.signal }).then(() => client.query('SELECT 1'));
    } catch (error) {
      if (!stop.signal.aborted) log.warn({ err: lost.signal.reason ?? error }, 'not listening for changes');
    } finally {
      stop.signal.removeEventListener('abort', end);
      await client.end();
    }
  }

  const listening = (async () => {
    while (!stop.signal.aborted) {
      await listenUntilLost();
      await sleep(RECONNECT_MS, null, { signal: stop.signal }).catch(() => undefined);
    }
  })();

  return () => {
    stop.abort();
    return listening;
  };
}
