import { devices } from '@playwright/test';

import { WAITS_PER_ACCOUNT } from '../server/sync/waitingRoom';
import { aChild, anEvent } from '../test/records';
import { button, doubleTheText, expectAccessible, expectNothingCutOff, field, shown } from './support/app';
import { saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { addPasskeyStore } from './support/passkeys';
import { startServer } from './support/server';
import { newAddress, signIn, signInByApi } from './support/signIn';
import { syncClient } from './support/syncClient';

const WAIT = /\/api\/sync\/wait/;

/** An account with one child, and a way to log a meal in it from elsewhere. */
async function aDiary(server) {
  const email = newAddress();
  const child = aChild();
  const elsewhere = syncClient((await signInByApi(server, server, email)).token);
  await elsewhere.push(server, 'children', [child]);
  const startAt = new Date().toISOString();
  return {
    email,
    logMeal: (food) => elsewhere.push(server, 'events', [anEvent(child, 'meal', { startAt, foods: [food] })]),
  };
}

async function openToday(page, server, email) {
  await signIn(page, server, email);
  await page.goto('/today');
  await expect(button(page, 'Log diaper')).toBeVisible();
}

const setVisibility = (page, value) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test("an open phone shows the other's entry by itself, and stops listening in the background", async ({
  page,
  newPhone,
  server,
}) => {
  const { email, logMeal } = await aDiary(server);
  const other = await newPhone();
  for (const phone of [page, other]) await openToday(phone, server, email);

  const waitsAgain = other.waitForResponse(WAIT).then(() => other.waitForRequest(WAIT));
  await button(page, 'Log diaper').click();
  await field(page, 'Wet').click();
  await saveEntry(page);
  await expect(other.getByRole('button', { name: /^Diaper.*Wet/ })).toBeVisible();
  await waitsAgain;

  await Promise.all([
    other.waitForEvent('requestfailed', (request) => WAIT.test(request.url())),
    setVisibility(other, 'hidden'),
  ]);
  await logMeal('Mango');
  await expect(shown(page, 'Mango')).toBeVisible();
  await expect(shown(other, 'Mango')).toBeHidden();
  await setVisibility(other, 'visible');
  await expect(shown(other, 'Mango')).toBeVisible();
  await logMeal('Lentils');
  await expect(shown(other, 'Lentils')).toBeVisible();
});

test.describe(() => {
  test.use({ hasTouch: true });

  test('pulling Today down syncs, presses nothing under the finger, and says when it fails', async ({
    page,
    context,
    server,
  }) => {
    const { email, logMeal } = await aDiary(server);
    await page.route(WAIT, (route) => route.fulfill({ status: 404 }));
    await openToday(page, server, email);
    await page.waitForLoadState('networkidle');
    const devtools = await context.newCDPSession(page);
    const tile = await button(page, 'Log diaper').boundingBox();
    async function drag(down) {
      const touch = (type, ...offsets) =>
        devtools.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: offsets.map((offset) => ({ x: tile.x + 20, y: tile.y + 10 + offset })),
        });
      await touch('touchStart', 0);
      for (let step = 1; step <= 10; step++) await touch('touchMove', (down * step) / 10);
      await touch('touchEnd');
    }

    await logMeal('Mango');
    await drag(40);
    await expect(shown(page, 'Mango')).toBeHidden();
    await drag(200);
    await expect(shown(page, 'Mango')).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.route('**/api/sync/pull*', (route) => route.abort());
    await drag(200);
    await expect(shown(page, /^Not refreshed\. The server cannot be reached/)).toBeVisible();
    await button(page, 'Log diaper').tap();
    await expect(page.getByRole('dialog')).toBeVisible();
  });
});

test('a lost phone is removed with its passkey, stops at once, and cannot sign in again', async ({
  page,
  newPhone,
  server,
}) => {
  const { email } = await aDiary(server);
  const lost = await newPhone({ userAgent: devices['Pixel 7'].userAgent });
  await addPasskeyStore(lost);
  await signIn(lost, server, email);
  await lost.goto('/settings');
  await button(lost, 'Add a passkey').click();
  await expect(shown(lost, 'Passkey from Chrome on Android')).toBeVisible();

  await signIn(page, server, email);
  await page.goto('/settings');
  const list = page.getByRole('list', { name: 'Devices' });
  await expect(list.getByRole('listitem')).toHaveText([/This device/, /Chrome on Android/, /Unnamed device/]);
  await expectAccessible(page);
  await list.getByRole('button', { name: /^Remove Chrome on Android/ }).click();
  await button(page, 'Remove it and all passkeys').click();

  await expect(lost).toHaveURL(/\/sign-in$/);
  await button(lost, 'Use a passkey').click();
  await expect(shown(lost, 'That passkey belongs to no account here')).toBeVisible();
  await expect(page.getByText('Chrome on Android')).toHaveCount(0);
  await doubleTheText(page);
  await expectNothingCutOff(list);

  await page.route('**/api/account/devices/*', (route) => route.abort());
  await list.getByRole('button', { name: /^Remove Unnamed device/ }).click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(list.getByRole('alert')).toHaveText(/could not be reached/);
});

test('a server that is stopped answers the phones that wait, and does not cut them off', async () => {
  const server = await startServer();
  const headers = { Authorization: `Bearer ${(await signInByApi(server, server)).token}` };
  const waits = Array.from({ length: WAITS_PER_ACCOUNT + 1 }, () => fetch(`${server.url}/api/sync/wait`, { headers }));
  // The one too many is refused once all the others are being held.
  await Promise.race(waits).finally(server.stop);
  const statuses = (await Promise.all(waits)).map(({ status }) => status);
  expect(statuses.sort()).toEqual([429, ...Array(WAITS_PER_ACCOUNT).fill(503)]);
  expect(server.output()).toContain('"msg":"stopped"');
});
