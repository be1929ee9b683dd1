import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { aCard, aChild, anEvent } from '../test/records';
import { button, doubleTheText, expectAccessible, field, restoreDiary, shown } from './support/app';
import { saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { choosePhotos, sidewaysPhoto, storedPhotos } from './support/photo';
import { signIn } from './support/signIn';
import { cutOff, launchAndSync, reconnect, twoPhones, UP_TO_DATE } from './support/twoPhones';

// Most of these launch the app a dozen times, on two phones.
test.slow();

async function deleteChild(page, child) {
  await page.goto(`/child/${child.id}`);
  await button(page, 'Delete').click();
  await Promise.all([page.waitForResponse(/sync\/push/), button(page.getByRole('dialog'), 'Delete').click()]);
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('Acceptance check 5: a diaper with a photo saves offline, and both sync on reconnecting', async ({
    page,
    newPhone,
    server,
    context,
  }) => {
    const other = await twoPhones({ page, newPhone, server }, { children: [aChild()] });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.goto('/today');
    await button(page, 'Log diaper').click();
    await field(page, 'Wet').click();
    await choosePhotos(page, await sidewaysPhoto(page, { width: 400, height: 300 }));
    await expect(button(page, 'View photo 1 of 1')).toBeVisible();
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.goto('/settings');
    for (const text of ['Not synced', '1 change is waiting', '1 photo is waiting'])
      await expect(shown(page, text)).toBeVisible();
    await expectAccessible(page);
    await context.setOffline(false);
    await expect(shown(page, UP_TO_DATE)).toBeVisible();
    await expect(shown(page, /waiting|could not be uploaded/)).toHaveCount(0);

    await launchAndSync(other);
    expect(await storedPhotos(other)).toEqual(await storedPhotos(page));
    await other.goto('/today');
    await other.getByRole('button', { name: /Wet/ }).click();
    await expect(button(other, 'View photo 1 of 1').locator('img')).toBeVisible();
  });
});

test("Acceptance check 11: a deleted child's entries and cards are gone from a second device", async ({
  page,
  newPhone,
  server,
}) => {
  const [ada, ben] = [aChild(), aChild({ name: 'Ben' })];
  const events = [anEvent(ada, 'meal', { foods: ['Mango'] }), anEvent(ben, 'meal', { foods: ['Lentils'] })];
  const card = aCard(ada);
  const other = await twoPhones({ page, newPhone, server }, { children: [ada, ben], events, cards: [card] });
  await other.goto(`/entry/${events[0].id}`);
  await expect(shown(other, 'Mango')).toBeVisible();

  await deleteChild(page, ada);
  await other.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(other, 'Mango')).toBeHidden();

  for (const phone of [page, other]) {
    for (const [path, remains] of [
      ['/today', 'Lentils'],
      ['/history', 'Lentils'],
      ['/children', 'Ben'],
      ['/cards', 'No allergy card yet'],
    ]) {
      await phone.goto(path);
      await expect(shown(phone, remains).first()).toBeVisible();
      await expect(phone.getByText(/Ada|Mango|Nursery/)).toHaveCount(0);
    }
  }
});

test('a phone with unsynced entries for a deleted child says so, and exports them first', async ({
  page,
  newPhone,
  server,
}) => {
  const child = aChild();
  const other = await twoPhones({ page, newPhone, server }, { children: [child] });
  await cutOff(other);
  await other.goto('/today');
  await button(other, 'Log meal').click();
  await field(other, 'Food').fill('Mango');
  await saveEntry(other);
  await deleteChild(page, child);
  await reconnect(other);

  await other.goto('/today');
  await expect(shown(other, /Ada was deleted on another device. 1 entry or card here never synced/)).toBeVisible();
  await expectAccessible(other);
  const download = other.waitForEvent('download');
  await button(other, 'Export first').click();
  expect(strFromU8(unzipSync(readFileSync(await (await download).path()))['diary.json'])).toContain('Mango');

  await button(other, 'Remove Ada').click();
  await button(other.getByRole('dialog'), 'Remove').click();
  await expect(shown(other, 'Add your first child to start logging.')).toBeVisible();
  await launchAndSync(other);
});

test('a card changed on two phones is set side by side, and the choice reaches both', async ({
  page,
  newPhone,
  server,
}) => {
  const child = aChild({ allergens: ['Peanut'] });
  const [card, event] = [aCard(child), anEvent(child, 'bottle')];
  const other = await twoPhones({ page, newPhone, server }, { children: [child], events: [event], cards: [card] });
  await cutOff(other);
  await other.goto(`/entry/${event.id}`);
  await button(other, 'Edit').click();
  await field(other, 'Amount').fill('150');
  await saveEntry(other);
  for (const [phone, allergen, medication] of [
    [other, 'Egg', 'In the red bag'],
    [page, 'Sesame', ''],
  ]) {
    await phone.goto(`/cards/edit/${child.id}/${card.id}`);
    await button(phone, allergen).click();
    await field(phone, 'Medication').fill(medication);
    await button(phone, 'Save').click();
    await expect(button(phone, 'Share image')).toBeVisible();
  }
  await page.goto(`/entry/${event.id}`);
  await button(page, 'Delete').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await launchAndSync(page);
  await reconnect(other);
  await launchAndSync(other, 'Needs your attention');

  await other.goto('/today');
  await button(other, 'Allergy cards').click();
  for (const allergen of [/egg/i, /sesame/i]) await expect(shown(other, allergen).first()).toBeVisible();

  await other.goto('/today');
  await button(other, 'Review').click();
  for (const text of ['Peanut, Egg', 'Peanut, Sesame', '150 ml', /^Deleted$/])
    await expect(shown(other, text)).toBeVisible();
  await expectAccessible(other);
  await other.setViewportSize({ width: 320, height: 568 });
  await doubleTheText(other);

  await other.getByRole('button', { name: /Keep this: Bottle.*This device/ }).click();
  await button(other, 'Keep this: Nursery, This device').click();
  await expect(shown(other, 'Leave out Sesame?')).toBeVisible();
  await button(other, 'Leave out').click();
  await expect(shown(other, 'Nothing to settle')).toBeVisible();

  await launchAndSync(other);
  await launchAndSync(page);
  await page.goto(`/entry/${event.id}`);
  await expect(shown(page, '150 ml').first()).toBeVisible();
  await page.goto('/today');
  await button(page, 'Allergy cards').click();
  await expect(shown(page, 'In the red bag')).toBeVisible();
  await expect(shown(page, /sesame/i)).toHaveCount(0);
});

test('a record that the server refuses is shown with its cause, and Sync now offers it again', async ({
  page,
  server,
}) => {
  const child = aChild();
  await signIn(page, server);
  // As an older server would, with a rule that this app does not have.
  await page.route('**/sync/push', (route) =>
    route.continue({ postData: route.request().postData().replace('Europe/London', 'Europe/Nowhere') }),
  );
  await restoreDiary(page, { children: [child], events: [anEvent(child, 'bottle')] });
  await expect(shown(page, 'The server did not accept 1 item.')).toBeVisible();
  await button(page, 'Review').click();
  await expect(page.getByRole('button', { name: /Ada · Bottle/ })).toContainText('timeZone');
  await expectAccessible(page);

  await page.unroute('**/sync/push');
  await button(page, 'Back').click();
  await button(page, 'Sync now').click();
  await expect(shown(page, UP_TO_DATE)).toBeVisible();
});
