import fc from 'fast-check';

import { isTooLarge, storedSize } from './photoSize';

test('a stored photo keeps its shape, has a long edge of at most 1600 and is never enlarged', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const stored = storedSize({ width, height });
      const scale = Math.max(stored.width, stored.height) / Math.max(width, height);
      expect(Math.max(stored.width, stored.height)).toBe(Math.min(1600, Math.max(width, height)));
      expect(Math.min(stored.width, stored.height)).toBeGreaterThan(0);
      expect(Math.abs(stored.width - width * scale) + Math.abs(stored.height - height * scale)).toBeLessThan(1.01);
    }),
    { seed: 1600 },
  );
});

test('a 108-megapixel camera’s photo is taken, and a larger picture or file is not', () => {
  expect(isTooLarge({ width: 12_000, height: 9000, fileSize: 35e6 })).toBe(false);
  expect(isTooLarge({ width: 30_000, height: 30_000 })).toBe(true);
  expect(isTooLarge({ width: 100, height: 100, fileSize: 51e6 })).toBe(true);
});
