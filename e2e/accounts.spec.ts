import { aCard, aChild } from '../test/records';
import { addChild, button, doubleTheText, expectAccessible, field, restoreDiary } from './support/app';
import { expect, test as base } from './support/fixtures';
import { startServer } from './support/server';
import { codeFrom, newAddress, signIn, submitSignIn } from './support/signIn';
import { startSmtp } from './support/smtp';

/** These run on a server that sends real mail. */
const test = base.extend({
  mail: [
    async ({}, use) => {
      const smtp = await startSmtp();
      const server = await startServer({ SMTP_URL: smtp.url });
      await use({ ...smtp, serverUrl: server.url });
      await server.stop();
      await smtp.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  baseURL: ({ mail }, use) => use(mail.serverUrl),
});

const text = (page, words) => page.getByText(words).filter({ visible: true }).first();
const inDialog = (page, name) => button(page.getByRole('dialog').or(page.getByRole('alertdialog')), name);
const pushed = (page) => page.waitForResponse((response) => response.url().endsWith('/sync/push') && response.ok());

async function signOut(page, warning) {
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(text(page, warning)).toBeVisible();
  await inDialog(page, 'Sign out').click();
  await expect(page).toHaveURL(/welcome$/);
}

base('Welcome is shown until it is passed, and offline needs no server', async ({ page }) => {
  const calls = [];
  page.on('request', (request) => request.url().includes('/api/') && calls.push(request.url()));
  await page.goto('/');
  await expect(text(page, 'lives only on this device')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue offline').click();
  await expect(button(page, 'Add child')).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Add child')).toBeVisible();
  expect(calls).toEqual([]);
});

base('a server with no mail says where the code is, in large text on a small phone', async ({ page, server }) => {
  const email = newAddress();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await field(page, 'E-mail').fill(email);
  await doubleTheText(page);
  const code = await codeFrom(server, email, () => page.keyboard.press('Enter'));
  await expect(text(page, 'printed the code in the terminal')).toBeVisible();
  await expectAccessible(page);
  await expect(field(page, 'Code')).toBeFocused();
  await page.keyboard.type(`${code}\n`);
  await expect(field(page, 'Name')).toBeVisible();
});

test('mistakes and a mail outage are explained, and lose nothing typed', async ({ page, mail }) => {
  const email = newAddress();
  const alert = page.getByRole('alert');
  await page.goto('/');
  await field(page, 'E-mail').fill('parent@example');
  await button(page, 'Send code').click();
  await expect(alert).toHaveText(/Enter an e-mail address/);

  await field(page, 'E-mail').fill(email);
  mail.switches.down = true;
  await button(page, 'Send code').click();
  await expect(alert).toHaveText(/could not send the e-mail/);
  mail.switches.down = false;

  const code = await codeFrom(mail, email, () => button(page, 'Send code').click());
  await field(page, 'Code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(alert).toHaveText(/wrong or has expired/);
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(/\/child$/);
});

test('a passkey added after e-mail sign-in signs in again', async ({ page, context, mail }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto('/');
  await button(page, 'Use a passkey').click();
  await expect(page.getByRole('alert')).toHaveText(/No passkey was used/);

  const email = await signIn(page, mail);
  await button(page, 'Add a passkey').click();
  await expect(text(page, 'Passkey added')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Add a passkey').click();
  await expect(text(page, 'may already have one')).toBeVisible();
  await expectAccessible(page);

  await signOut(page, 'saved in your account');
  await button(page, 'Use a passkey').click();
  await expect(page).toHaveURL(/\/child$/);
  await page.goto('/settings');
  await expect(text(page, email)).toBeVisible();
});

test('an offline diary is brought along, and a second phone lands on its child list', async ({
  page,
  mail,
  newPhone,
}) => {
  await addChild(page, 'Ada');
  const [email] = await Promise.all([signIn(page, mail), pushed(page)]);
  await expect(text(page, 'Ada')).toBeVisible();

  const second = await newPhone();
  await signIn(second, mail, email);
  await expect(second).toHaveURL(/\/children$/);
  await expect(text(second, 'Ada')).toBeVisible();
});

test('sign-out warns of unsynced changes, which another account never sees or sends', async ({ page, mail }) => {
  const email = await signIn(page, mail);
  await page.route('**/api/sync/**', (route) => route.abort());
  await addChild(page, 'Ada');
  await signOut(page, '1 change has not synced');
  await page.unroute('**/api/sync/**');

  const bodies = [];
  page.on('request', (request) => bodies.push(request.postData()));
  await submitSignIn(page, mail, newAddress());
  await expect(page).toHaveURL(/\/child$/);
  await signOut(page, 'saved in your account');
  expect(bodies.join()).not.toContain('Ada');

  await Promise.all([submitSignIn(page, mail, email), pushed(page)]);
  await expect(text(page, 'Ada')).toBeVisible();
});

test('one browser takes any number of accounts in turn', async ({ page, mail }) => {
  test.slow();
  for (let turn = 0; turn < 7; turn++) {
    await signIn(page, mail);
    await signOut(page, 'saved in your account');
  }
  await restoreDiary(page, { children: [aChild()] });
});

test('deleting the account returns another phone to sign-in, with its diary usable', async ({
  page,
  mail,
  newPhone,
}) => {
  const child = aChild();
  await restoreDiary(page, { children: [child], cards: [aCard(child)] });
  const [email] = await Promise.all([signIn(page, mail), pushed(page)]);
  const second = await newPhone();
  await signIn(second, mail, email);
  await second.goto('/settings');
  await button(second, 'Delete account').click();
  await inDialog(second, 'Delete everything').click();
  await expect(second).toHaveURL(/welcome$/);
  await signIn(second, mail, email);
  await expect(second).toHaveURL(/\/child$/);

  await page.goto('/today');
  await expect(text(page, 'You have been signed out')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await expectAccessible(page);
  await button(page, 'Continue offline').click();
  await button(page, 'Allergy cards').click();
  await expect(text(page, 'Peanut')).toBeVisible();
  await addChild(page, 'Ben');
});
