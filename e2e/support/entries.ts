import { expect } from '@playwright/test';

import { aChild } from '../../test/records';
import { button, restoreDiary } from './app';

export const sheet = (page) => page.getByRole('dialog').filter({ has: button(page, 'Save') });
export const choice = (page, name) => page.getByRole('dialog').getByLabel(name, { exact: true });

/** Opens Today for a child named Ada, with the events that `eventsOf` makes for her. */
export async function openToday(page, eventsOf = (_child) => []) {
  const child = aChild();
  await restoreDiary(page, { children: [child], events: eventsOf(child) });
  await page.goto('/today');
  await expect(button(page, 'Log bottle')).toBeVisible();
}

export async function saveEntry(page) {
  await button(sheet(page), 'Save').click();
  await expect(sheet(page)).toBeHidden();
}
