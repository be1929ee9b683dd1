import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { RecordKind } from '../../domain/records/kinds';
import { takeTurns } from '../../domain/turns';
import { migrate } from './migrations/migrate';

export type Table = RecordKind | 'photos' | 'drafts' | 'facts' | 'unreadable';

export interface Reader {
  all<Row>(query: string, params?: SQLiteBindValue[]): Promise<Row[]>;
}

export interface Writer extends Reader {
  /** Runs a statement that changes `table`, and gives the number of rows changed. */
  change(table: Table, statement: string, params?: SQLiteBindValue[]): Promise<number>;
}

/** One account's local database. Its reads and writes take turns, so never start one from inside another. */
export interface Diary {
  name: string;
  read<Result>(work: (sql: Reader) => Promise<Result>): Promise<Result>;
  /** All of `work` is committed, or none. */
  write<Result>(work: (sql: Writer) => Promise<Result>): Promise<Result>;
  /** Tells of each commit, with the tables that it changed. */
  watch(listener: (tables: Table[]) => void): () => void;
  close(): Promise<void>;
}

export async function openDiary(name: string): Promise<Diary> {
  const database = await openDatabaseAsync(`${name}.db`);
  try {
    await migrate(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  const listeners = new Set<(tables: Table[]) => void>();
  const reader: Reader = { all: (query, params = []) => database.getAllAsync(query, params) };

  // A connection has one transaction at a time: any statement that overlapped it would become part of it.
  const inTurn = takeTurns();

  async function transact<Result>(work: (sql: Writer) => Promise<Result>): Promise<Result> {
    const changed = new Set<Table>();
    let result: Result;
    await database.execAsync('BEGIN');
    try {
      result = await work({
        ...reader,
        async change(table, statement, params = []) {
          const { changes } = await database.runAsync(statement, params);
          if (changes > 0) changed.add(table);
          return changes;
        },
      });
      await database.execAsync('COMMIT');
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk; the first error is the one to report.
      await database.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
    if (changed.size > 0) listeners.forEach((listener) => listener([...changed]));
    return result;
  }

  return {
    name,
    read: (work) => inTurn(() => work(reader)),
    write: (work) => inTurn(() => transact(work)),
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => inTurn(() => database.closeAsync()),
  };
}
