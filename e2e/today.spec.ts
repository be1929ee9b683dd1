import { EVENT_TYPES } from '../domain/records/event';
import { aChild, anEvent } from '../test/records';
import { addChild, button, doubleTheText, field, restoreDiary } from './support/app';
import { openToday, sheet } from './support/entries';
import { expect, test } from './support/fixtures';
import { asPhone } from './support/keyboard';

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const usual = (child) => [
  anEvent(child, 'meal', { startAt: minutesAgo(200), foods: ['Oats', 'Pear'] }),
  anEvent(child, 'bottle', { startAt: minutesAgo(0), volumeMl: 150, productName: 'Amino acid formula' }),
];
const asleep = (child) => [...usual(child), anEvent(child, 'sleep', { startAt: minutesAgo(90) })];
const entries = (page) => page.getByRole('group', { name: 'Today’s entries' }).getByRole('button');

const REQUIRED = {
  diaper: ['Wet', 'Both'],
  symptom: ['Rash', 'Wheeze', 'Severity 5'],
  sleep: ['End time', 'Just woke'],
  meal: ['Food'],
  bottle: ['Amount'],
  mood: ['Upset'],
  growth: ['Weight', 'Height', 'Head circumference'],
  medicine: ['Medicine'],
  breastfeed: ['Left minutes', 'Right minutes'],
};

test('between a phone’s insets, Today’s first view is whole, and so are each form’s required fields', async ({
  page,
}) => {
  await openToday(page, usual);
  const phone = await asPhone(page, { width: 390, height: 844, top: 47, bottom: 34 });
  for (const control of [button(page, 'Log breastfeed'), button(page, 'Repeat last bottle'), entries(page).first()]) {
    await phone.expectInSight(control);
  }
  await expect(entries(page).first().getByText('150 ml')).toHaveCSS('font-variant-numeric', 'normal');

  for (const type of EVENT_TYPES) {
    await button(page, `Log ${type}`).click();
    for (const name of ['Date', 'Time', 'Now', ...REQUIRED[type], 'Save']) {
      await phone.expectInSight(field(sheet(page), name), `${type}: ${name}`);
    }
    const [date, now] = [await field(page, 'Date').boundingBox(), await button(page, 'Yesterday').boundingBox()];
    expect(now.y + now.height - date.y).toBeLessThanOrEqual(112);
    await button(page, 'Close').click();
  }
});

test.describe('a second tap', () => {
  test.use({ hasTouch: true });

  /** Taps, and gives a way to tap there again. The shield's time is stopped until then, so no test races it. */
  async function tapTwice(page, control) {
    const shield = page.locator('[data-second-tap-shield]');
    await expect(shield).toHaveCount(0);
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    await page.evaluate(() => {
      const watcher = new MutationObserver(() => {
        const shield = document.querySelector('[data-second-tap-shield]');
        shield?.getAnimations()[0].pause();
        if (shield) watcher.disconnect();
      });
      watcher.observe(document.body, { childList: true });
    });
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(shield).toHaveCount(1);
    return async () => {
      await page.touchscreen.tap(x + width / 2 + 6, y + height / 2 - 6);
      await shield.evaluate((cover) => cover.getAnimations()[0].play());
      await expect(shield).toHaveCount(0);
    };
  }

  test('acts on no sheet, dialog or tile that has come under the finger', async ({ page }) => {
    await openToday(page, asleep);
    let again = await tapTwice(page, button(page, 'End sleep'));
    await expect(button(page, 'End sleep')).toBeHidden();
    await again();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    for (const type of ['bottle', 'growth', 'symptom', 'mood']) {
      again = await tapTwice(page, button(page, `Log ${type}`));
      await button(page, 'Save').hover();
      await again();
      // An untouched form closes without a question.
      await button(page, 'Close').click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }

    again = await tapTwice(page, button(page, 'Ada, switch child'));
    await again();
    await expect(page.getByRole('dialog', { name: 'Whose diary?' })).toBeVisible();
  });

  test('counts on a control that has stayed, on its neighbour, and from the keyboard', async ({ page }) => {
    await openToday(page, usual);
    await button(page, 'Log bottle').click();
    await button(sheet(page), 'More').click({ clickCount: 3 });
    await button(page, '5 min ago').hover();
    const { x, y, width, height } = await button(page, '5 min ago').boundingBox();
    await page.touchscreen.tap(x + width - 4, y + height / 2);
    await page.touchscreen.tap(x + width + 6, y + height / 2);
    await expect(sheet(page).getByText(/^1[56] min ago$/)).toBeVisible();
    await expect(field(page, 'Amount')).toHaveValue('180');
    await button(page, 'Close').click();
    await button(page, 'Discard').press('Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('a toast covers no main control, whatever the size of the phone', async ({ page }) => {
  await openToday(page, asleep);
  const toast = page.getByRole('status').filter({ hasText: 'Wet diaper saved' }).locator('../..');
  const main = page.getByRole('button', { name: /^(Log |Add |Repeat last|End sleep|Allergy cards)/ });
  const covered = async () => {
    const bar = await toast.boundingBox();
    return main.evaluateAll(
      (controls, { x, y, width, height }) =>
        controls
          .filter((control) => {
            const { left, top, right, bottom } = control.getBoundingClientRect();
            return left < x + width && right > x && top < y + height && bottom > y;
          })
          .map((control) => control.ariaLabel),
      bar,
    );
  };

  for (const [width, height] of [
    [360, 640],
    [320, 568],
    [375, 667],
    [390, 844],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    await page.reload();
    await button(page, 'Add wet diaper').dispatchEvent('click');
    await expect(button(page, 'Undo')).toBeInViewport({ ratio: 1 });
    await expect.poll(covered, { message: `${width} × ${height}` }).toEqual([]);
  }
});

test('a profile’s tiles are chosen in its editor, and one always stays', async ({ page }) => {
  await addChild(page, 'Ada');
  await button(page, 'Add wet diaper').click();
  await expect(entries(page)).toHaveCount(1);
  await page.goto('/children');
  await button(page, 'Edit Ada').click();
  for (const chip of await page.getByRole('checkbox', { name: / tile$/ }).all()) await chip.click();
  await expect(page.getByRole('alert')).toHaveText('Keep at least one tile.');
  await field(page, 'Meal tile').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Ada')).toBeVisible();
  await page.goto('/today');
  await expect(field(page, 'Quick log').getByRole('button')).toHaveText([/Meal/, /Breastfeed/]);
  await expect(button(page, 'Add wet diaper')).toBeHidden();
  await expect(entries(page)).toHaveCount(1);
});

test('twins whose names differ only at the end are told apart at 320 wide', async ({ page }) => {
  await restoreDiary(page, { children: ['Anna', 'Ella'].map((end) => aChild({ name: `Featherstonehaugh ${end}` })) });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/today');
  const isWhole = (text) => text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight + 2;
  expect(
    await page
      .getByRole('heading')
      .getByText(/^Feather/)
      .evaluate(isWhole),
  ).toBe(true);
  await button(page, 'Log mood').click();
  expect(
    await sheet(page)
      .getByText(/^For Feather/)
      .evaluate(isWhole),
  ).toBe(true);
});

/** Runs in the page. Gives the words that stand on more than one line. */
function brokenWords(area) {
  const walker = document.createTreeWalker(area, NodeFilter.SHOW_TEXT);
  const broken = [];
  while (walker.nextNode()) {
    for (const { 0: word, index } of walker.currentNode.data.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  }
  return broken;
}

test('words stay whole at 200% text, on Today and in every form', async ({ page }) => {
  await openToday(page, asleep);
  await doubleTheText(page);
  for (const width of [320, 390]) {
    await page.setViewportSize({ width, height: 700 });
    expect.soft(await page.getByRole('main').evaluate(brokenWords), `Today at ${width}`).toEqual([]);
    for (const type of EVENT_TYPES) {
      await button(page, `Log ${type}`).press('Enter');
      if (type === 'symptom') await button(page, 'More symptoms').press('Enter');
      expect.soft(await sheet(page).evaluate(brokenWords), `${type} at ${width}`).toEqual([]);
      await button(page, 'Close').press('Enter');
    }
  }
});
