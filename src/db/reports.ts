import type { MailAttempt } from '../../domain/reportMail';
import type { Report } from '../../domain/records/report';
import type { Reader, Writer } from './connection';
import { findDraft, putDraft, type DraftKey } from './drafts';
import { findRecord, selectRecords } from './records';

export interface TrackedReport {
  report: Report;
  attempt?: MailAttempt;
}

/** An attempt is kept as a draft: it stays on this phone, and goes when its child does. */
export const attemptKey = ({ childId, id }: Report): DraftKey => ({ childId, slot: `report ${id}` });

/** The drafts that are half-filled forms. */
export const NOT_AN_ATTEMPT = "slot NOT LIKE 'report %'";

export async function noteAttempt(
  sql: Writer,
  id: string,
  attempt: Omit<MailAttempt, 'knew'>,
  now: number,
): Promise<void> {
  const report = await findRecord(sql, 'reports', id);
  if (!report) return;
  const knew = { status: report.status, attemptAt: report.attemptAt };
  await putDraft(sql, attemptKey(report), { ...attempt, knew } satisfies MailAttempt, [], now);
}

const track = async (sql: Reader, report: Report): Promise<TrackedReport> => ({
  report,
  attempt: (await findDraft<MailAttempt>(sql, attemptKey(report)))?.values,
});

export async function findReport(sql: Reader, id: string): Promise<TrackedReport | null> {
  const report = await findRecord(sql, 'reports', id);
  return report && track(sql, report);
}

/** A child's reports, newest first. */
export async function listReports(sql: Reader, childId: string): Promise<TrackedReport[]> {
  const reports = await selectRecords(sql, 'reports', "AND child_id = ? ORDER BY data ->> 'createdAt' DESC", [childId]);
  return Promise.all(reports.map((report) => track(sql, report)));
}
