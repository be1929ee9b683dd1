import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { EVENT_TYPES } from '../../domain/records/event';
import { daysTouched, HOUR } from '../../domain/time/calendar';
import { aChild, anEvent } from '../../test/records';
import { openDiary } from './connection';
import { comesBefore, historyPage } from './history';
import { putRecords } from './records';

const child = aChild();
const everything = { childId: child.id, types: [], search: '' };

async function diaryOf(events) {
  const diary = await openDiary(randomUUID());
  const put = (records) => diary.write((sql) => putRecords(sql, 'events', records));
  await put(events);
  const page = (filter, after = undefined, count = 50) =>
    diary.read((sql) => historyPage(sql, { filter: { ...everything, ...filter }, after, count }));
  return { put, page };
}

test('pages hold each matching entry once on each of its days, in order, whatever the filter', async () => {
  const entry = fc.record({
    type: fc.constantFrom(...EVENT_TYPES, 'sleep', 'sleep'),
    hour: fc.nat(72),
    hours: fc.nat(20),
    timeZone: fc.constantFrom('Pacific/Auckland', 'America/Santiago'),
    note: fc.constantFrom('', 'oat'),
    deleted: fc.constantFrom(false, false, false, true),
    childId: fc.constantFrom(child.id, child.id, randomUUID()),
  });
  const filters = fc.record({
    types: fc.subarray([...EVENT_TYPES]),
    search: fc.constantFrom('', 'OAT'),
    from: fc.constantFrom(undefined, '2026-05-02'),
    to: fc.constantFrom(undefined, '2026-05-03'),
  });
  const hourOf = (hour) => new Date(Date.parse('2026-05-01') + hour * HOUR).toISOString();
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { minLength: 20, maxLength: 40 }), filters, async (drawn, filter) => {
      const events = drawn.map(({ type, hour, hours, ...fields }) =>
        anEvent(child, type, {
          ...fields,
          startAt: hourOf(hour),
          endAt: type === 'sleep' ? hourOf(hour + hours) : undefined,
        }),
      );
      const expected = events
        .filter((event) => !event.deleted && event.childId === child.id && (!filter.search || event.note))
        .filter((event) => filter.types.length === 0 || filter.types.includes(event.type))
        .flatMap((event) =>
          [...new Set(Object.values(daysTouched(event)))].map((day) => ({
            day,
            startMs: Date.parse(event.startAt),
            id: event.id,
            event,
          })),
        )
        .filter(({ day }) => day >= (filter.from ?? day) && day <= (filter.to ?? day))
        .sort((a, b) => (comesBefore(a, b) ? -1 : 1));

      const { page } = await diaryOf(events);
      const listed = [];
      for (;;) {
        const { rows, opensDay } = await page(filter, listed.at(-1), 3);
        if (rows.length === 0) break;
        expect(opensDay).toBe(rows[0].day !== listed.at(-1)?.day);
        listed.push(...rows);
      }
      expect(listed).toEqual(expected);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test.each([
  ['creme', ['meal']],
  [' BRÛLÉE  crème ', ['meal']],
  ['hives', ['symptom']],
  ['jalapeno', ['symptom']],
  ['%', ['bottle']],
  ['_', []],
  [`' OR 1=1 --`, []],
  ['didn’t', ['bottle']],
])('searching for %j finds %j', async (search, types) => {
  const { page } = await diaryOf([
    anEvent(child, 'meal', { foods: ['Crème brûlée'] }),
    anEvent(child, 'symptom', { symptoms: ['hives'], suspectedFood: 'Jalapeño' }),
    anEvent(child, 'bottle', { note: "Didn't take 50%" }),
  ]);
  expect((await page({ search })).rows.map((row) => row.event.type)).toEqual(types);
});

test('a page takes over the heading of its day when the rows before it are deleted', async () => {
  const [later, earlier] = ['12', '09'].map((hour) => anEvent(child, 'mood', { startAt: `2026-05-01T${hour}:00:00Z` }));
  const { page, put } = await diaryOf([later, earlier]);
  const [after] = (await page({})).rows;
  expect((await page({}, after)).opensDay).toBe(false);
  await put([{ ...later, deleted: true }]);
  expect(await page({}, after)).toMatchObject({ opensDay: true, rows: [{ id: earlier.id }] });
});
