import { makeDiary } from '../bench/support/diary';
import { usual } from '../test/cardSamples';
import { aReport } from '../test/reports';
import { button, doubleTheText, expectAccessible, expectNothingCutOff, restoreDiary } from './support/app';
import { expect, test } from './support/fixtures';

const WINDOWS = {
  '390 wide': { width: 390, height: 844 },
  '320 wide': { width: 320, height: 568 },
  '320 wide at 200% text': { width: 320, height: 568, doubled: true },
  '1280 wide': { width: 1280, height: 800 },
};

const { children, events } = makeDiary(150, 7);
const { child, card } = usual({}, { ...children[0], name: 'Ada' });
const report = aReport(child);

/** Each path, with something that is there once it has loaded. The entry forms and content screens have their own. */
const SCREENS = {
  '/welcome': 'Continue offline',
  '/sign-in': 'Send code',
  '/today': 'Repeat last bottle',
  [`/entry/${events.at(-1).id}`]: 'Edit',
  '/history': 'Add entry',
  '/charts': '7 days',
  '/more': 'Settings',
  '/children': 'Add child',
  [`/child/${child.id}`]: 'Delete',
  '/cards': 'New card',
  [`/cards/show/${child.id}`]: 'Share',
  [`/cards/${card.id}`]: 'Share image',
  [`/cards/edit/${child.id}/${card.id}`]: 'Save',
  '/growth': 'Back',
  '/reports': 'Generate PDF',
  [`/reports/${report.id}`]: 'Save to Files',
  '/settings': 'Restore',
};

for (const [name, { doubled, ...viewport }] of Object.entries(WINDOWS)) {
  test(`every screen is accessible and whole, ${name}`, async ({ page }, testInfo) => {
    test.slow();
    await page.setViewportSize(viewport);
    await restoreDiary(page, { children: [child], events, cards: [card], reports: [report] });
    for (const [index, [path, control]] of Object.entries(SCREENS).entries()) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(button(page, control)).toBeVisible();
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        if (doubled) await doubleTheText(page);
        await expectAccessible(page);
        await page.screenshot({ path: testInfo.outputPath(`${String(index).padStart(2, '0')}.png`) });
        await expectNothingCutOff(page.getByRole('main'));
      });
    }
  });
}

/** Presses Tab until the named control has the focus, then `key`. */
async function reach(page, name, key = 'Enter') {
  await page.getByLabel(name, { exact: true }).filter({ visible: true }).first().waitFor();
  const focusedName = () => page.evaluate(() => document.activeElement.getAttribute('aria-label'));
  for (let presses = 0; (await focusedName()) !== name; presses++) {
    expect(presses, `Tab reaches ${name}`).toBeLessThan(80);
    await page.keyboard.press('Tab');
    // The focus never goes to a screen that is out of sight.
    expect(
      await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]')?.outerHTML.slice(0, 200)),
    ).toBeUndefined();
  }
  if (key) await page.keyboard.press(key);
}

test('the keyboard alone adds a child, shares a card, reads History and Charts, and makes a report', async ({
  page,
}) => {
  await page.goto('/');
  await reach(page, 'Continue offline');
  await reach(page, 'Add child');
  await reach(page, 'Name', null);
  await page.keyboard.type('Ada');
  await reach(page, 'Peanut', 'Space');
  await reach(page, 'Save');
  await reach(page, 'Add wet diaper');

  await reach(page, 'Allergy cards');
  await reach(page, 'New card');
  await reach(page, 'Save');
  await reach(page, 'Wallet', 'Space');
  const download = page.waitForEvent('download');
  await reach(page, 'Share image');
  expect((await download).suggestedFilename()).toBe('Ada wallet allergy card.png');

  await page.goto('/today');
  await reach(page, 'History');
  await expect(page.getByRole('button', { name: /^Diaper, / })).toBeVisible();
  await reach(page, 'Charts');
  await reach(page, '30 days');
  await reach(page, 'More');
  await reach(page, 'Reports');
  await reach(page, 'Generate PDF');
  await expect(page.getByText(/^PDF ready, with 1 entry/)).toBeVisible();
});
