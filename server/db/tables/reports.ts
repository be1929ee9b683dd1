import type { CreateTables } from '../schema';
import { notNull, ownedByAccount } from './accounts';

export interface ReportTables {
  /** An e-mail that has not been sent yet, kept so that any of the account's phones can retry it. */
  report_mails: {
    account_id: string;
    report_id: string;
    recipient: string;
    message: string;
    pdf: Uint8Array;
    attempt_ms: number;
  };
}

export const createReportTables: CreateTables = (db, types) =>
  db.schema
    .createTable('report_mails')
    .addColumn('account_id', 'text', ownedByAccount)
    .addColumn('report_id', 'text', notNull)
    .addColumn('recipient', 'text', notNull)
    .addColumn('message', 'text', notNull)
    .addColumn('attempt_ms', 'bigint', notNull)
    .addColumn('pdf', types.bytes, notNull)
    .addPrimaryKeyConstraint('report_mails_key', ['account_id', 'report_id'])
    .addForeignKeyConstraint(
      'report_mails_record',
      ['account_id', 'report_id'],
      'records',
      ['account_id', 'id'],
      (key) => key.onDelete('cascade'),
    )
    .execute();
