// What reactions, medicines and stools come to outside their forms.
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';

import { eventsCsv } from '../../domain/backup/eventsCsv';
import { planMerge } from '../../domain/backup/merge';
import { givenAt } from '../../domain/entries/given';
import { knownMedicines } from '../../domain/entries/medicines';
import { SYMPTOM_GROUPS } from '../../domain/entries/symptoms';
import { SYMPTOMS } from '../../domain/records/event';
import { aChild, anEvent } from '../../test/records';
import { aReport } from '../../test/reports';
import { differences } from '../i18n/describeCopy';
import { eventTimeText } from '../i18n/describeEvent';
import { suspectTexts } from '../i18n/reactionText';
import { reportDocument } from '../services/reports/reportDocument';
import { openDiary } from './connection';
import { historyPage } from './history';
import { linksOf } from './reactions';
import { putRecords } from './records';
import { reportFigures } from './totals';

const METRIC = { units: 'metric', volumeUnit: 'ml' };
const child = aChild();
const at = (clock) => `2027-01-${clock}:00.000Z`;
const entry = (type, clock, fields = {}) => anEvent(child, type, { startAt: at(clock), ...fields });

const reaction = entry('symptom', '06T00:10', {
  endAt: at('06T01:10'),
  symptoms: ['troubleBreathing'],
  ownSymptoms: ['Red ears'],
  suspectedFood: 'Egg',
  moreSuspectedFoods: ['dừa'],
});
const dose = entry('medicine', '06T00:15', { dose: '5 ml', reactionId: reaction.id });
const diaper = entry('diaper', '06T03:00', { kind: 'dirty', stool: 'mucus', moreStools: ['blood'] });

async function read(events, work) {
  const diary = await openDiary(randomUUID());
  await diary.write((sql) => putRecords(sql, 'events', events));
  return diary.read(work);
}

test('the form’s groups hold every symptom once', () => {
  expect(Object.values(SYMPTOM_GROUPS).flat().sort()).toEqual([...SYMPTOMS].sort());
});

test.each([
  [
    'the latest serving',
    [entry('meal', '05T18:00', { foods: ['Egg'] }), entry('meal', '05T23:50', { foods: ['EGG'] })],
    'Egg (20 min before)',
  ],
  [
    'the same minute',
    [anEvent(child, 'meal', { startAt: '2027-01-06T00:10:40Z', foods: ['Egg'] })],
    'Egg (at the same time)',
  ],
  ['three days back', [entry('meal', '03T00:10', { foods: ['Egg'] })], 'Egg (72 h before)'],
  ['longer ago', [entry('meal', '03T00:09', { foods: ['Egg'] })], 'Egg'],
  ['a later meal', [entry('meal', '06T00:11', { foods: ['Egg'] })], 'Egg'],
  ['a sibling’s meal', [anEvent(aChild(), 'meal', { startAt: at('06T00:00'), foods: ['Egg'] })], 'Egg'],
  ['foods that look alike', [entry('meal', '06T00:00', { foods: ['Eggplant', 'dứa'] })], 'Egg'],
])('a delay, from %s', async (_, feeds, egg) => {
  const links = await read([...feeds, reaction], (sql) => linksOf(sql, [reaction]));
  expect(suspectTexts(reaction, links[reaction.id])).toEqual([egg, 'dừa']);
});

test('a report has the delay from a meal outside its days and types, the medicine given, and every stool', async () => {
  const report = aReport(child, { from: '2027-01-06', to: '2027-01-06', types: ['symptom', 'diaper'] });
  const events = [entry('meal', '05T23:50', { foods: ['Egg'], byParent: true }), reaction, dose, diaper];
  const figures = await read(events, (sql) => reportFigures(sql, report));
  const { markup } = reportDocument({ report, child, ...figures }, METRIC, 0).body;
  expect(markup).toContain('1 h · Trouble breathing, Red ears · Mild (2 of 5)');
  expect(markup).toContain('Suspected: Egg (parent’s meal 20 min before), dừa');
  expect(markup).toContain('Given: Antihistamine 5 ml at 00:15');
  expect(markup).toContain('Stool: Mucus, Blood');
});

test.each([
  ['trouble breathing', reaction],
  ['red ears', reaction],
  ['dua', reaction],
  ['antihistamine 5 ml', dose],
  ['blood', diaper],
])('search finds %j', async (search, event) => {
  const filter = { childId: child.id, types: [], search };
  const { rows } = await read([reaction, dose, diaper], (sql) => historyPage(sql, { filter, count: 9 }));
  expect(rows.map(({ id }) => id)).toEqual([event.id]);
});

test('the spreadsheet has every field', () => {
  const csv = eventsCsv({ children: [child], events: [reaction, dose, diaper] });
  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    { end: '2027-01-06 01:10', symptoms: 'troubleBreathing; Red ears', suspectedFood: 'Egg; dừa' },
    { medicine: 'Antihistamine', dose: '5 ml', forReaction: 'true' },
    { stool: 'mucus; blood' },
  ]);
});

test('a conflict shows each new field that differs', () => {
  const differing = (record, change) =>
    differences([record, { ...record, ...change }], METRIC).map(({ values }) => values[1]);
  expect(differing(reaction, { ownSymptoms: ['Hiccups'], moreSuspectedFoods: ['Soy'] })).toEqual([
    'Trouble breathing, Hiccups',
    'Egg\nSoy',
  ]);
  expect(differing(diaper, { moreStools: undefined })).toEqual(['Mucus']);
  const medicines = [{ name: 'Pen', dose: '150 mcg', keptAt: 'Bag', expiresOn: '2028-03-01' }];
  expect(differing(child, { medicines, tiles: ['meal', 'symptom'] })).toEqual([
    'Pen · 150 mcg · Kept: Bag · Expires 1 Mar 2028',
    'Meal, Symptom',
  ]);
});

test('a reaction and its medicine that Restore brings back under new ids are still linked', () => {
  const held = (records, deleted) => new Map(records.map(({ id }) => [id, { updatedMs: 0, deleted }]));
  const holdings = {
    children: held([child], false),
    events: held([reaction, dose], true),
    cards: held([]),
    reports: held([]),
  };
  const file = { children: [child], events: [reaction, dose], cards: [], reports: [], conflicts: [] };
  const [back, given] = planMerge(file, holdings, true).records.events;
  expect(back.id).not.toBe(reaction.id);
  expect(given.reactionId).toBe(back.id);
});

test('a reaction of several days names the day that it ended', () => {
  expect(eventTimeText({ ...reaction, endAt: at('08T09:00') })).toBe('00:10 – 8 Jan, 09:00');
});

test.each([
  ['going on', { startAt: at('06T08:00') }, '06T12:00'],
  ['over four hours old', { startAt: at('06T07:59') }, '06T07:59'],
  ['over', { startAt: at('06T11:00'), endAt: at('06T11:30') }, '06T11:00'],
  ['a little ahead', { startAt: at('06T12:05') }, '06T12:05'],
])('the time of a medicine added at 12:00 to a reaction that is %s', (_, times, time) => {
  expect(givenAt({ addedAt: at('06T12:00') }, times)).toBe(at(time));
});

test('two lines of one medicine are offered once, and with no dose where theirs differ', () => {
  const lines = [
    { name: 'Pen', dose: '150 mcg' },
    { name: 'pen', dose: '300 mcg' },
  ];
  expect(knownMedicines(lines, [])).toEqual([{ name: 'Pen', dose: undefined, listed: lines }]);
});
