import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Logger } from 'pino';

import type { Config } from '../config';
import { migrate } from './migrate';
import type { Db, Tables } from './schema';

const STATEMENTS_KEPT = 200;

/** Kysely would have SQLite compile every query afresh, which takes longer than most take to run. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(query) {
      if (statements.size > STATEMENTS_KEPT) statements.clear();
      const statement = statements.get(query) ?? database.prepare(query);
      // A long one is a batch of rows, whose number seldom repeats.
      if (query.length < 1000) statements.set(query, statement);
      return statement;
    },
  };
}

export async function openSqlite(file: string): Promise<Db> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // With WAL's usual setting, a power cut can lose commits that were already acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  // Kysely migrates in a transaction on PostgreSQL, but not on SQLite.
  database.exec('BEGIN IMMEDIATE');
  const db = await migrate(
    new Kysely<Tables>({ dialect: new SqliteDialect({ database: keepingStatements(database) }) }),
    { bytes: 'blob' },
  );
  database.exec('COMMIT');
  return db;
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Db> {
  const { default: pg } = await import('pg');
  // Times and counters are bigint columns, all well within a number's exact range.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A lost connection is replaced. Unheard, its error would end the process.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return migrate(new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }), { bytes: 'bytea' });
}

export function openDatabase({ databaseUrl, dataDir }: Config, log: Logger): Promise<Db> {
  if (databaseUrl) return openPostgres(databaseUrl, log);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(dataDir, 'server.db'));
}
