import type { z } from 'zod';

/** A broken rule, free of wording. The app has a sentence for each `code`; the server names it as it is. */
export interface Problem {
  /** The field, as in `contacts.0.phone`. */
  path: string;
  code: string;
  limit?: number;
}

const isRuleCode = (message: string) => /^[a-z][A-Za-z]+$/.test(message);

function ruleOf(issue: z.core.$ZodIssue): Omit<Problem, 'path'> {
  if (isRuleCode(issue.message)) return { code: issue.message };
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'tooLong' : issue.origin === 'array' ? 'tooMany' : 'tooHigh';
    return { code, limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number' ? { code: 'tooLow', limit: Number(issue.minimum) } : { code: 'required' };
  }
  return { code: 'invalid' };
}

export const problemsOf = (error: z.ZodError): Problem[] =>
  error.issues.map((issue) => ({ path: issue.path.join('.'), ...ruleOf(issue) }));
