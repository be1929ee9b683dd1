import type { Reader, Writer } from './connection';

// Small values that belong to one diary on one device and never sync, such as the sync cursor.

export async function readFact<Value>(sql: Reader, key: string): Promise<Value | null> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM facts WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

export const writeFact = (sql: Writer, key: string, value: unknown) =>
  sql.change('facts', 'REPLACE INTO facts (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
