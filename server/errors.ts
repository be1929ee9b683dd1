import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { ErrorBody } from '../domain/api/errors';
import type { Problem } from '../domain/records/problems';
import type { AppEnv } from './services';

/** Throw this to answer with an error. The caller sees all of it. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly details: { problems?: Problem[]; headers?: Record<string, string> } = {},
  ) {
    super(message);
  }
}

export const notFound = (what: string) => new Refusal(404, 'notFound', `There is no such ${what}.`);

function refusalOf(error: Error): Refusal | null {
  if (error instanceof Refusal) return error;
  // Hono's own, such as for a body that is not JSON.
  return error instanceof HTTPException ? new Refusal(error.status, 'badRequest', error.message) : null;
}

export const answerError: ErrorHandler<AppEnv> = (error, c) => {
  const refusal = refusalOf(error);
  if (!refusal) c.var.log.error({ err: error }, 'request failed');
  const { status, code, message, details } = refusal ?? new Refusal(500, 'serverFault', 'The server failed.');
  const body: ErrorBody = { error: { code, message, problems: details.problems } };
  return c.json(body, status, details.headers);
};
