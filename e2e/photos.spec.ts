import { addChild, button, doubleTheText, expectAccessible, field } from './support/app';
import { launchOptions } from './support/browser';
import { expect, test } from './support/fixtures';
import { choosePhotos, GPS_MARK, sidewaysPhoto, storedPhotos } from './support/photo';

test.use({ launchOptions: { ...launchOptions, args: [...launchOptions.args, '--use-fake-device-for-media-stream'] } });

const SMALL = { width: 400, height: 300 };

async function openMood(page) {
  await button(page, 'Log mood').click();
  await field(page, 'Happy').click();
}

async function saveAndOpen(page) {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
  await page.getByRole('button', { name: /Happy/ }).click();
}

/** The size of the picture on show, and the strongest colour near its top and bottom edges. */
const describePicture = (image) =>
  image.evaluate(async (element) => {
    await element.decode();
    const { naturalWidth: width, naturalHeight: height } = element;
    const pen = new OffscreenCanvas(width, height).getContext('2d');
    pen.drawImage(element, 0, 0);
    const colourAt = (y) => {
      const [red, green, blue] = pen.getImageData(width / 2, y, 1, 1).data;
      if (Math.min(red, green, blue) > 240) return 'white';
      return blue > green ? 'blue' : 'green';
    };
    return { width, height, top: colourAt(5), bottom: colourAt(height - 5) };
  });

test.beforeEach(async ({ page }) => {
  await addChild(page, 'Ada');
  await openMood(page);
});

test('a sideways photo with a GPS tag is kept upright at 1600 px with no location, and shown full size', async ({
  page,
}) => {
  const photo = await sidewaysPhoto(page);
  expect(photo.buffer.includes(GPS_MARK)).toBe(true);
  await choosePhotos(page, photo);
  await expect(button(page, 'View photo 1 of 1')).toBeVisible();
  await expectAccessible(page);
  await saveAndOpen(page);

  await button(page, 'View photo 1 of 1').click();
  const viewer = page.getByRole('dialog', { name: 'Photo 1 of 1' });
  expect(await describePicture(viewer.locator('img'))).toEqual({
    width: 1200,
    height: 1600,
    top: 'blue',
    bottom: 'green',
  });
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'View photo 1 of 1')).toBeFocused();

  const [stored] = await storedPhotos(page);
  expect(stored.subarray(0, 3).toString('hex')).toBe('ffd8ff');
  expect([stored.includes(GPS_MARK), stored.includes('Exif')]).toEqual([false, false]);
});

test('a small transparent PNG keeps its size and gets a white ground', async ({ page }) => {
  const png = await page.evaluate(() => document.createElement('canvas').toDataURL().split(',')[1]);
  await choosePhotos(page, { name: 'clear.png', mimeType: 'image/png', buffer: Buffer.from(png, 'base64') });
  const picture = await describePicture(button(page, 'View photo 1 of 1').locator('img'));
  expect(picture).toEqual({ width: 300, height: 150, top: 'white', bottom: 'white' });
});

test('a file that is no picture is refused, and the entry still saves', async ({ page }) => {
  for (const [name, mimeType] of Object.entries({ 'rash.jpg': 'image/jpeg', 'rash.txt': 'text/plain' })) {
    await choosePhotos(page, { name, mimeType, buffer: Buffer.from('not a picture') });
    await expect(page.getByRole('alert').filter({ hasText: 'could not be read as a photo' })).toBeVisible();
  }
  await saveAndOpen(page);
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await storedPhotos(page)).toEqual([]);
});

test('an entry takes five photos, on a small screen with large text too', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTheText(page);
  await choosePhotos(page, Array(6).fill(await sidewaysPhoto(page, SMALL)));
  await expect(page.getByRole('alert').filter({ hasText: 'room for 5' })).toBeVisible();
  await button(page, 'View photo 5 of 5').click();
  await button(page, 'Next photo').click();
  await expect(page.getByRole('heading', { name: 'Photo 1 of 5' })).toBeVisible();
  // Escape closes the viewer alone, not the form beneath it.
  await page.keyboard.press('Escape');
  await button(page, 'Remove photo 2').click();
  await expect(button(page, 'View photo 4 of 4')).toBeVisible();
  await expect(button(page, 'Choose photo')).toBeVisible();
});

test('the camera takes a photo, even when the shutter is pressed at once', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await button(page, 'Take photo').click();
  await button(page, 'Take this photo').click();
  const { width } = await describePicture(button(page, 'View photo 1 of 1').locator('img'));
  expect(width).toBeGreaterThan(300);
});

test('on a phone that runs one camera at a time, the other camera takes a photo', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async () => {
      if (window.tracks.some((track) => track.readyState === 'live')) throw new DOMException('', 'NotReadableError');
      const stream = await open({ video: true });
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  await button(page, 'Take photo').click();
  await expect(button(page, 'Take this photo')).toBeEnabled();
  await button(page, 'Switch camera').click();
  await button(page, 'Take this photo').click();
  await expect(button(page, 'View photo 1 of 1')).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.tracks.some((track) => track.readyState === 'live'))).toBe(false);
});

test('a camera that another app holds is not said to be turned off', async ({ page }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toHaveText(/could not be started/);
});

test('a denied camera explains itself, and the entry still saves', async ({ page, context }) => {
  await context.grantPermissions([]);
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert').filter({ hasText: 'site settings' })).toBeVisible();
  await expectAccessible(page);
  await saveAndOpen(page);
  await expect(button(page, 'Edit')).toBeVisible();
});

test('the next launch erases a photo that was taken out of the form, and keeps the saved one', async ({ page }) => {
  await choosePhotos(page, Array(2).fill(await sidewaysPhoto(page, SMALL)));
  await button(page, 'Remove photo 2').click();
  expect(await storedPhotos(page)).toHaveLength(2);
  await saveAndOpen(page);
  await expect.poll(async () => (await storedPhotos(page)).length).toBe(1);
  await expect(button(page, 'View photo 1 of 1').locator('img')).toBeVisible();
});
