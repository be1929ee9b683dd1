import { expect } from '@playwright/test';

/** What the picture's tags say of where it was taken, as text that a test can search any output for. */
export const GPS_MARK = 'WGS-84 at home';

/** An Exif segment: "turn a quarter clockwise to view", and a GPS block. */
function exif() {
  const short = (value) => [value >> 8, value & 255];
  const long = (value) => [...short(value >> 16), ...short(value & 0xffff)];
  const tag = (id, type, count, value) => [...short(id), ...short(type), ...long(count), ...value];
  const directory = (...tags) => [...short(tags.length), ...tags.flat(), ...long(0)];
  const datum = [...Buffer.from(`${GPS_MARK}\0`)];
  const body = [
    ...Buffer.from('Exif\0\0MM\0*'),
    ...long(8),
    ...directory(tag(0x0112, 3, 1, [0, 6, 0, 0]), tag(0x8825, 4, 1, long(38))),
    ...directory(tag(1, 2, 2, [78, 0, 0, 0]), tag(2, 5, 3, long(80)), tag(0x12, 2, datum.length, long(104))),
    ...[51, 1, 28, 1, 40, 1].flatMap(long),
    ...datum,
  ];
  return Buffer.from([0xff, 0xe1, ...short(body.length + 2), ...body]);
}

/**
 * A JPEG as a phone held upright saves it: on its side, with tags. Seen upright it is blue above and green below, with
 * a white disc in the middle. Its grain makes it about as large as a real photo.
 */
export async function sidewaysPhoto(page, { width = 4032, height = 3024 } = {}) {
  const base64 = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      pen.fillStyle = '#3070e0';
      pen.fillRect(0, 0, size.width / 2, size.height);
      pen.fillStyle = '#30a050';
      pen.fillRect(size.width / 2, 0, size.width / 2, size.height);
      pen.fillStyle = 'white';
      pen.arc(size.width / 2, size.height / 2, size.height / 4, 0, 7);
      pen.fill();
      const pixels = pen.getImageData(0, 0, size.width, size.height);
      const { data } = pixels;
      for (let at = 0; at < data.length; at++) if (at % 4 < 3) data[at] += (Math.imul(at * at, 0x9e3779b1) >>> 27) - 16;
      pen.putImageData(pixels, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
    },
    { width, height },
  );
  const jpeg = Buffer.from(base64, 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exif(), jpeg.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

/** Answers the open form's "Choose photo" with these files. */
export async function choosePhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  await (await chooser).setFiles(files);
}

/** The bytes of every photo file that this browser holds. */
export async function storedPhotos(page) {
  const files = await page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('photos'));
    const blobs = await done(database.transaction('files').objectStore('files').getAll());
    database.close();
    return Promise.all(blobs.map(async (blob) => new Uint8Array(await blob.arrayBuffer())));
  });
  return files.map((bytes) => Buffer.from(bytes));
}

/** Where the test photo's blue and green halves, and the white disc between them, lie in a PNG. */
const measurePhoto = (page, png) =>
  page.evaluate(async (base64) => {
    const picture = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]));
    const pen = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
    pen.drawImage(picture, 0, 0);
    const { data, width, height } = pen.getImageData(0, 0, picture.width, picture.height);
    const extent = (matches, within = { left: 0, top: 0, right: width - 1, bottom: height - 1 }) => {
      const box = { left: width, top: height, right: 0, bottom: 0 };
      for (let y = within.top; y <= within.bottom; y++) {
        for (let x = within.left; x <= within.right; x++) {
          if (!matches(data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3))) continue;
          [box.left, box.right] = [Math.min(box.left, x), Math.max(box.right, x)];
          [box.top, box.bottom] = [Math.min(box.top, y), y];
        }
      }
      return box;
    };
    const near = (colour) => (pixel) => colour.every((value, index) => Math.abs(value - pixel[index]) < 12);
    const [blue, green] = [extent(near([48, 112, 224])), extent(near([48, 160, 80]))];
    const inside = { left: blue.left + 20, right: blue.right - 20, top: blue.top + 20, bottom: green.bottom - 20 };
    return { blue, green, disc: extent(([red]) => red > 200, inside) };
  }, png.toString('base64'));

/** A card's PNG holds `sidewaysPhoto`, upright and undistorted. */
export async function expectPhotoIn(page, png) {
  const { blue, green, disc } = await measurePhoto(page, png);
  expect(green.top - blue.top).toBeGreaterThan(100);
  expect(Math.abs(green.left - blue.left)).toBeLessThan(5);
  expect((disc.right - disc.left) / (disc.bottom - disc.top)).toBeCloseTo(1, 1);
}
