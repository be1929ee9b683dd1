// What is on show while sync cannot go on without someone.
import { aCard, aChild } from '../test/records';
import { button, doubleTheText, expectNothingCutOff, field, restoreDiary, shown } from './support/app';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('the copies of a conflict stand side by side on a small phone, and one under the other in large text', async ({
  page,
}) => {
  const child = aChild();
  const card = aCard(child);
  const editor = `/cards/edit/${child.id}/${card.id}`;
  await restoreDiary(page, { children: [child], cards: [card] });
  await page.goto(editor);
  await field(page, 'Medication').fill('Rucksack');
  // Gives the draft time to be stored.
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  const later = { ...card, medication: 'Drawer', updatedAt: new Date().toISOString() };
  await restoreDiary(page, { children: [child], cards: [later] });
  await page.goto(editor);
  await button(page, 'Save').click();
  await button(page, 'Choose a copy').click();

  await page.setViewportSize({ width: 320, height: 568 });
  const keep = page.getByRole('button', { name: /^Keep this/ });
  const columns = () => keep.evaluateAll((all) => new Set(all.map((one) => one.getBoundingClientRect().x)).size);
  await expect.poll(columns).toBe(2);
  await doubleTheText(page);
  await expect.poll(columns).toBe(1);
  await expectNothingCutOff(page.locator('body'));
});

test('a new phone says once that the server is too old, and does not ask to try its device list again', async ({
  page,
  server,
}) => {
  await page.route('**/sync/pull?*', (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/format=\d+/, 'format=99'),
    }),
  );
  await page.route('**/api/account/devices', (route) => route.continue({ url: `${server.url}/api/unknown` }));
  await signIn(page, server);
  await page.goto('/today');
  await expect(shown(page, 'Your diary could not be fetched')).toBeVisible();
  await expect(shown(page, 'the server is older than this app')).toHaveCount(1);
  await page.goto('/settings');
  await expect(shown(page, /^Devices and passkeys cannot be shown. The server is older/)).toBeVisible();
});
