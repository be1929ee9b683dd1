import { safeFileName } from '../../domain/fileName';
import type { Child } from '../../domain/records/child';
import { REPORT_LIMITS, type Report } from '../../domain/records/report';
import { attemptKey, findReport, listReports } from '../db/reports';
import { reportFigures } from '../db/totals';
import type { UnitChoice } from '../i18n/describeEvent';
import { t } from '../i18n/i18n';
import { currentSession } from '../services/currentSession';
import type { OutgoingFile } from '../services/documents/outgoingFile';
import { makePdf } from '../services/documents/pdf';
import { mailReport, type OutgoingMail } from '../services/reports/mailReport';
import { reportDocument } from '../services/reports/reportDocument';
import { liveQuery, readDiary } from './diaryApi';
import { addRecord, deleteRecord } from './records';
import { syncNow } from './sync';

export type { TrackedReport } from '../db/reports';

export const useReports = liveQuery('reports', ['reports', 'drafts'], listReports);

export const useReport = liveQuery('report', ['reports', 'drafts'], findReport);

/** Its message is for the user. */
export class TooManyEntriesError extends Error {}

async function figuresOf(report: Report) {
  const figures = await readDiary((sql) => reportFigures(sql, report));
  const count = figures.entries.length;
  if (count <= REPORT_LIMITS.entries) return figures;
  throw new TooManyEntriesError(t('reports:tooManyEntries', { count, limit: REPORT_LIMITS.entries }));
}

export async function addReport(report: Report): Promise<void> {
  await figuresOf(report);
  await addRecord('reports', report);
}

export const removeReport = (report: Report) => deleteRecord('reports', report, attemptKey(report));

export interface ReportPdf extends OutgoingFile {
  entryCount: number;
}

export async function makeReportPdf(report: Report, child: Child, units: UnitChoice): Promise<ReportPdf> {
  const figures = await figuresOf(report);
  return {
    name: safeFileName(t('reports:pdf.fileName', { name: child.name, from: report.from, to: report.to }), 'pdf'),
    mimeType: 'application/pdf',
    bytes: await makePdf(reportDocument({ report, child, ...figures }, units, Date.now())),
    entryCount: figures.entries.length,
  };
}

export async function sendReport(id: string, mail: OutgoingMail): Promise<void> {
  const session = currentSession();
  if (session) await mailReport(session, id, mail, syncNow);
}
