import fc from 'fast-check';

import { aChild, anEvent } from '../../test/records';
import { growthLine, timeAxis } from './growth';
import { roundScale } from './scale';

const child = aChild();
const measured = (day, fields = {}) => anEvent(child, 'growth', { startAt: `${day}T12:00:00Z`, ...fields });

test('points are spaced by the time between them, and skip entries without that measure', () => {
  const entries = [
    measured('2026-01-01'),
    measured('2026-01-08', { atVisit: true }),
    measured('2026-01-15', { weightKg: undefined, headCm: 36 }),
    measured('2026-01-29'),
  ];
  const axis = timeAxis(entries, '2026-01-01');
  expect(axis).toMatchObject({ unit: 'weeks', ticks: [0, 1, 2, 3, 4] });
  expect(growthLine(entries, 'weightKg', axis).map(({ at, atVisit }) => [at, atVisit])).toEqual([
    [0, false],
    [0.25, true],
    [1, false],
  ]);
});

test.each([
  ['2025-06-01', 'months'],
  ['1990-06-01', 'years'],
  ['2026-02-01', 'date'],
  [undefined, 'date'],
])('with the birth date %s the axis shows %s', (birthDate, unit) => {
  expect(timeAxis([measured('2026-01-01'), measured('2026-03-01')], birthDate).unit).toBe(unit);
});

test('a lone measure with no birth date sits in the middle', () => {
  const entries = [measured('2026-01-01')];
  expect(growthLine(entries, 'weightKg', timeAxis(entries))).toEqual([{ at: 0.5, value: 5.44, atVisit: false }]);
});

test('a scale holds its values in a few steps', () => {
  const hundredths = fc.nat(100_000).map((value) => value / 100);
  fc.assert(
    fc.property(hundredths, hundredths, (low, span) => {
      const { min, max, sections } = roundScale(low, low + span, 0.5);
      expect(min).toBeLessThanOrEqual(low);
      expect(max).toBeGreaterThanOrEqual(low + span);
      expect(sections).toBeLessThanOrEqual(7);
    }),
    { seed: 6 },
  );
});
