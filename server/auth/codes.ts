import { randomInt, scrypt } from 'node:crypto';

import { CODE_DIGITS, CODE_MINUTES, type CodeDelivery } from '../../domain/api/auth';
import { HOUR, MINUTE } from '../../domain/time/calendar';
import { sendMail } from '../mail/sendMail';
import { spend, type RateLimit } from '../rateLimit';
import type { Services } from '../services';
import { newSecret } from './secrets';

export const CODE_ATTEMPTS = 5;

const CODE_LIMITS: RateLimit[] = [
  { name: 'codesHourly', max: 10, windowMs: HOUR },
  { name: 'codesDaily', max: 30, windowMs: 24 * HOUR },
];

/** A code for one opens nothing of the other. */
export type CodePurpose = 'app' | 'admin';

/** There are only a million codes, so their hash is one that is slow to search. */
const hashCode = (code: string, salt: string) =>
  new Promise<string>((resolve, reject) =>
    scrypt(code, salt, 32, { N: 4096 }, (error, key) => (error ? reject(error) : resolve(key.toString('base64url')))),
  );

const letter = (code: string) => ({
  subject: 'Your sign-in code for Food Allergy Diary',
  text:
    `Your sign-in code is ${code}\n\nIt works once, within ${CODE_MINUTES} minutes.\n` +
    'If you did not ask for it, there is nothing to do. Nobody can sign in without it.\n',
});

/** Sends a new code to a checked, lower-case address. Earlier ones go on working, since mail can be slow. */
export async function sendCode(services: Services, purpose: CodePurpose, email: string): Promise<CodeDelivery> {
  const { config, db, now } = services;
  for (const limit of CODE_LIMITS) await spend(services, limit, `${purpose}:${email}`);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const salt = newSecret();
  const hash = await hashCode(code, salt);
  await db
    .insertInto('sign_in_codes')
    .values({ hash, salt, email, purpose, attempts: 0, expires_ms: now() + CODE_MINUTES * MINUTE })
    .execute();

  if (!config.smtpUrl) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return 'terminal';
  }
  await sendMail(services, { to: email, ...letter(code) });
  return 'mail';
}

/** Uses the code up, if it is right. A wrong one costs every live code of the address an attempt. */
export async function redeemCode({ db, now }: Services, purpose: CodePurpose, email: string, code: string) {
  // Counted before comparing, so that guesses made at once cannot outrun the count.
  const live = await db
    .updateTable('sign_in_codes')
    .set((row) => ({ attempts: row('attempts', '+', 1) }))
    .where((row) => row.and({ email, purpose }))
    .where('expires_ms', '>', now())
    .where('attempts', '<', CODE_ATTEMPTS)
    .returning(['hash', 'salt'])
    .execute();
  for (const { hash, salt } of live) {
    if ((await hashCode(code, salt)) !== hash) continue;
    const { numDeletedRows } = await db.deleteFrom('sign_in_codes').where('hash', '=', hash).executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }
  return false;
}
