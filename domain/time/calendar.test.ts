import fc from 'fast-check';
import { DateTime } from 'luxon';

import { dayOf, dayStart, daysTouched, shiftDay, wallClockOf } from './calendar';

const zone = fc.constantFrom(
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/Santiago',
  'America/Havana',
  'Europe/Berlin',
  'Pacific/Kiritimati',
);
const anyInstant = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) });
// The weekends on which these zones change their clocks.
const nearAChange = fc
  .tuple(fc.constantFrom('03-07', '03-28', '04-04', '09-05', '10-03', '10-24', '10-31'), fc.nat(48 * 60))
  .map(([day, minutes]) => Date.parse(`2026-${day}T00:00Z`) + minutes * 60_000);
const instant = fc.oneof(anyInstant, nearAChange);

test('a wall clock reads as the calendar library reads it', () => {
  fc.assert(
    fc.property(instant, zone, (ms, name) => {
      expect(wallClockOf(ms, name)).toBe(DateTime.fromMillis(ms, { zone: name }).toFormat("yyyy-MM-dd'T'HH:mm"));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a day starts at the first instant that belongs to it', () => {
  fc.assert(
    fc.property(instant, zone, (ms, name) => {
      const day = dayOf(ms, name);
      expect([dayOf(dayStart(day, name) - 1, name), dayOf(dayStart(day, name), name)]).toEqual([
        shiftDay(day, -1),
        day,
      ]);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('an entry that ends at midnight does not touch the next day', () => {
  const sleep = { startAt: '2026-06-01T20:00:00+02:00', timeZone: 'Europe/Berlin' };
  expect(daysTouched({ ...sleep, endAt: '2026-06-02T00:00:00+02:00' })).toEqual({
    first: '2026-06-01',
    last: '2026-06-01',
  });
  expect(daysTouched({ ...sleep, endAt: '2026-06-02T00:01:00+02:00' })).toEqual({
    first: '2026-06-01',
    last: '2026-06-02',
  });
});
