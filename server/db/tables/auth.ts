import type { CreateTables } from '../schema';
import { notNull, ownedByAccount } from './accounts';

interface Described {
  name: string | null;
  created_ms: number | null;
}

export interface AuthTables {
  sign_in_codes: { hash: string; salt: string; email: string; purpose: string; attempts: number; expires_ms: number };
  sessions: Described & { id: string; token_hash: string; account_id: string; used_ms: number };
  passkeys: Described & { id: string; account_id: string; public_key: string; counter: number; used_ms: number | null };
  /** `purpose` is the account that is adding a passkey, or the word for signing in. */
  passkey_challenges: { challenge: string; purpose: string; expires_ms: number };
}

export const createAuthTables: CreateTables = async ({ schema }) => {
  const steps = [
    schema
      .createTable('sign_in_codes')
      .addColumn('hash', 'text', (column) => column.primaryKey())
      .addColumn('salt', 'text', notNull)
      .addColumn('email', 'text', notNull)
      .addColumn('purpose', 'text', notNull)
      .addColumn('attempts', 'integer', notNull)
      .addColumn('expires_ms', 'bigint', notNull),
    schema.createIndex('sign_in_codes_by_email').on('sign_in_codes').column('email'),
    schema
      .createTable('sessions')
      .addColumn('token_hash', 'text', (column) => column.primaryKey())
      .addColumn('account_id', 'text', ownedByAccount)
      .addColumn('used_ms', 'bigint', notNull),
    schema.createIndex('sessions_by_account').on('sessions').column('account_id'),
    schema
      .createTable('passkeys')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('account_id', 'text', ownedByAccount)
      .addColumn('public_key', 'text', notNull)
      .addColumn('counter', 'bigint', notNull),
    schema.createIndex('passkeys_by_account').on('passkeys').column('account_id'),
    schema
      .createTable('passkey_challenges')
      .addColumn('challenge', 'text', (column) => column.primaryKey())
      .addColumn('purpose', 'text', notNull)
      .addColumn('expires_ms', 'bigint', notNull),
  ];
  for (const step of steps) await step.execute();
};
