import { z } from 'zod';

import { daysBetween, MINUTE } from '../time/calendar';
import { EVENT_TYPES } from './event';
import { calendarDate, instant, recordBase, recordId, text } from './fields';

export const REPORT_STATUSES = ['draft', 'sending', 'sent', 'failed'] as const;
export const MAIL_FAILURES = ['mailNotSetUp', 'mailFailed', 'addressRefused', 'interrupted'] as const;
export const REPORT_LIMITS = { days: 366, entries: 2500 } as const;

/** Longer than any attempt to send. A report that has been `sending` for this long was interrupted. */
export const SENDING_LIMIT_MS = 2 * MINUTE;

/** What a report covers. The PDF is made from the diary when it is needed, and only the server changes `status`. */
export const reportSchema = z
  .object({
    ...recordBase,
    childId: recordId,
    from: calendarDate,
    to: calendarDate,
    types: z.array(z.enum(EVENT_TYPES)).min(1).max(EVENT_TYPES.length),
    sentTo: text(254).optional(),
    status: z.enum(REPORT_STATUSES).default('draft'),
    /** Why `status` is `failed`. */
    failure: z.enum(MAIL_FAILURES).optional(),
    /** When the latest attempt to e-mail it began. */
    attemptAt: instant.optional(),
    createdAt: instant,
  })
  .superRefine(({ from, to }, context) => {
    const refuse = (message: string) => context.addIssue({ code: 'custom', path: ['to'], message });
    if (to < from) refuse('endBeforeStart');
    else if (daysBetween(from, to) >= REPORT_LIMITS.days) refuse('rangeTooLong');
  });

export type Report = z.infer<typeof reportSchema>;
export type ReportStatus = Report['status'];
export type MailFailure = (typeof MAIL_FAILURES)[number];

/** The report as it stands at `now`, whether or not its server lived to record how the sending ended. */
export function reportAsOf<Known extends Pick<Report, 'status' | 'attemptAt'>>(report: Known, now: number): Known {
  const recent = report.attemptAt && Math.abs(now - Date.parse(report.attemptAt)) <= SENDING_LIMIT_MS;
  return report.status === 'sending' && !recent ? { ...report, status: 'failed', failure: 'interrupted' } : report;
}
