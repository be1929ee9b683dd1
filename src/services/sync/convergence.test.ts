import fc from 'fast-check';

import { resumed } from '../../../domain/cards/draft';
import { cardOf, formOf } from '../../../domain/cards/form';
import { checkEntry } from '../../../domain/entries/check';
import { valuesOf } from '../../../domain/entries/values';
import { PURGE_AFTER_MS } from '../../../domain/sync/copies';
import { HOUR } from '../../../domain/time/calendar';
import { purge } from '../../../server/sync/erase';
import { backUpAccount, newDevice, syncInTurn } from '../../../test/devices';
import { MARKED, newLedger } from '../../../test/ledger';
import { aCard, aChild, anEvent } from '../../../test/records';
import { startStandIn } from '../../../test/standIns/server';
import { ChildGoneError } from '../../db/changes';
import { findDraft, putDraft } from '../../db/drafts';
import { selectRecords } from '../../db/records';
import { listHeldChildren } from '../../db/syncConflicts';
import { ApiError } from '../api/client';

let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

/** Ids are random, so the order of making is what a seed can repeat. */
const listed = (device, kind) => device.diary.read((sql) => selectRecords(sql, kind, 'ORDER BY rowid'));
const pick = (list, n) => list[n % list.length];
const take = (list, n) => list.splice(n % list.length, 1)[0];

async function newFamily(skews) {
  const { token, account } = await server.signIn();
  const devices = await Promise.all(skews.map((hours) => newDevice(server, token, { skewMs: hours * HOUR })));
  // What each user has begun and can finish later: Save in an open form or a resumed draft, and a toast's Undo.
  for (const device of devices) Object.assign(device, { forms: [], undos: [] });
  const family = { account, devices, ledger: newLedger(), marks: 0, deletedChildren: new Set(), backups: [] };
  for (const child of [aChild({ allergens: ['Milk'] }), aChild()]) {
    await save(family, devices[0], 'children', null, child);
    await save(family, devices[0], 'events', null, anEvent(child, 'meal', { startAt: '2026-01-01T00:00:00Z' }));
    await save(family, devices[0], 'cards', null, aCard(child));
  }
  devices[0].undos = [];
  await syncInTurn(...devices);
  return family;
}

const unlessChildGone = (error) => expect(error).toBeInstanceOf(ChildGoneError);

/** `seen` is the edit as its user made it, where the app has since laid it over a later copy. */
async function save({ ledger }, device, kind, from, to, { draftKey, seen = [from, to] } = {}) {
  const before = await device.find(kind, to.id);
  const wasSettled = (await device.row(kind, to.id))?.rival === null;
  const saved = await device.saveEdit(kind, from, to, draftKey).catch(unlessChildGone);
  if (!saved) return;
  const noteUndone = ledger.edited(kind, ...seen);
  if (saved.clashed) return;
  if (before && wasSettled && saved.record.updatedAt !== before.updatedAt) ledger.builtOn(kind, before, saved.record);
  device.undos.push(() => saved.undo().then(noteUndone, unlessChildGone));
}

/** The record with a new mark in one of its single fields, one more in its list, or one less. */
function changed(family, kind, record, n) {
  const { single, list } = MARKED[kind];
  const mark = `mark ${++family.marks}`;
  const field = single[n % 4];
  if (field) return { ...record, [field]: field === 'startAt' ? new Date(family.marks * HOUR).toISOString() : mark };
  const items = record[list];
  return { ...record, [list]: n % 4 === 3 && items.length > 1 ? items.slice(1) : [...items, mark] };
}

const onRecord = (kinds, act) => async (family, device, n) => {
  const kind = pick(kinds, n);
  const record = pick(await listed(device, kind), Math.floor(n / 3));
  if (record) await act(family, device, kind, record, Math.floor(n / 6));
};
const ALL_KINDS = ['events', 'cards', 'children'];

const edit = onRecord(ALL_KINDS, (family, device, kind, record, n) =>
  save(family, device, kind, record, changed(family, kind, record, n)),
);

const openForm = onRecord(ALL_KINDS, (family, device, kind, from, n) => {
  const to = n === 5 && kind !== 'children' ? { ...from, deleted: true } : changed(family, kind, from, n);
  device.forms.push(() => save(family, device, kind, from, to));
});

/** A form's draft as the app keeps it, and the edit that the app makes of it when it is resumed. */
const DRAFTS = {
  events: {
    of: (from, to) => ({ ...valuesOf(from), fields: to }),
    resume: (values, { id }) => [values.from, checkEntry(values, { id, now: Date.now() }).event],
  },
  cards: {
    of: (from, to) => ({ start: formOf(from), values: formOf(to) }),
    resume(draft, card) {
      const { start, values } = resumed(draft, formOf(card), card, true);
      return [cardOf(start, card), cardOf(values, card)];
    },
  },
};

const leaveDraft = onRecord(['events', 'cards'], async (family, device, kind, record, n) => {
  const seen = [record, changed(family, kind, record, n)];
  const draftKey = { childId: record.childId, slot: `draft ${family.marks}` };
  await device.diary.write((sql) => putDraft(sql, draftKey, DRAFTS[kind].of(...seen), [], 0));
  device.forms.push(async () => {
    const [draft, current] = [
      await device.diary.read((sql) => findDraft(sql, draftKey)),
      await device.find(kind, record.id),
    ];
    if (!draft || !current) return;
    const [from, to] = DRAFTS[kind].resume(draft.values, current);
    // The editor does not save a card whose last allergen the two sides have removed between them.
    if (to.allergens?.length !== 0) await save(family, device, kind, from, to, { draftKey, seen });
  });
});

async function choose({ ledger }, device, conflict, side) {
  const noteUndone = ledger.chose(conflict, side);
  expect(await device.keep(conflict, side)).toBe(true);
  device.undos.push(
    async () => (await device.find('children', side.childId)) && device.undoKeep(conflict, side).then(noteUndone),
  );
}

async function syncWith(device, onAnswer) {
  device.onAnswer = onAnswer;
  await device.sync().catch((error) => expect(error).toEqual(new ApiError(0, 'unreachable')));
  device.onAnswer = async () => {};
}

/** Each is how often it happens, and what it does. */
const STEPS = {
  edit: [10, edit],
  openForm: [6, openForm],
  leaveDraft: [4, leaveDraft],
  saveForm: [5, (_, device, n) => take(device.forms, n)?.()],
  undo: [4, (_, device) => device.undos.splice(0).at(-1)?.()],
  remove: [
    3,
    onRecord(['events', 'cards'], (family, device, kind, from) =>
      save(family, device, kind, from, { ...from, deleted: true }),
    ),
  ],
  add: [
    2,
    async (family, device, n) => {
      const child = pick(await listed(device, 'children'), n);
      if (child) await save(family, device, 'events', null, anEvent(child, 'meal'));
    },
  ],
  deleteChild: [
    1,
    async (family, device, n) => {
      const child = (await listed(device, 'children'))[n % 4];
      if (child) await device.deleteChild(child).then(() => family.deletedChildren.add(child.id));
    },
  ],
  sync: [16, (_, device) => device.sync()],
  loseAnswer: [
    5,
    (_, device, n) => syncWith(device, async (url) => (n % 3 || url.includes('pull')) && Promise.reject()),
  ],
  editInFlight: [
    3,
    (family, device, n) => {
      let edits = 2;
      return syncWith(device, async () => edits-- > 0 && edit(family, device, n));
    },
  ],
  syncTogether: [2, ({ devices }) => Promise.all(devices.map((device) => device.sync()))],
  settle: [
    4,
    async (family, device, n) => {
      const conflict = pick(await device.conflicts(), n);
      if (conflict) await choose(family, device, conflict, pick(conflict, Math.floor(n / 3)));
    },
  ],
  aMonthPasses: [
    2,
    async (_, device) => {
      await purge({ ...server.services, now: () => Date.now() + PURGE_AFTER_MS + HOUR });
      await device.purge(2 * PURGE_AFTER_MS);
    },
  ],
};

const RESTORE_STEPS = {
  backUp: [3, async (family) => family.backups.push(await backUpAccount(server, family.account))],
  restore: [3, (family, _, n) => pick(family.backups, n)?.()],
};

const syncAll = ({ devices }) => syncInTurn(...devices, ...devices);

async function expectNoChangeLost({ devices, ledger, deletedChildren }) {
  const conflicts = (await Promise.all(devices.map((device) => device.conflicts()))).flat();
  const sidesOf = (id) => conflicts.flat().flatMap((side) => (side.id === id ? side.record : []));
  await ledger.expectNothingLost(
    async (kind, id) => [await devices[0].find(kind, id), ...sidesOf(id)],
    deletedChildren,
  );
  conflicts.forEach(ledger.expectNoFalseConflict);
}

async function expectToConverge(family) {
  for (const device of family.devices) {
    await device.sync();
    for (const { child } of await device.diary.read(listHeldChildren)) await device.deleteChild(child);
    for (const conflict of await device.conflicts()) await device.keep(conflict, conflict[0]);
    await device.sync();
  }
  await syncAll(family);
  const newPhone = await newDevice(server, (await server.signIn(family.account.email)).token);
  await newPhone.sync();
  const diary = await newPhone.everything();
  for (const device of family.devices) {
    expect(await device.conflicts()).toEqual([]);
    expect(await device.everything()).toEqual(diary);
  }
  expect(diary.flat().filter((record) => family.deletedChildren.has(record.childId ?? record.id))).toEqual([]);
}

function holdsFor(steps) {
  const name = fc.oneof(...Object.entries(steps).map(([key, [weight]]) => ({ weight, arbitrary: fc.constant(key) })));
  const story = fc.array(fc.tuple(name, fc.nat(2), fc.nat(35)), { minLength: 1, maxLength: 60, size: 'max' });
  const skews = fc.array(fc.constantFrom(0, -1, 1, -24 * 400, 24 * 400), { minLength: 3, maxLength: 3 });
  return fc.assert(
    fc.asyncProperty(skews, story, async (clocks, acts) => {
      const family = await newFamily(clocks);
      for (const [step, who, n] of acts) await steps[step][1](family, family.devices[who], n);
      await syncAll(family);
      for (const saveForm of family.devices.flatMap(({ forms }) => forms)) await saveForm();
      await syncAll(family);
      await expectNoChangeLost(family);
      await expectToConverge(family);
    }),
    { seed: Number(process.env.SYNC_SEED ?? 2027), numRuns: Number(process.env.SYNC_RUNS ?? 30) },
  );
}

const LONG_RUN_MS = 30 * 60_000;

test(
  'three devices converge, and no saved value is lost, brought back or falsely in conflict',
  () => holdsFor(STEPS),
  LONG_RUN_MS,
);

test(
  'the same holds when the server is restored from older backups',
  () => holdsFor({ ...STEPS, ...RESTORE_STEPS }),
  LONG_RUN_MS,
);
