import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { button, field } from './app';

export const newAddress = () => `parent-${randomUUID().slice(0, 8)}@example.com`;

/** `inbox` is an SMTP sink from `startSmtp`, or else a server with no mail, whose terminal has the codes. */
function codesIn(inbox, email) {
  if (inbox.codesFor) return inbox.codesFor(email);
  const lines = inbox.output().split('\n');
  return lines.filter((line) => line.startsWith(`Sign-in code for ${email}: `)).map((line) => line.slice(-6));
}

/** Gives the code that `request` causes to be sent. */
export async function codeFrom(inbox, email, request) {
  const before = codesIn(inbox, email).length;
  await request();
  await expect.poll(() => codesIn(inbox, email).length, { intervals: [20] }).toBeGreaterThan(before);
  return codesIn(inbox, email).at(-1);
}

/** Fills in the form on Welcome or Sign in, up to pressing its last button. */
export async function submitSignIn(page, inbox, email) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Code').fill(await codeFrom(inbox, email, () => button(page, 'Send code').click()));
  await button(page, 'Sign in').click();
}

/** Signs in, bringing along any offline diary, and ends on the child list or Add child. */
export async function signIn(page, inbox, email = newAddress()) {
  await page.goto('/sign-in');
  await submitSignIn(page, inbox, email);
  const bring = button(page, 'Bring it along');
  await expect.poll(async () => !page.url().endsWith('/sign-in') || (await bring.isVisible())).toBe(true);
  if (await bring.isVisible()) await bring.click();
  await page.waitForURL(/\/child(ren)?$/);
  return email;
}

/** Signs in with no browser. Gives `{ token, account }`. */
export async function signInByApi(server, inbox, email = newAddress()) {
  const post = (body) =>
    fetch(`${server.url}/api/auth/email`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }).then((response) => response.json());
  return post({ email, code: await codeFrom(inbox, email, () => post({ email })) });
}
