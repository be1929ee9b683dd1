import JSZip from 'jszip';
import Papa from 'papaparse';
import { randomUUID } from 'node:crypto';

import { moveTimer } from '../../../domain/entries/breastfeed';
import { newDevice, syncInTurn } from '../../../test/devices';
import { aChild, anEvent } from '../../../test/records';
import { startStandIn } from '../../../test/standIns/server';
import { quickLogEntries } from '../../db/entries';
import { historyPage } from '../../db/history';
import { differences } from '../../i18n/describeCopy';
import { backUp, restore } from '../backup/transfer';

const AT = '2026-05-01T10:00:00.000Z';
const child = aChild({
  formulaName: 'Formula B',
  formulaChangedAt: AT,
  medicines: [{ name: 'Pen', dose: 'One', keptAt: 'Bag', expiresOn: '2028-01-01' }],
  tiles: ['meal', 'medicine'],
});
const entry = (type, fields) => anEvent(child, type, { startAt: AT, ...fields });
const reaction = entry('symptom', {
  symptoms: ['troubleBreathing'],
  ownSymptoms: ['Hiccups'],
  suspectedFood: 'Kiwi',
  moreSuspectedFoods: ['Lupin'],
});

/** Each entry, under the words that must find it and no other. */
const ENTRIES = {
  'breathing hiccups lupin': reaction,
  'medicine cetirizine spoonful': entry('medicine', {
    medicine: 'Cetirizine',
    dose: 'A spoonful',
    reactionId: reaction.id,
  }),
  'mucus blood': entry('diaper', { kind: 'dirty', stool: 'mucus', moreStools: ['blood'] }),
  'breastfeed left': entry('breastfeed', { leftSeconds: 90, lastSide: 'right', timer: 'right', timerSince: AT }),
  expressed: entry('bottle', {
    secondProductId: 'x',
    secondProductName: 'Expressed',
    secondVolumeMl: 30,
    secondIsFormula: false,
  }),
  'parent’s toast slice wheat': entry('meal', {
    foods: ['Toast'],
    foodDetails: [{ food: 'Toast', amount: '1 slice', allergens: ['Wheat'], taggedAt: AT }],
    byParent: true,
  }),
};

let server, a, b;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());
beforeEach(async () => {
  const { token } = await server.signIn();
  [a, b] = [await newDevice(server, token), await newDevice(server, token)];
  await a.saveMany('children', [child]);
});

test('medicine, breastfeeds and every newer field sync, export, restore and are found by search', async () => {
  await a.saveMany('events', Object.values(ENTRIES));
  await syncInTurn(a, b);
  const { bytes } = await backUp(b.diary);
  const restored = await newDevice(server, randomUUID());
  await restore(restored.diary, bytes, () => Promise.reject(new Error('asked')));

  expect(await restored.list('children')).toEqual([child]);
  for (const [search, event] of Object.entries(ENTRIES)) {
    const { rows } = await restored.diary.read((sql) =>
      historyPage(sql, { filter: { childId: child.id, types: [], search }, count: 9 }),
    );
    expect(rows.map((row) => row.event)).toEqual([event]);
  }
  const csv = await (await JSZip.loadAsync(bytes)).file('events.csv').async('string');
  const rows = Papa.parse(csv, { header: true }).data;
  expect(Object.fromEntries(rows.map((row) => [row.type, row]))).toMatchObject({
    symptom: { symptoms: 'troubleBreathing; Hiccups', suspectedFood: 'Kiwi; Lupin' },
    medicine: { medicine: 'Cetirizine', dose: 'A spoonful' },
    diaper: { stool: 'mucus; blood' },
    breastfeed: { leftMinutes: '1.5', lastSide: 'right', timer: 'right' },
    bottle: { secondProductName: 'Expressed', secondVolumeMl: '30', secondIsFormula: 'false' },
    meal: { foodAmounts: 'Toast: 1 slice', foodAllergens: 'Toast: Wheat', byParent: 'true' },
  });
});

test('the other phone moves a running timer, and two ends that cross are both kept and told apart', async () => {
  const after = (seconds) => Date.parse(AT) + seconds * 1000;
  const running = async (phone) =>
    (await phone.diary.read((sql) => quickLogEntries(sql, { childId: child.id, atMs: after(0) }))).timed[0];
  const move = async (phone, to, seconds) => {
    const feed = await running(phone);
    return phone.edit('events', feed, moveTimer(feed, to, after(seconds)));
  };
  await a.save('events', entry('breastfeed', { leftSeconds: 0, timer: 'left', timerSince: AT }));
  await syncInTurn(a, b);
  await move(b, 'right', 300);
  await syncInTurn(b, a);
  expect(await running(a)).toMatchObject({ leftSeconds: 300, timer: 'right' });

  const ends = [await move(a, undefined, 600), await move(b, undefined, 610)];
  await syncInTurn(a, b, a);
  expect([await running(a), (await b.conflicts()).length]).toEqual([undefined, 1]);
  expect(differences(ends, { units: 'metric', volumeUnit: 'ml' })).toEqual([
    { label: 'Right', values: ['5 min', '5 min 10 s'] },
  ]);
});

test.each([
  [
    'bottle',
    { secondProductName: 'Water', secondVolumeMl: 9, secondIsFormula: false },
    ['Second amount', 'Second product', 'Second milk is formula'],
  ],
  ['meal', { byParent: true }, ['Eaten by']],
  ['meal', { foodDetails: [{ food: 'Rice', amount: '1' }] }, ['Foods']],
  ['meal', { foodDetails: [{ food: 'Rice', allergens: ['Soy'] }] }, ['Foods']],
  ['breastfeed', { lastSide: 'right', timer: 'paused', timerSince: AT }, ['Timer', 'Last side']],
])('two copies of a %s that differ by %j show it', (type, fields, labels) => {
  const found = differences([entry(type), entry(type, fields)], { units: 'metric', volumeUnit: 'ml' });
  expect(found.map(({ label }) => label)).toEqual(labels);
});

test('a breastfeed that one phone has ended says so beside the running copy', () => {
  const copies = [entry('breastfeed'), entry('breastfeed', { timer: 'left', timerSince: AT })];
  expect(differences(copies, { units: 'metric', volumeUnit: 'ml' })).toEqual([
    { label: 'Timer', values: ['Ended', expect.stringContaining('running on the left')] },
  ]);
});
