import { aChild } from '../../test/records';
import { readDiaryFile } from './diaryFile';

const read = (createdAt) =>
  readDiaryFile(Buffer.from(JSON.stringify({ format: 1, children: [{ ...aChild(), createdAt }] })));

test.each([
  '2026-03-01T19:00:00Z',
  '2026-03-01 19:00:00.000Z',
  '2026-03-01T19:00Z',
  '2026-03-01T20:00:00+0100',
  '2026-03-01 14:00:00-05',
  '2026-03-02T00:45:00+05:45',
])('%s is 19:00 in UTC', (spelling) => expect(read(spelling).children[0].createdAt).toBe('2026-03-01T19:00:00.000Z'));

test.each(['2026-03-01T19:00:00', '01/03/2026 19:00', '2026-02-30T19:00:00Z'])(
  '%s is refused, since it names no one instant',
  (spelling) => {
    expect(() => read(spelling)).toThrow(
      expect.objectContaining({
        refusal: expect.objectContaining({ problem: { path: 'createdAt', code: 'notATime' } }),
      }),
    );
  },
);
