import type { SQLiteDatabase } from 'expo-sqlite';

import diary from './001-diary';
import joinedEdits from './002-joined-edits';

/** A database at `user_version` N has had the first N of these. Released ones never change. */
const MIGRATIONS = [diary, joinedEdits];

export class NewerDatabaseError extends Error {}

export async function migrate(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database format ${version} is newer than this app`);
  for (const [done, script] of MIGRATIONS.entries()) {
    if (done < version) continue;
    await database.withTransactionAsync(() => database.execAsync(`${script}; PRAGMA user_version = ${done + 1}`));
  }
}
