import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { MAIL_LIMITS, reportMailAnswer, reportMailRequest } from '../../domain/api/reports';
import { recordId } from '../../domain/records/fields';
import { requireAccount } from '../auth/requireAccount';
import { Refusal } from '../errors';
import { apiRoutes, bearer, errorResponses, json, jsonBody } from '../openapi';
import { mailReport } from '../reports/mailReport';

/** Readers look for a PDF's end marker in this many of its last bytes. */
const TRAILER_BYTES = 1024;

function pdfFrom(base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAIL_LIMITS.pdfBytes) {
    throw new Refusal(413, 'tooLarge', `The PDF is larger than ${MAIL_LIMITS.pdfBytes / 2 ** 20} MB.`);
  }
  if (bytes.toString('latin1', 0, 5) !== '%PDF-' || !bytes.subarray(-TRAILER_BYTES).includes('%%EOF')) {
    throw new Refusal(415, 'notAPdf', 'The attachment is not a whole PDF in base64.');
  }
  return bytes;
}

export const reportRoutes = apiRoutes().openapi(
  createRoute({
    method: 'post',
    path: '/reports/{id}/email',
    summary: 'E-mail a synced report, or with no `mail` retry its last e-mail',
    security: bearer,
    middleware: requireAccount,
    request: { params: z.object({ id: recordId }), body: jsonBody(reportMailRequest) },
    responses: { 200: json(reportMailAnswer, 'How the report now stands'), ...errorResponses },
  }),
  async (c) => {
    const { mail } = c.req.valid('json');
    const given = mail && { ...mail, pdf: pdfFrom(mail.pdf) };
    return c.json(await mailReport(c.var, c.var.account, c.req.valid('param').id, given), 200);
  },
);
