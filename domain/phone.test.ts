import fc from 'fast-check';

import { dialUri, isDiallable } from './phone';

test.each([
  ['999', 'tel:999'],
  ['000', 'tel:000'],
  ['15', 'tel:15'],
  ['(555) 010-0199 x12', 'tel:5550100199,12'],
  ['555.010.0199, Ext. 7', 'tel:5550100199,7'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['(+44) (0) 20 7946 0958', 'tel:+442079460958'],
  ['030/23125 000', 'tel:03023125000'],
  ['\u202a+1 (555) 010\u20110199\u202c', 'tel:+15550100199'],
  ['５５５－０１９９', 'tel:5550199'],
  ['٩٩٩', 'tel:999'],
])('%s dials %s', (typed, uri) => {
  expect(dialUri(typed)).toBe(uri);
  expect(isDiallable(typed)).toBe(true);
});

test.each([
  '',
  '   ',
  '7',
  '12',
  'ask at the desk',
  '555-0199 or 555-0100',
  '555-0199 / 555-0100',
  '555-0199, 555-0100',
  '999/112',
  '555+0199',
  '+44',
  'x12',
  '1234567890123456',
  '*21*5550199#',
  'javascript:alert(1)',
])('%j cannot be dialled', (typed) => {
  expect(isDiallable(typed)).toBe(false);
  expect(dialUri(typed)).toBeUndefined();
});

test('spacing and punctuation never change the digits that are dialled', () => {
  const written = fc.array(fc.tuple(fc.integer({ min: 0, max: 9 }), fc.constantFrom('', ' ', '-', '.', '\u00a0')), {
    minLength: 3,
    maxLength: 15,
  });
  fc.assert(
    fc.property(written, (parts) => {
      expect(dialUri(parts.flat().join(''))).toBe(`tel:${parts.map(([digit]) => digit).join('')}`);
    }),
    { seed: 4 },
  );
});

test('a link holds nothing but a number', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789012345+()x#*,;/ -%a') });
  fc.assert(
    fc.property(typed, (text) => {
      expect(dialUri(text) ?? 'tel:999').toMatch(/^tel:\+?\d{2,15}(,\d{1,6})?$/);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
