import fc from 'fast-check';
import { DateTime } from 'luxon';

import { aChild, anEvent } from '../../test/records';
import { HOUR, MINUTE, shiftDay } from '../time/calendar';
import { countOf, countSeverities, summariseDays } from './days';

const child = aChild();
const instantOf = (clock, zone) => DateTime.fromISO(clock, { zone }).toISO();
const at = (type, clock, fields = {}, timeZone = 'Europe/Berlin') =>
  anEvent(child, type, { startAt: instantOf(clock, timeZone), timeZone, ...fields });
const sleep = (from, to, zone = 'Europe/Berlin') => at('sleep', from, { endAt: to && instantOf(to, zone) }, zone);
const hours = (events, from, to) => summariseDays(events, from, to).map((day) => day.sleepMs / HOUR);

describe('sleep totals', () => {
  test('the night the clocks go back is an hour longer', () => {
    expect(hours([sleep('2026-10-24T20:00', '2026-10-25T06:00')], '2026-10-24', '2026-10-25')).toEqual([4, 7]);
  });

  test('a night is cut at midnight, and its bars follow the clock', () => {
    const days = summariseDays([sleep('2026-05-01T21:00', '2026-05-02T05:30')], '2026-05-01', '2026-05-02');
    expect(days).toMatchObject([
      { logged: true, sleepMs: 3 * HOUR, sleeps: [{ fromMinute: 1260, toMinute: 1440 }] },
      { logged: true, sleepMs: 5.5 * HOUR, sleeps: [{ fromMinute: 0, toMinute: 330 }] },
    ]);
  });

  test('minutes that two sleeps share count once', () => {
    const events = [sleep('2026-05-01T13:00', '2026-05-01T14:00'), sleep('2026-05-01T13:30', '2026-05-01T14:30')];
    expect(hours(events, '2026-05-01', '2026-05-01')).toEqual([1.5]);
  });

  test('a sleep with no end counts nothing', () => {
    expect(hours([sleep('2026-05-01T13:00', undefined)], '2026-05-01', '2026-05-02')).toEqual([0, 0]);
  });

  test('a sleep that ends at midnight fills its bar and leaves the next day untouched', () => {
    expect(summariseDays([sleep('2026-05-01T22:00', '2026-05-02T00:00')], '2026-05-01', '2026-05-02')).toMatchObject([
      { sleepMs: 2 * HOUR, sleeps: [{ toMinute: 1440 }] },
      { logged: false, sleeps: [] },
    ]);
  });
});

test('only formula adds to the volume, on the day of the zone it was logged in', () => {
  const [first, second] = summariseDays(
    [
      at('bottle', '2026-05-01T19:30', { volumeMl: 120 }, 'America/New_York'),
      at('bottle', '2026-05-01T09:00', { volumeMl: 90 }),
      at('bottle', '2026-05-01T10:00', { volumeMl: 200, isFormula: false }),
    ],
    '2026-05-01',
    '2026-05-02',
  );
  expect(first.formulaMl).toBe(210);
  expect(countOf(first, 'bottle')).toBe(3);
  expect(first.moments[0]).toEqual({ type: 'bottle', minute: 19 * 60 + 30 });
  expect(second.logged).toBe(false);
});

test('symptoms are counted by severity, within the range alone', () => {
  const events = [
    at('symptom', '2026-04-30T23:59', { severity: 5 }),
    at('symptom', '2026-05-01T00:00', { severity: 2 }),
    at('symptom', '2026-05-02T23:59', { severity: 2, symptoms: ['rash', 'cough'] }),
    at('symptom', '2026-05-02T10:00', { severity: 4 }),
  ];
  expect(countSeverities(events, '2026-05-01', '2026-05-02').map(({ count }) => count)).toEqual([0, 2, 0, 1, 0]);
});

describe('against a count of every five minutes', () => {
  const STEP = 5 * MINUTE;
  const sleeps = (zones) =>
    fc.array(fc.record({ start: fc.nat(864), length: fc.nat(288), timeZone: fc.constantFrom(...zones) }), {
      maxLength: 6,
    });
  const eventsOf = (drawn, origin) =>
    drawn.map(({ start, length, timeZone }) =>
      anEvent(child, 'sleep', {
        startAt: new Date(origin + start * STEP).toISOString(),
        endAt: new Date(origin + (start + length) * STEP).toISOString(),
        timeZone,
      }),
    );
  const stepsOf = (drawn) =>
    new Set<number>(drawn.flatMap(({ start, length }) => Array.from({ length }, (_, index) => start + index)));

  test.each([
    ['Australia/Lord_Howe', '2026-04-05'], // back by half an hour
    ['Australia/Lord_Howe', '2026-10-04'],
    ['Asia/Kathmandu', '2026-06-01'], // 5 h 45 min ahead
    ['America/Santiago', '2026-04-05'], // the hour before midnight repeats
    ['America/Santiago', '2026-09-06'], // midnight is skipped
    ['America/Havana', '2026-11-01'], // midnight repeats
    ['America/Chicago', '2026-03-08'],
    ['Pacific/Apia', '2011-12-30'], // the whole day is skipped
  ])('%s around %s', (zone, day) => {
    const origin = Date.parse(day) - 48 * HOUR;
    const format = new Intl.DateTimeFormat('en-CA', { timeZone: zone });
    const dayOfStep = Array.from({ length: 1153 }, (_, step) => format.format(origin + step * STEP));
    fc.assert(
      fc.property(sleeps([zone]), (drawn) => {
        const asleep = [...stepsOf(drawn)];
        for (const summary of summariseDays(eventsOf(drawn, origin), shiftDay(day, -3), shiftDay(day, 3))) {
          expect(summary.sleepMs).toBe(asleep.filter((step) => dayOfStep[step] === summary.day).length * STEP);
        }
      }),
      { seed: 6, numRuns: 60 },
    );
  });

  test('sleeps from several zones lose and double no minute, in any order', () => {
    const zones = ['Australia/Lord_Howe', 'Asia/Kathmandu', 'America/Santiago', 'Pacific/Kiritimati'];
    fc.assert(
      fc.property(sleeps(zones), (drawn) => {
        const events = eventsOf(drawn, Date.parse('2026-04-03'));
        const totals = (list) => summariseDays(list, '2026-04-01', '2026-04-09').map((day) => day.sleepMs);
        expect(totals(events).reduce((sum, ms) => sum + ms)).toBe(stepsOf(drawn).size * STEP);
        expect(totals([...events].reverse())).toEqual(totals(events));
      }),
      { seed: 6, numRuns: 100 },
    );
  });
});
