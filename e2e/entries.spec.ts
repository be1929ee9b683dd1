import { anEvent } from '../test/records';
import { button, doubleTheText, expectAccessible, field } from './support/app';
import { choice, openToday, saveEntry, sheet } from './support/entries';
import { expect, test } from './support/fixtures';

const TYPES = ['diaper', 'symptom', 'sleep', 'meal', 'bottle', 'mood', 'growth'];
const NOON = new Date('2027-01-06T12:00:20Z');

const earlier = (child) => [
  anEvent(child, 'meal', { startAt: '2027-01-05T17:30:00Z', foods: ['Oats', 'Pear'] }),
  anEvent(child, 'bottle', { startAt: '2027-01-05T19:00:00Z', productName: 'Amino acid formula' }),
  anEvent(child, 'growth', { startAt: '2027-01-02T10:00:00Z' }),
];

async function openAtNoon(page, eventsOf = earlier) {
  await page.clock.install({ time: NOON });
  await openToday(page, eventsOf);
  await page.clock.setSystemTime(NOON);
}

const row = (page, words) => page.getByRole('main').getByRole('button', { name: words });

test('Acceptance check 2: the Symptom form opens on the current date and time', async ({ page }) => {
  await openToday(page);
  await button(page, 'Log symptom').click();
  const shown = `${await field(page, 'Date').inputValue()}T${await field(page, 'Time').inputValue()}`;
  const behind = await page.evaluate((wallClock) => Date.now() - new Date(wallClock).getTime(), shown);
  // The form shows whole minutes, and reading it takes a moment.
  expect(Math.floor(behind / 60_000)).toBeLessThanOrEqual(1);
  expect(behind).toBeGreaterThanOrEqual(0);
});

test('Acceptance check 3: a sleep that ends before it starts is refused, and nothing is saved', async ({ page }) => {
  await openAtNoon(page);
  await button(page, 'Log sleep').click();
  await field(page, 'Time').fill('10:00');
  await field(page, 'End time').fill('09:00');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('The end is before the start.');
  await page.reload();
  await expect(button(page, 'Log sleep')).toContainText('None yet');
});

test.describe('taps from Today', () => {
  const JOBS = [
    ['The last bottle again', 1, ['Repeat last bottle'], /Bottle.*120 ml/],
    ['A bottle through its form', 2, ['Log bottle', 'Save'], /Bottle.*120 ml/],
    ['A wet diaper', 1, ['Add wet diaper'], /Diaper.*Wet/],
    ['Any other diaper', 3, ['Log diaper', 'Both', 'Save'], /Diaper.*Wet and dirty/],
    ['A diaper with stool', 4, ['Log diaper', 'Dirty', 'Mucus', 'Save'], /Diaper.*Mucus/],
    ['A recent meal again', 3, ['Log meal', 'Repeat Oats, Pear', 'Save'], /Meal.*Oats, Pear/],
    ['A symptom with severity', 4, ['Log symptom', 'Rash', 'Severity 3', 'Save'], /Symptom.*Rash.*Moderate/],
    ['A bottle 30 minutes ago', 3, ['Log bottle', '30 min ago', 'Save'], /Bottle.*11:30|11:30.*Bottle/],
  ];

  for (const [job, taps, names, saved] of JOBS) {
    test(`${job}: ${taps}`, async ({ page }) => {
      await openAtNoon(page);
      await page.evaluate(() => addEventListener('pointerup', () => (window.taps = (window.taps ?? 0) + 1), true));
      for (const name of names) {
        const target = field(page, name);
        await expect(target, `${name} needs no scrolling`).toBeInViewport({ ratio: 0.95 });
        await target.click();
      }
      await expect(row(page, saved)).toHaveCount(1);
      expect(await page.evaluate(() => window.taps)).toBe(taps);
    });
  }
});

test('three quick taps on Save make one entry, and reach nothing behind the sheet', async ({ page }) => {
  await openAtNoon(page);
  await button(page, 'Log bottle').click();
  await button(page, 'Save').click({ clickCount: 3, delay: 20 });
  await expect(page.getByText('Bottle saved for Ada')).toHaveCount(1);
  await expect(row(page, /Bottle.*120 ml/)).toHaveCount(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(row(page, /Bottle.*120 ml/)).toHaveCount(0);
});

test('a half-filled form outlives the app, and is resumed at its own time', async ({ page }) => {
  await openAtNoon(page);
  await button(page, 'Log symptom').click();
  await choice(page, 'Hives').click();
  await field(page, 'Note').fill('On the neck');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.clock.setSystemTime(new Date('2027-01-07T07:30:00Z'));
  await page.reload();

  await button(page, 'Log symptom').click();
  await expect(field(page, 'Time')).toHaveValue('07:30');
  await expect(field(page, 'Note')).toHaveValue('');
  await button(page, 'Resume').click();
  await expect(field(page, 'Time')).toHaveValue('12:00');
  await expect(field(page, 'Note')).toHaveValue('On the neck');
  await expect(choice(page, 'Hives')).toBeChecked();
});

test('the keyboard alone logs an entry; the focus stays in the sheet and then goes back', async ({ page }) => {
  await openAtNoon(page);
  await button(page, 'Log mood').press('Enter');
  await expect(sheet(page).getByRole('heading')).toBeFocused();
  await expect(button(page, 'Log mood')).toHaveCount(0);
  for (let step = 0; step < 30; step++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.closest('[role=main], [role=navigation]'))).toBeNull();
  }
  await choice(page, 'Fussy').press('Space');

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText('Discard your changes?')).toBeHidden();
  await button(page, 'Save').press('Enter');
  await expect(row(page, /Mood.*Fussy/)).toBeVisible();
  await expect(button(page, 'Log mood')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(sheet(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Log mood')).toBeFocused();
});

test('a date can be typed digit by digit, and a half-typed one is never taken', async ({ page }) => {
  await openAtNoon(page);
  await button(page, 'Log bottle').click();
  await field(page, 'Date').pressSequentially('12122026');
  await expect(field(page, 'Date')).toHaveValue('2026-12-12');
  await field(page, 'Date').press('Backspace');
  await field(page, 'Note').focus();
  await expect(field(page, 'Date')).toHaveValue('2026-12-12');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('not complete');
  await saveEntry(page);
  await expect(page.getByText('Bottle saved for Ada on 12 Dec 2026')).toBeVisible();
});

test('a half-typed end does not quietly leave a sleep running', async ({ page }) => {
  await openAtNoon(page);
  await button(page, 'Log sleep').click();
  await field(page, 'Time').fill('10:00');
  await field(page, 'End time').pressSequentially('11');
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText('not complete');
  await field(page, 'End time').fill('11:15');
  await saveEntry(page);
  await expect(row(page, /Sleep.*1 h 15 min/)).toBeVisible();
});

test('dragging the sheet down asks before it drops anything', async ({ page }) => {
  await openAtNoon(page);
  await button(page, 'Log mood').click();
  await choice(page, 'Happy').click();
  const { x, y, width } = await sheet(page).boundingBox();
  await page.mouse.move(x + width / 2, y - 8);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 600, { steps: 12 });
  await page.mouse.up();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Save')).toBeInViewport();
  await expect(choice(page, 'Happy')).toBeChecked();
});

test('severity 5 shows the reminder, and the form is still there after the allergy card', async ({ page }) => {
  await openAtNoon(page);
  await button(page, 'Log symptom').click();
  await choice(page, 'Swelling').click();
  await choice(page, 'Severity 5').click();
  await expect(page.getByText(/emergency services/)).toBeInViewport();
  await button(page, 'Show allergy card').click();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Back').click();
  await expect(choice(page, 'Swelling')).toBeChecked();
  await saveEntry(page);
  await expect(row(page, /Symptom.*Swelling.*Severe/)).toBeVisible();
});

test.describe('in English, in Germany', () => {
  test.use({ locale: 'en-DE', timezoneId: 'Europe/Berlin' });

  test('3 April at 15:05 has its month in letters and a 24-hour clock', async ({ page }) => {
    await page.clock.install({ time: new Date('2026-04-03T13:05:00Z') });
    await openToday(page);
    await button(page, 'Log mood').click();
    await expect(sheet(page)).toContainText(/Fri,? 3 Apr/);
    await expect(sheet(page)).toContainText('15:05');
  });
});

for (const [name, viewport, prepare] of [
  ['at 320 wide with 200% text', { width: 320, height: 568 }, doubleTheText],
  ['at 1280 wide', { width: 1280, height: 800 }, () => {}],
]) {
  test(`every form is accessible and fits ${name}, and a refusal is scrolled into sight`, async ({ page }) => {
    test.slow();
    await openAtNoon(page);
    await page.setViewportSize(viewport);
    await prepare(page);
    for (const type of TYPES) {
      await button(page, `Log ${type}`).click();
      await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
      if (['diaper', 'symptom', 'mood', 'growth'].includes(type)) {
        await button(page, 'Save').click();
        await expect(sheet(page).getByRole('alert').first()).toBeInViewport();
      }
      await expectAccessible(page);
      const cutOff = await sheet(page).evaluate((dialog) =>
        [...dialog.querySelectorAll('*')]
          .filter((part) => part.getBoundingClientRect().right > dialog.getBoundingClientRect().right + 1)
          .map((part) => part.textContent),
      );
      expect(cutOff).toEqual([]);
      await button(page, 'Close').click();
    }
  });
}
