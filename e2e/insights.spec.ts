import { aChild, anEvent } from '../test/records';
import { addChild, button, doubleTheText, expectAccessible, field, restoreDiary } from './support/app';
import { expect, test } from './support/fixtures';

const NOW = '2026-03-10T12:00:00Z';
const child = aChild({ birthDate: '2025-12-01' });
const at = (type, clock, fields = {}) => anEvent(child, type, { startAt: `2026-${clock}:00Z`, ...fields });
const sleep = (from, to) => at('sleep', from, { endAt: `2026-${to}:00Z` });
const rows = (page) => page.getByRole('button', { name: /^(Sleep|Meal|Bottle|Symptom|Mood), / });

async function open(page, path, events, children = [child]) {
  await page.clock.install({ time: NOW });
  await restoreDiary(page, { children, events });
  await page.goto(path);
}

/** Where each bar of a day's track starts and ends, in hours. */
const barsOf = (page, day) =>
  page.getByRole('img', { name: new RegExp(`^${day}\\. `) }).evaluate((track) => {
    const { left, width } = track.getBoundingClientRect();
    const hourAt = (x) => Math.round(((x - left) / width) * 24 * 10) / 10;
    return [...track.querySelectorAll('rect')]
      .map((bar) => bar.getBoundingClientRect())
      .map((box) => [hourAt(box.left), hourAt(box.right)]);
  });

test('Acceptance check 6: the timeline matches three days of sleep, and a night is split at midnight', async ({
  page,
}) => {
  await open(page, '/charts', [
    sleep('03-07T13:00', '03-07T14:30'),
    sleep('03-07T21:00', '03-08T05:30'),
    sleep('03-08T09:00', '03-08T18:00'),
    sleep('03-09T10:00', '03-09T12:00'),
    at('bottle', '03-08T06:00', { volumeMl: 540 }),
    at('bottle', '03-08T19:00', { isFormula: false }),
    at('symptom', '03-08T19:30', { severity: 3 }),
    at('bottle', '02-20T06:00'),
  ]);
  await button(page, '7 days').click();
  await expect(page.getByText(/^\d+ \w+: /)).toHaveText([
    '10 Mar: no entries',
    '9 Mar: 0 ml formula, 2 h sleep',
    '8 Mar: 540 ml formula, 14.5 h sleep, 120 ml other milk or drink',
    '7 Mar: 0 ml formula, 4.5 h sleep',
    '6 Mar: no entries',
    '5 Mar: no entries',
    '4 Mar: no entries',
  ]);
  expect(await barsOf(page, '7 Mar')).toEqual([
    [13, 14.5],
    [21, 24],
  ]);
  expect(await barsOf(page, '8 Mar')).toEqual([
    [0, 5.5],
    [9, 18],
  ]);
  expect(await barsOf(page, '9 Mar')).toEqual([[10, 12]]);
  await expect(page.getByRole('img', { name: 'Severity 3, Moderate: 1 entry' })).toBeVisible();
  await expectAccessible(page);
  await button(page, '30 days').click();
  await expect(page.getByText('20 Feb: 120 ml formula, 0 h sleep')).toBeVisible();
});

test('Charts with nothing logged says what to do', async ({ page }) => {
  await open(page, '/charts', []);
  await expect(page.getByText('Log a few days to see patterns.')).toBeVisible();
});

test('Acceptance check 7: 12 lb is stored as 5.44 kg and plotted', async ({ page }) => {
  await addChild(page, 'Ada');
  await page.goto('/settings');
  await button(page, 'Imperial').click();
  await page.goto('/growth');
  await button(page, 'Add measurement').click();
  await field(page, 'Weight').fill('12');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Weight chart: one measurement, 12 lb' }).locator('circle')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Metric').click();
  await page.goto('/growth');
  await expect(page.getByRole('img', { name: 'Weight chart: one measurement, 5.44 kg' })).toBeVisible();
  await page.getByRole('button', { name: /^Edit .*Weight 5\.44 kg/ }).click();
  await expect(field(page, 'Weight')).toHaveValue('5.44');
  await field(page, 'Weight').fill('5.5');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Weight chart: one measurement, 5.5 kg' })).toBeVisible();
});

test('growth points stand as far apart as their dates and weights', async ({ page }) => {
  const weighed = (day, weightKg, atVisit = false) => at('growth', `${day}T10:00`, { weightKg, atVisit });
  await open(page, '/growth', [
    weighed('01-05', 4),
    weighed('01-12', 5),
    weighed('02-02', 6),
    weighed('03-02', 6.5, true),
  ]);
  const chart = page.getByRole('img', { name: /^Weight chart: 4 measurements/ });
  await expect(chart.locator('circle')).toHaveCount(3);
  const [first, second, third] = await Promise.all(
    (await chart.locator('circle').all()).map((dot) => dot.boundingBox()),
  );
  expect((third.x - first.x) / (second.x - first.x)).toBeCloseTo(4, 1);
  expect((third.y - first.y) / (second.y - first.y)).toBeCloseTo(2, 1);
  await expect(page.getByText('Age in weeks')).toBeVisible();
  await expectAccessible(page);
});

test('History lists a night on both days, and filters by words, type, dates and child', async ({ page }) => {
  const sibling = aChild({ name: 'Ben', createdAt: '2026-02-01T00:00:00Z' });
  const events = [
    sleep('03-07T21:00', '03-08T05:30'),
    at('meal', '03-08T12:00', { foods: ['Crème fraîche'] }),
    at('bottle', '03-09T12:00', { note: 'Left 50%' }),
    anEvent(sibling, 'mood', { startAt: '2026-03-09T12:00:00Z' }),
  ];
  await open(page, '/history', events, [child, sibling]);
  await page.getByRole('radio', { name: 'Ada' }).click();
  await expect(rows(page)).toContainText(['Bottle', 'Meal', 'Sleep', 'Sleep']);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Yesterday', /8 Mar/, /7 Mar/]);

  for (const [words, found] of [
    ['CREME', [/Meal/]],
    ['%', [/Bottle/]],
    ['kiwi', []],
  ]) {
    await field(page, 'Search').fill(words);
    await expect(rows(page)).toHaveText(found);
  }
  await expect(page.getByText('No entries match.')).toBeVisible();
  await field(page, 'Search').fill('');

  await button(page, 'Filters').click();
  await field(page, 'From').fill('2026-03-08');
  await field(page, 'To').fill('2026-03-08');
  await expect(rows(page)).toHaveText([/Meal/, /Sleep/]);
  await page.getByRole('checkbox', { name: 'Sleep' }).click();
  await expect(rows(page)).toHaveText([/Sleep/]);
  await expectAccessible(page);
  await button(page, 'Clear filters').click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await expect(rows(page)).toHaveText([/Mood/]);
});

test('History scrolls to its oldest entry and back, holding only the rows nearby', async ({ page }) => {
  const notes = Array.from({ length: 200 }, (_, index) => `Number ${index}.`);
  const hoursAgo = (hours) => new Date(Date.parse(NOW) - hours * 3_600_000).toISOString();
  await open(
    page,
    '/history',
    notes.map((note, index) => anEvent(child, 'mood', { note, startAt: hoursAgo(index * 5) })),
  );
  await rows(page).first().hover();

  for (const direction of [1, -1]) {
    const seen = new Set();
    const scrollOn = async () => {
      const shown = (await rows(page).allTextContents()).map((text) => text.match(/Number \d+\./)[0]);
      expect(shown.length).toBeLessThan(120);
      expect(shown).toEqual(notes.filter((note) => shown.includes(note)));
      shown.forEach((note) => seen.add(note));
      // Scrolls only from rows that are drawn, as a reader would.
      if (await page.evaluate(() => document.elementFromPoint(200, 400).closest('[data-testid=history-page]') !== null))
        await page.mouse.wheel(0, direction * 700);
      return seen.size;
    };
    await expect.poll(scrollOn, { intervals: [50], timeout: 60_000 }).toBe(notes.length);
  }
});

test('History, Charts, Growth and Reports fit 320 wide with text at 200%', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await open(page, '/today', [
    sleep('03-07T21:00', '03-08T05:30'),
    at('growth', '03-08T10:00', { heightCm: 60.5, headCm: 40 }),
  ]);
  for (const [path, text] of [
    ['/history', '8 h 30 min'],
    ['/charts', 'Timeline'],
    ['/growth', 'Weight, kg'],
    ['/reports', 'Generate PDF'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(text).first()).toBeAttached();
    await doubleTheText(page);
    const cutOff = await page
      .getByRole('main')
      .evaluate((main) =>
        [...main.querySelectorAll('[dir=auto]')]
          .filter((text) => !text.closest('[role=img]') && text.getBoundingClientRect().right > 320)
          .map((text) => text.textContent),
      );
    expect(cutOff).toEqual([]);
  }
});
