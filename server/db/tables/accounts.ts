import type { ColumnDefinitionBuilder } from 'kysely';

import type { CreateTables } from '../schema';

export interface AccountTables {
  accounts: { id: string; email: string; created_ms: number };
}

export const notNull = (column: ColumnDefinitionBuilder) => column.notNull();

/** For an `account_id` column: the row is erased with its account. */
export const ownedByAccount = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('accounts.id').onDelete('cascade');

export const createAccountTables: CreateTables = (db) =>
  db.schema
    .createTable('accounts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('created_ms', 'bigint', notNull)
    .execute();
