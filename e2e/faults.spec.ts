import { chromium } from '@playwright/test';

import { aChild, anEvent } from '../test/records';
import { addChild, button, chooseRestoreFile, diaryFile, field } from './support/app';
import { launchOptions, PHONE } from './support/browser';
import { expect, test as base } from './support/fixtures';

// These need storage on disk, which outlives a crash and has a quota.
const test = base.extend({
  context: async ({ baseURL }, use, testInfo) => {
    const options = { ...launchOptions, ...PHONE, baseURL, serviceWorkers: 'block' };
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), options);
    await use(context);
    await context.close();
  },
});

const entries = (page) => page.getByRole('group', { name: 'Today’s entries' }).getByRole('button');
const bytesStored = (page) => page.evaluate(async () => (await navigator.storage.estimate()).usage);

function largeDiary() {
  const child = aChild({ name: 'Bo' });
  const at = (index) => new Date(Date.UTC(2020, 0, 1, index)).toISOString();
  return {
    children: [child],
    events: Array.from({ length: 30_000 }, (_, index) => anEvent(child, 'meal', { startAt: at(index) })),
  };
}

async function logOneEntry(page) {
  await addChild(page, 'Ada');
  await button(page, 'Add wet diaper').click();
  await expect(entries(page)).toHaveCount(1);
}

/** Asks the database's worker to stop for good once it has written this much more to its files. */
async function stallAfterWriting(page, bytes) {
  const [worker] = page.workers();
  await worker.evaluate((limit) => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    let written = 0;
    FileSystemSyncAccessHandle.prototype.write = function (data, options) {
      if ((written += data.byteLength) < limit) return write.call(this, data, options);
      console.log('stalled');
      for (;;);
    };
  }, bytes);
}

test('a crash in mid-restore, with part of it on disk, leaves the diary as it was', async ({ page, context }) => {
  await logOneEntry(page);
  await button(page, 'More').click();
  await button(page, 'Settings').click();
  const file = diaryFile(largeDiary());
  await stallAfterWriting(page, 8_000_000);
  const stalled = page.waitForEvent('console', {
    predicate: (message) => message.text() === 'stalled',
    timeout: 60_000,
  });
  await chooseRestoreFile(page, file);
  await stalled;
  const crashed = page.waitForEvent('crash');
  (await context.newCDPSession(page)).send('Page.crash').catch(() => {});
  await crashed;

  const reopened = await context.newPage();
  await reopened.goto('/today');
  await expect(entries(reopened)).toHaveText([/Diaper/]);
  await reopened.goto('/settings');
  await chooseRestoreFile(reopened, file);
  await expect(reopened.getByText('Restored: 30,001 added, 0 updated, 0 kept, 0 skipped.')).toBeVisible({
    timeout: 60_000,
  });
});

test('a reload while the database is busy waits for its files', async ({ page }) => {
  await logOneEntry(page);
  const busy = page.waitForEvent('console', (message) => message.text() === 'stalled');
  await stallAfterWriting(page, 1);
  await button(page, 'Log meal').click();
  await field(page, 'Note').fill('A draft');
  await busy;
  await page.reload();
  await expect(entries(page)).toHaveText([/Diaper/]);
});

test('full storage refuses a restore and a save, keeps the form, and loses nothing', async ({
  page,
  context,
  baseURL,
}) => {
  await logOneEntry(page);
  const storage = await context.newCDPSession(page);
  await storage.send('Storage.overrideQuotaForOrigin', {
    origin: baseURL,
    quotaSize: (await bytesStored(page)) + 2_000_000,
  });
  await page.goto('/settings');
  await chooseRestoreFile(page, diaryFile(largeDiary()));
  await expect(page.getByRole('alert')).toContainText('free space. Nothing was changed.', { timeout: 60_000 });

  await storage.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.goto('/today');
  await button(page, 'Log bottle').click();
  await field(page, 'Amount').fill('90');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');

  await storage.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await button(page, 'Save').click();
  await expect(entries(page)).toHaveText([/Bottle.*90/, /Diaper/]);
  await page.goto('/children');
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveCount(1);
});
