import fc from 'fast-check';

import { safeFileName } from './fileName';

test.each([
  ['Nursery / Mon: "A"', 'Nursery Mon A.pdf'],
  ['Zoë Łucja 美咲 ليلى 🎈', 'Zoë Łucja 美咲 ليلى 🎈.pdf'],
  ['../../diary', 'diary.pdf'],
  ['100% #1?\n', '100 1.pdf'],
  ['Ada [school] ^2', 'Ada school 2.pdf'],
  ['CON', 'CON_.pdf'],
  ['Connor', 'Connor.pdf'],
  ['???', '_.pdf'],
])('%j is saved as %j', (stem, name) => {
  expect(safeFileName(stem, 'pdf')).toBe(name);
});

test('any text gives a name that file systems accept', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (stem) => {
      const name = safeFileName(stem, 'png');
      expect(name).toMatch(/^[^ .][^/\\:*?"<>|\n]*\.png$/);
      expect(Buffer.byteLength(name)).toBeLessThan(255);
      expect(name.isWellFormed()).toBe(true);
    }),
    { seed: 1 },
  );
});
