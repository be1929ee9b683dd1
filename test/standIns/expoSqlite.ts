// The calls of expo-sqlite that the app makes, on real SQLite. A database outlives its connection, as a file would.
import Database from 'better-sqlite3';

/** Databases by file name. A test can put one here, or inspect one. */
export const databases = new Map();

/** `before` runs ahead of every statement; a test can make it wait or throw. */
export const sqliteHooks = { before: async (_statement) => {} };

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Database(':memory:'));
  const file = databases.get(name);
  let open = true;
  // Whole numbers bind as integers, as they do in expo-sqlite.
  const bound = (params) => params.map((value) => (Number.isInteger(value) ? BigInt(value) : value));
  const call =
    (run) =>
    async (statement, params = []) => {
      if (!open) throw new Error('Access to closed resource');
      await sqliteHooks.before(statement);
      return run(statement, bound(params));
    };
  const execAsync = call((statement) => void file.exec(statement));
  return {
    execAsync,
    runAsync: call((statement, params) => file.prepare(statement).run(params)),
    getAllAsync: call((statement, params) => file.prepare(statement).all(params)),
    getFirstAsync: call((statement, params) => file.prepare(statement).get(params) ?? null),
    async withTransactionAsync(work) {
      try {
        await execAsync('BEGIN');
        await work();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      open = false;
    },
  };
}

export async function deleteDatabaseAsync(name) {
  databases.delete(name);
}
