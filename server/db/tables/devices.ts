import { randomUUID } from 'node:crypto';

import type { CreateTables } from '../schema';

/** Gives sessions and passkeys what a user tells them apart by. Those that exist have no name or date to give. */
export const describeDevices: CreateTables = async (db) => {
  const steps = [
    db.schema.alterTable('sessions').addColumn('id', 'text'),
    db.schema.alterTable('sessions').addColumn('name', 'text'),
    db.schema.alterTable('sessions').addColumn('created_ms', 'bigint'),
    db.schema.alterTable('passkeys').addColumn('name', 'text'),
    db.schema.alterTable('passkeys').addColumn('created_ms', 'bigint'),
    db.schema.alterTable('passkeys').addColumn('used_ms', 'bigint'),
  ];
  for (const step of steps) await step.execute();

  for (const { token_hash } of await db.selectFrom('sessions').select('token_hash').execute()) {
    await db.updateTable('sessions').set({ id: randomUUID() }).where('token_hash', '=', token_hash).execute();
  }
};
