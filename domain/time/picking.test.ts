import fc from 'fast-check';
import { IANAZone } from 'luxon';

import { likelyEnd, onYesterday } from '../entries/times';
import { dayOf, dayStart, daysTouched, HOUR, MINUTE, shiftDay, wallClockOf } from './calendar';
import { clockOf, instantAt, repick } from './picking';

const at = Date.parse;
const SEEDED = { seed: 3, numRuns: 400 };
const ZONES = [
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/Santiago',
  'America/Chicago',
  'Europe/Berlin',
  'America/Havana',
];

function clockChanges(zone) {
  const offset = (ms) => IANAZone.create(zone).offset(ms);
  const days = Array.from({ length: 365 }, (_, day) => at('2026-01-01T00:00Z') + day * 24 * HOUR);
  const changing = days.filter((day) => offset(day) !== offset(day + 24 * HOUR));
  const halfHours = changing.flatMap((day) => Array.from({ length: 48 }, (_, half) => day + half * 30 * MINUTE));
  return halfHours.filter((ms) => offset(ms) !== offset(ms + 30 * MINUTE));
}

/** Whole minutes in 2026, most of them within hours of a clock change. */
const moments = fc.oneof(
  ...ZONES.map((zone) =>
    fc
      .tuple(
        fc.constantFrom(dayStart('2026-06-15', zone), ...clockChanges(zone)),
        fc.oneof(fc.integer({ min: -120, max: 120 }), fc.integer({ min: -2000, max: 2000 })),
      )
      .map(([near, minutes]) => ({ zone, ms: near + minutes * MINUTE })),
  ),
);

describe('a repeated hour in Chicago', () => {
  const context = { zone: 'America/Chicago', now: at('2026-11-01T07:30Z') };

  test('01:20 picked at the second 01:30 is ten minutes ago, not seventy', () => {
    expect(repick(context.now, { clock: '01:20' }, context)).toBe(at('2026-11-01T07:20Z'));
  });

  test('01:50 is the first one, since the second has not come', () => {
    expect(repick(context.now, { clock: '01:50' }, context)).toBe(at('2026-11-01T06:50Z'));
  });

  test('a start stays before its end', () => {
    const notAfter = at('2026-11-01T07:10Z');
    expect(instantAt('2026-11-01', '01:20', { ...context, notAfter })).toBe(at('2026-11-01T06:20Z'));
  });

  test('confirming the first 01:06 does not move it to the second', () => {
    const first = at('2026-11-01T06:06:20Z');
    expect(repick(first, { clock: '01:06' }, context)).toBe(first);
  });
});

test.each([
  ['Europe/Berlin', '2026-03-29', '02:30', '03:30'],
  ['Australia/Lord_Howe', '2026-10-04', '02:10', '02:40'],
  ['America/Santiago', '2026-09-06', '00:15', '01:15'],
])('a skipped time in %s moves forward', (zone, day, clock, moved) => {
  expect(wallClockOf(instantAt(day, clock, { zone, now: at('2027-01-01T00:00Z') }), zone)).toBe(`${day}T${moved}`);
});

test('picking the time that the clock shows gives now', () => {
  fc.assert(
    fc.property(moments, ({ zone, ms }) => instantAt(dayOf(ms, zone), clockOf(ms, zone), { zone, now: ms }) === ms),
    SEEDED,
  );
});

test('a past time, picked later, reads the same and is the latest such time that has come', () => {
  fc.assert(
    fc.property(moments, fc.nat(200), ({ zone, ms }, minutesLater) => {
      const now = ms + minutesLater * MINUTE;
      const everyMinute = Array.from({ length: minutesLater + 1 }, (_, back) => now - back * MINUTE);
      const latest = everyMinute.find((minute) => wallClockOf(minute, zone) === wallClockOf(ms, zone));
      expect(instantAt(dayOf(ms, zone), clockOf(ms, zone), { zone, now })).toBe(latest);
    }),
    SEEDED,
  );
});

test('a start picked for a real sleep never lands after its end', () => {
  fc.assert(
    fc.property(moments, fc.nat(120), ({ zone, ms }, length) => {
      const end = ms + length * MINUTE;
      return instantAt(dayOf(ms, zone), clockOf(ms, zone), { zone, now: end + 5 * HOUR, notAfter: end }) <= end;
    }),
    SEEDED,
  );
});

test('Yesterday is on the calendar day before, however long that day was', () => {
  fc.assert(
    fc.property(moments, ({ zone, ms }) => {
      const moved = onYesterday(ms, zone, ms);
      return moved < ms && dayOf(moved, zone) === shiftDay(dayOf(ms, zone), -1);
    }),
    SEEDED,
  );
});

test('an end left on the start’s date is mended to the same clock time, within a day after the start', () => {
  fc.assert(
    fc.property(moments, fc.integer({ min: 1, max: 20 * 60 }), ({ zone, ms: end }, length) => {
      const start = end - length * MINUTE;
      const now = end + 3 * HOUR;
      const typed = instantAt(dayOf(start, zone), clockOf(end, zone), { zone, now, notBefore: start });
      fc.pre(typed < start && clockOf(typed, zone) === clockOf(end, zone));
      const mended = likelyEnd(start, typed, zone, now);
      expect(wallClockOf(mended, zone)).toBe(wallClockOf(end, zone));
      expect(mended).toBeGreaterThanOrEqual(start);
    }),
    SEEDED,
  );
});

test('days leave no gap and no overlap, and an entry touches just the days of its minutes', () => {
  fc.assert(
    fc.property(moments, fc.integer({ min: 1, max: 1440 }), ({ zone, ms }, length) => {
      const end = ms + length * MINUTE;
      const { first, last } = daysTouched({
        startAt: new Date(ms).toISOString(),
        endAt: new Date(end).toISOString(),
        timeZone: zone,
      });
      expect(dayStart(first, zone)).toBeLessThanOrEqual(ms);
      expect(dayStart(shiftDay(first, 1), zone)).toBeGreaterThan(ms);
      expect(dayStart(last, zone)).toBeLessThan(end);
      expect(dayStart(shiftDay(last, 1), zone)).toBeGreaterThanOrEqual(end);
    }),
    SEEDED,
  );
});
