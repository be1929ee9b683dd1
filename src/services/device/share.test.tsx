import fc from 'fast-check';

import { safeFileName } from '../../../domain/fileName';
import { files, isAndroid } from '../../../test/standIns/native/disk';
import { phone, savedFiles } from '../../../test/standIns/native/phone';
import { saveFile, shareFile, sweepSharedFiles } from './share';

const aFile = (name = 'a.pdf') => ({ name, mimeType: 'application/pdf', bytes: Uint8Array.of(1) });

test('one sheet opens at a time, and its file stays until the next launch', async () => {
  let close;
  phone.sheetCloses = new Promise((resolve) => (close = resolve));
  const first = shareFile(aFile());
  expect(await shareFile(aFile())).toBe(false);
  close();
  expect(await first).toBe(true);
  expect(phone.shared).toHaveLength(1);
  expect(files.has(phone.shared[0].path)).toBe(true);
  sweepSharedFiles();
  expect(files.has(phone.shared[0].path)).toBe(false);
});

test('any text gives a file that is shared under its name', async () => {
  const ascii = Array.from({ length: 128 }, (_, code) => `a${String.fromCharCode(code)}b`);
  for (const stem of [...ascii, ...fc.sample(fc.string({ unit: 'binary' }), { seed: 1, numRuns: 100 })]) {
    const name = safeFileName(stem, 'pdf');
    await shareFile(aFile(name));
    expect(phone.shared.at(-1).name).toBe(name);
  }
});

test('a file is saved through the share sheet on iOS, and on Android to a folder, if one is chosen', async () => {
  expect(await saveFile(aFile())).toBe(true);
  expect(savedFiles()).toMatchObject([{ name: 'a.pdf', bytes: Buffer.of(1) }]);
  phone.chosenFolder = null;
  expect(await saveFile(aFile())).toBe(!isAndroid);
});
