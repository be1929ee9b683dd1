import { expect } from '@playwright/test';

import { restoreDiary, shown } from './app';
import { signIn } from './signIn';

export const UP_TO_DATE = 'Up to date';

/** Launches the app, which syncs, and waits until Settings says how that ended. */
export async function launchAndSync(page, standing = UP_TO_DATE) {
  await page.goto('/settings');
  await expect(shown(page, standing)).toBeVisible();
}

/** The app stays open and loads its screens, but no call reaches the server. */
export const cutOff = (page) => page.route('**/api/**', (route) => route.abort());
export const reconnect = (page) => page.unroute('**/api/**');

/** Two phones on one account, both with the records. Gives the second. */
export async function twoPhones({ page, newPhone, server }, records) {
  await restoreDiary(page, records);
  const email = await signIn(page, server);
  await launchAndSync(page);
  const other = await newPhone();
  await signIn(other, server, email);
  await launchAndSync(other);
  return other;
}
