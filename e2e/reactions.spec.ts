import { aChild, anEvent } from '../test/records';
import { button, doubleTheText, expectAccessible, expectNothingCutOff, field, restoreDiary } from './support/app';
import { choice, saveEntry, sheet } from './support/entries';
import { expect, test } from './support/fixtures';
import { twoPhones } from './support/twoPhones';

const NOON = new Date('2027-01-06T12:00:20Z');
const child = aChild({
  medicines: [
    { name: 'Cetirizine', dose: '2.5 ml', keptAt: 'Kitchen cupboard' },
    { name: 'Adrenaline pen', dose: '150 mcg', keptAt: 'Changing bag', expiresOn: '2026-12-31' },
  ],
});
const events = [
  anEvent(child, 'medicine', { startAt: '2027-01-05T19:00:00Z', medicine: 'Cetirizine', dose: '2.5 ml' }),
  anEvent(child, 'bottle', { startAt: '2027-01-06T07:00:00Z', productName: 'Amino acid formula' }),
  anEvent(child, 'meal', { startAt: '2027-01-06T11:40:00Z', foods: ['Egg', 'Toast'] }),
  anEvent(child, 'breastfeed', { startAt: '2027-01-06T11:45:00Z' }),
];

async function openAtNoon(page) {
  await page.clock.install({ time: NOON });
  await restoreDiary(page, { children: [child], events });
  await page.goto('/today');
  await page.clock.setSystemTime(NOON);
}

for (const [job, taps, names, saved] of [
  ['A usual medicine', 3, ['Log medicine', 'Cetirizine', 'Save'], /^Medicine, 12:00, Cetirizine · 2.5 ml/],
  [
    'A reaction with its food and a usual medicine',
    7,
    ['Log symptom', 'Hives', 'Severity 3', 'Egg', 'Medicine given', 'Cetirizine', 'Save'],
    /Hives.*Suspected: Egg \(20 min before\), Given: Cetirizine 2.5 ml at 12:00/,
  ],
]) {
  test(`${job}: ${taps} taps from Today`, async ({ page }) => {
    await openAtNoon(page);
    await page.evaluate(() => addEventListener('pointerup', () => (window.taps = (window.taps ?? 0) + 1), true));
    for (const name of names) {
      await expect(field(page, name), `${name} needs no scrolling`).toBeInViewport({ ratio: 0.95 });
      await field(page, name).click();
    }
    await expect(page.getByRole('main').getByRole('button', { name: saved })).toHaveCount(1);
    expect(await page.evaluate(() => window.taps)).toBe(taps);
  });
}

test('required fields and the urgent signs are in the first view between a phone’s insets', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  await openAtNoon(page);
  for (const [type, names] of [
    ['symptom', ['Same time as last meal', 'Rash', 'Wheeze', 'Pale or floppy', 'Severity 5']],
    ['medicine', ['Cetirizine', 'Medicine']],
    ['diaper', ['Both']],
  ]) {
    await button(page, `Log ${type}`).click();
    for (const name of names) await expect(choice(page, name)).toBeInViewport({ ratio: 0.99 });
    await button(page, 'Close').click();
  }
});

test('a dose that takes an earlier reaction’s time shows it, with Given now in sight', async ({ page }) => {
  await openAtNoon(page);
  for (const name of ['Log symptom', 'Yesterday', 'Wheeze', 'Medicine given', 'Cetirizine'])
    await field(page, name).click();
  for (const name of ['Time given', 'Given now']) await expect(field(page, name)).toBeInViewport({ ratio: 0.95 });
});

test('a reaction with every part open is accessible, and fits 320 wide with 200% text', async ({ page }) => {
  await openAtNoon(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTheText(page);
  await button(page, 'Log symptom').click();
  for (const name of ['More symptoms', 'Wheeze', 'End', 'Medicine given', 'Cetirizine'])
    await choice(page, name).click();
  await expectAccessible(page);
  await expectNothingCutOff(sheet(page));
});

test('the other parent’s dose shows in a Medicine form that is open', async ({ page, newPhone, server }) => {
  test.slow();
  const other = await twoPhones({ page, newPhone, server }, { children: [child] });
  for (const phone of [page, other]) {
    await phone.goto('/today');
    await button(phone, 'Log medicine').click();
    await choice(phone, 'Cetirizine').click();
  }
  await expect(choice(page, 'Cetirizine')).toContainText('No dose logged');
  await saveEntry(other);
  await expect(choice(page, 'Cetirizine')).toContainText('Last given', { timeout: 90_000 });
});
