import { randomUUID } from 'node:crypto';

import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function run(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function newPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => run(`DROP DATABASE ${name} WITH (FORCE)`) };
}
