import { writeFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

export const button = (within, name) => within.getByRole('button', { name, exact: true });
export const field = (within, name) => within.getByLabel(name, { exact: true }).filter({ visible: true });
export const shown = (within, text) => within.getByText(text).filter({ visible: true });

/** Adds a child through the editor, and ends on its Today. */
export async function addChild(page, name, allergens = []) {
  await page.goto('/child');
  await field(page, 'Name').fill(name);
  for (const allergen of allergens) await field(page, allergen).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Log bottle')).toBeVisible();
}

/** Gives Settings a file to restore: a path, or `{ name, mimeType, buffer }`. */
export async function chooseRestoreFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore').click();
  await (await chooser).setFiles(file);
}

/** A `diary.json` on disk, among this test's own output. */
export function diaryFile(records) {
  const path = test.info().outputPath('diary.json');
  writeFileSync(path, JSON.stringify({ format: 1, ...records }));
  return path;
}

/** Loads `{ children, events, cards }` (see test/records.ts) through Restore, and ends on Settings. */
export async function restoreDiary(page, records) {
  await page.goto('/settings');
  await chooseRestoreFile(page, diaryFile(records));
  await expect(page.getByText(/^Restored/)).toBeVisible({ timeout: 300_000 });
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`)).toEqual(
    [],
  );
}

/** What a browser's or phone's largest usual text setting does. */
export const doubleTheText = (page) => page.evaluate(() => (document.documentElement.style.fontSize = '200%'));

/** No text inside `area` reaches past its right edge. A chart, which is read as one picture, may scroll. */
export async function expectNothingCutOff(area) {
  const cutOff = await area.evaluate((box) =>
    [...box.querySelectorAll('[dir=auto], input, textarea')]
      .filter(
        (part) =>
          !part.closest('[role=img]') && part.getBoundingClientRect().right > box.getBoundingClientRect().right + 1,
      )
      .map((part) => part.textContent),
  );
  expect(cutOff).toEqual([]);
}
