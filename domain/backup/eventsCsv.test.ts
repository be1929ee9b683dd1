import Papa from 'papaparse';

import { aChild, anEvent } from '../../test/records';
import { eventsCsv } from './eventsCsv';

const child = aChild({ name: 'Zoë' });
const rowsOf = (...events) => Papa.parse(eventsCsv({ children: [child], events }), { header: true }).data;

test('a row has the clock time of its own zone, and starts with a byte order mark', () => {
  const bottle = anEvent(child, 'bottle', { startAt: '2026-07-02T00:30:00Z', timeZone: 'America/New_York' });
  expect(eventsCsv({ children: [child], events: [bottle] })[0]).toBe('\ufeff');
  expect(rowsOf(bottle)).toMatchObject([
    { child: 'Zoë', start: '2026-07-01 20:30', end: '', volumeMl: '120', isFormula: 'true' },
  ]);
});

test.each([
  ['pear, then rice', 'pear, then rice'],
  ['said "no"', 'said "no"'],
  ['one\ntwo; three', 'one\ntwo; three'],
  ['=1+1', "'=1+1"],
  ['=SUM(A1)\nmore', "'=SUM(A1)\nmore"],
  ['-5 ml', "'-5 ml"],
  ['@home', "'@home"],
])('the note %j is one cell of text', (note, cell) => {
  expect(rowsOf(anEvent(child, 'mood', { note }))).toMatchObject([{ note: cell }]);
});
