import type { CreateTables } from '../schema';
import { notNull } from './accounts';

export interface RateLimitTables {
  rate_limits: { key: string; uses: number; ends_ms: number };
}

export const createRateLimitTables: CreateTables = (db) =>
  db.schema
    .createTable('rate_limits')
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('uses', 'integer', notNull)
    .addColumn('ends_ms', 'bigint', notNull)
    .execute();
