import { strFromU8 } from 'fflate';

import { MAIL_LIMITS, reportMailAnswer, type Letter, type ReportMailRequest } from '../../../domain/api/reports';
import { SENDING_LIMIT_MS } from '../../../domain/records/report';
import { CALL_FAILURES, type MailAttempt } from '../../../domain/reportMail';
import { noteAttempt } from '../../db/reports';
import { ApiError } from '../api/client';
import type { Session } from '../currentSession';

export interface OutgoingMail {
  /** Absent on a phone that retries another's e-mail. */
  letter?: Letter;
  /** Absent where the server already has the letter and its PDF. */
  pdf?: Uint8Array;
}

function requestFor({ letter, pdf }: OutgoingMail): ReportMailRequest {
  if (!letter || !pdf) return {};
  if (pdf.length > MAIL_LIMITS.pdfBytes) throw new ApiError(413, 'tooLarge');
  return { mail: { ...letter, pdf: btoa(strFromU8(pdf, true)) } };
}

/** Asks the server to e-mail a report, and notes how that went. `sync` takes the record there and brings its status back. */
export async function mailReport(
  { api, diary }: Session,
  id: string,
  mail: OutgoingMail,
  sync: () => Promise<unknown>,
): Promise<void> {
  const attempt = { letter: mail.letter, unsent: mail.pdf !== undefined };
  const note = (outcome: Pick<MailAttempt, 'status' | 'failure' | 'unsent'>) =>
    diary.write((sql) =>
      noteAttempt(sql, id, { ...attempt, attemptAt: new Date().toISOString(), ...outcome }, Date.now()),
    );

  await note({ status: 'sending' });
  await sync();
  // On a slow link the upload outlasts the time after which an attempt counts as interrupted.
  const stillSending = setInterval(() => note({ status: 'sending' }).catch(() => undefined), SENDING_LIMIT_MS / 4);
  try {
    await note({ ...(await api.post(`/reports/${id}/email`, reportMailAnswer, requestFor(mail))), unsent: false });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await note({ status: 'failed', failure: CALL_FAILURES.find((code) => code === error.code) ?? 'unreachable' });
  } finally {
    clearInterval(stillSending);
  }
  await sync();
}
