import { readFileSync } from 'node:fs';

import { aCard, aChild, anEvent } from '../test/records';
import { addChild, button, chooseRestoreFile, diaryFile, field, restoreDiary } from './support/app';
import { expect, test } from './support/fixtures';

const entries = (page) => page.getByRole('group', { name: 'Today’s entries' }).getByRole('button');

test('Acceptance check 1: a fresh install shows the empty prompt on Today, which leads to Add child', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Continue offline').click();
  await page.goto('/');
  await button(page, 'Today').click();
  await expect(page.getByText('Add your first child to start logging.')).toBeVisible();
  await button(page, 'Add child').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await field(page, 'Name').fill('Ada');
  await button(page, 'Save').click();
  await expect(button(page, 'Ada, switch child')).toBeVisible();
});

test("Acceptance check 4: one child's bottle is not on the other's Today", async ({ page }) => {
  await addChild(page, 'Bo');
  await addChild(page, 'Ada');
  await button(page, 'Log bottle').click();
  await field(page, 'Amount').fill('120');
  await button(page, 'Save').click();
  await expect(entries(page)).toHaveText([/Bottle.*120\sml/]);

  await button(page, 'Ada, switch child').click();
  await button(page, 'Bo').click();
  await expect(page.getByText('Nothing logged for Bo today.')).toBeVisible();
  await page.reload();
  await button(page, 'Bo, switch child').click();
  await button(page, 'Ada').click();
  await expect(entries(page)).toHaveCount(1);
});

test('a profile keeps every field, refuses a future birth date, and asks before its changes are dropped', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-09-15T10:00:00Z');
  await addChild(page, 'Ada', ['Peanut']);
  await page.goto('/children');
  await button(page, 'Edit Ada').click();
  await field(page, 'Birth date').fill('2026-09-16');
  await field(page, 'Female').click();
  await field(page, 'Formula').fill('Amino acid formula');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The birth date is in the future.');
  await field(page, 'Birth date').fill('2026-03-02');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Ada, 6 months, Peanut')).toBeVisible();

  // The address follows a step back a moment later.
  await page.waitForURL('/children');
  await page.reload();
  await button(page, 'Edit Ada').click();
  await expect(field(page, 'Female')).toBeChecked();
  await expect(field(page, 'Formula')).toHaveValue('Amino acid formula');
});

test('an entry opens in detail, and comes back whole after Delete and Undo', async ({ page }) => {
  const child = aChild();
  await restoreDiary(page, {
    children: [child],
    events: [anEvent(child, 'symptom', { suspectedFood: 'Egg', note: '<b>red</b>' })],
  });
  await page.goto('/today');
  await entries(page).click();
  await expect(page.getByText('Mild (2 of 5)', { exact: true })).toBeVisible();
  await button(page, 'Delete').click();
  await expect(page.getByText('Nothing logged for Ada today.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(entries(page)).toHaveText([/Rash.*Suspected: Egg.*<b>red<\/b>/]);
});

test('Today turns over at midnight, and lists an overnight sleep on both days', async ({ page }) => {
  const child = aChild();
  const sleep = anEvent(child, 'sleep', { startAt: '2026-01-10T22:00:00Z', endAt: '2026-01-11T00:10:00Z' });
  await restoreDiary(page, {
    children: [child],
    events: [anEvent(child, 'mood', { startAt: '2026-01-10T09:00:00Z' }), sleep],
  });
  await page.clock.install({ time: '2026-01-10T23:57:00Z' });
  await page.goto('/today');
  await expect(entries(page)).toHaveText([/Sleep.*22:00 – 00:10/, /Mood/]);
  await page.clock.runFor('03:00');
  await expect(page.getByText('Sunday 11 January')).toBeVisible();
  await expect(entries(page)).toHaveText([/Sleep.*10 Jan, 22:00 – 00:10/]);
});

test('a second tab explains itself, and takes over with everything once the first is closed', async ({
  page,
  context,
}) => {
  await addChild(page, 'Ada');
  const second = await context.newPage();
  await second.goto('/today');
  await expect(second.getByText('The diary is open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, 'Ada, switch child')).toBeVisible();
});

test('a deleted child takes its card along, and both come back from an export', async ({ page, newPhone }) => {
  const child = aChild();
  await restoreDiary(page, { children: [child], events: [anEvent(child, 'meal')], cards: [aCard(child)] });
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const zip = { name: 'export.zip', mimeType: 'application/zip', buffer: readFileSync(await (await download).path()) };

  await page.goto(`/child/${child.id}`);
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Add your first child to start logging.')).toBeVisible();
  await page.waitForURL('/today');
  await page.goto('/settings');
  await chooseRestoreFile(page, zip);
  await button(page, 'Bring back').click();
  await expect(page.getByText('Restored: 3 added, 0 updated, 0 kept, 0 skipped.')).toBeVisible();

  const other = await newPhone();
  await other.goto('/settings');
  await chooseRestoreFile(other, zip);
  await expect(other.getByText(/^Restored: 3 added/)).toBeVisible();
});

test('a file with one bad record is refused with its place, and changes nothing', async ({ page }) => {
  const child = aChild();
  await page.goto('/settings');
  await chooseRestoreFile(
    page,
    diaryFile({ children: [child], events: [{ ...anEvent(child, 'bottle'), volumeMl: 1001 }] }),
  );
  await expect(page.getByRole('alert')).toHaveText(
    'Record 1 of “events” has a fault in “volumeMl”. This is too high. The limit is 1000. Nothing was changed.',
  );
  await page.goto('/today');
  await expect(page.getByText('Add your first child to start logging.')).toBeVisible();
});
