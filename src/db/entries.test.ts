import { randomUUID } from 'node:crypto';

import { aChild, anEvent } from '../../test/records';
import { openDiary } from './connection';
import { quickLogEntries } from './entries';
import { putRecords } from './records';

const child = aChild();
const at = (clock) => `2027-01-06T${clock}:00.000Z`;
const entry = (type, clock, fields = {}) => anEvent(child, type, { startAt: at(clock), ...fields });

async function atNoon(events) {
  const diary = await openDiary(randomUUID());
  await diary.write((sql) => putRecords(sql, 'events', events));
  return diary.read((sql) => quickLogEntries(sql, { childId: child.id, atMs: Date.parse(at('12:00')) }));
}

test('the bottle to repeat is the last that held milk, while the tile counts from an empty one', async () => {
  const [earlier, full, empty] = [90, 120, 0].map((volumeMl, hour) => entry('bottle', `0${hour}:00`, { volumeMl }));
  expect(await atNoon([earlier, full, empty])).toMatchObject({ bottle: full, latest: { bottle: empty } });
  expect((await atNoon([empty])).bottle).toBeUndefined();
});

test('a timer from a phone whose clock is ahead is shown, and is not yet the latest feed', async () => {
  const ended = entry('breastfeed', '09:00');
  const ahead = entry('breastfeed', '13:00', { endAt: undefined, timer: 'left', timerSince: at('13:00') });
  const { timed, latest } = await atNoon([ended, ahead]);
  expect(timed.map(({ id }) => id)).toEqual([ahead.id]);
  expect(latest.breastfeed.id).toBe(ended.id);
});
