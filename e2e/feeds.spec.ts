import { aChild, anEvent } from '../test/records';
import { button, doubleTheText, expectAccessible, expectNothingCutOff, field, restoreDiary } from './support/app';
import { saveEntry, sheet } from './support/entries';
import { expect, test } from './support/fixtures';
import { twoPhones } from './support/twoPhones';

const child = aChild({ allergens: ['Egg', 'Wheat'], formulaName: 'Amino acid formula' });
const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const meal = (hours, foods, fields = {}) => anEvent(child, 'meal', { startAt: hoursAgo(hours), foods, ...fields });
const records = {
  children: [child],
  events: [
    meal(30, ['Oat porridge', 'Pear']),
    meal(29, ['Toast', 'Avocado'], { foodDetails: [{ food: 'Toast', allergens: ['Wheat'] }] }),
    meal(28, ['Rice', 'Chicken', 'Carrot']),
    meal(27, ['Latte', 'Omelette'], { byParent: true }),
    anEvent(child, 'bottle', { startAt: hoursAgo(26), productName: 'Amino acid formula' }),
    anEvent(child, 'breastfeed', { startAt: hoursAgo(25) }),
  ],
};

test('a timed breastfeed takes 3 taps, and the other phone can move and end one', async ({
  page,
  newPhone,
  server,
}) => {
  const other = await twoPhones({ page, newPhone, server }, records);
  await Promise.all([page.goto('/today'), other.goto('/today')]);
  for (const name of ['Log breastfeed', 'Start right', 'End breastfeed']) {
    await expect(button(page, name), `${name} needs no scrolling`).toBeInViewport({ ratio: 0.95 });
    await button(page, name).click();
  }
  await expect(page.getByText(/^Breastfeed of .* saved for Ada/)).toBeVisible();

  await button(page, 'Log breastfeed').click();
  await button(page, 'Start left').click();
  await expect(button(other, 'Timing left')).toBeVisible();
  await page.reload();
  await button(other, 'Switch to right').click();
  await expect(button(page, 'Timing right')).toBeVisible();
  await button(other, 'End breastfeed').click();
  await expect(button(page, 'End breastfeed')).toBeHidden();
});

test('the required fields are in the first view, between a phone’s insets', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await restoreDiary(page, records);
  await page.goto('/today');
  for (const [type, names] of [
    ['bottle', ['Amount', 'Amino acid formula']],
    ['meal', ['Food', 'Repeat Oat porridge, Pear']],
    ['breastfeed', ['Start left', 'Left minutes', 'Right minutes']],
  ]) {
    await button(page, `Log ${type}`).click();
    for (const name of names) await expect(field(sheet(page), name)).toBeInViewport({ ratio: 0.99 });
    await button(page, 'Close').click();
  }
});

test('a second milk, a food’s tags and the timer are accessible, and fit 320 wide with 200% text', async ({ page }) => {
  await restoreDiary(page, records);
  await page.goto('/today');
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTheText(page);
  async function expectFit(area) {
    await expectAccessible(page);
    await expectNothingCutOff(area);
  }

  await button(page, 'Log bottle').click();
  await button(page, 'Add a second milk').click();
  await field(page, 'Second amount').fill('30');
  await expectFit(sheet(page));
  await saveEntry(page);

  await button(page, 'Log meal').click();
  await button(page, 'Repeat Toast, Avocado').click();
  await button(page, 'Amount and tags of Toast').click();
  await expectFit(sheet(page));
  await saveEntry(page);

  await button(page, 'Log breastfeed').click();
  await button(page, 'Start left').click();
  await expect(sheet(page)).toBeHidden();
  await expectFit(page.getByRole('main'));
});
