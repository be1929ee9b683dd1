import fc from 'fast-check';

import { PURGE_AFTER_MS } from '../../../domain/sync/copies';
import { HOUR } from '../../../domain/time/calendar';
import { purge } from '../../../server/sync/erase';
import { backUpAccount, newDevice, syncInTurn } from '../../../test/devices';
import { aCard, aChild, anEvent } from '../../../test/records';
import { startStandIn } from '../../../test/standIns/server';
import { selectRecords } from '../../db/records';
import { listHeldChildren } from '../../db/syncConflicts';
import { ApiError } from '../api/client';

let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

// Every change writes a mark of its own into the record. What became of each mark is followed here, apart from sync.
const MARKED_FIELD = { children: 'name', events: 'note', cards: 'title' };
const markOf = (kind, record) => record[MARKED_FIELD[kind]];
/** Ids are random, so the order of making is what a seed can repeat. */
const listed = (device, kind) => device.diary.read((sql) => selectRecords(sql, kind, 'ORDER BY rowid'));
const pick = (list, n) => list[n % list.length];

async function newFamily(skews) {
  const { token, account } = await server.signIn();
  const devices = await Promise.all(skews.map((hours) => newDevice(server, token, { skewMs: hours * HOUR })));
  const family = {
    account,
    devices,
    /** By mark: the change, and the mark that it was written over. */
    changes: new Map(),
    /** Marks that a user saw and replaced, or discarded in a conflict. */
    superseded: new Set(),
    /** Marks that a user chose in a conflict. */
    chosen: new Set(),
    deletedChildren: new Set(),
    backups: [],
  };
  for (const child of [aChild(), aChild()]) {
    await write(family, devices[0], 'children', child, true);
    await write(family, devices[0], 'events', anEvent(child, 'mood'), true);
    await write(family, devices[0], 'cards', aCard(child), true);
  }
  await syncInTurn(...devices);
  return family;
}

async function write(family, device, kind, record, isNew, deleted = false) {
  const mark = `mark ${family.changes.size}`;
  const over = isNew ? null : markOf(kind, record);
  family.superseded.add(over);
  family.changes.set(mark, { kind, id: record.id, childId: record.childId ?? record.id, over, deleted });
  await device.save(kind, { ...record, [MARKED_FIELD[kind]]: mark, deleted });
}

async function choose(family, device, conflict, side) {
  for (const each of conflict) if (each !== side) family.superseded.add(markOf(each.kind, each.record));
  // Turning down a deletion turns down every deletion that it stands for, and choosing one is a deletion too.
  for (const [mark, change] of family.changes) if (change.id === side.id && change.deleted) family.superseded.add(mark);
  family.chosen.add(markOf(side.kind, side.record));
  await device.keep(conflict, side);
}

const changeOne = (kinds, deleted) => async (family, device, n) => {
  const kind = pick(kinds, n);
  const record = pick(await listed(device, kind), Math.floor(n / 3));
  if (record) await write(family, device, kind, record, false, deleted);
};
const edit = changeOne(['events', 'cards', 'children']);

async function syncWith(device, onAnswer) {
  device.onAnswer = onAnswer;
  await device.sync().catch((error) => expect(error).toEqual(new ApiError(0, 'unreachable')));
  device.onAnswer = async () => {};
}

/** Each is how often it happens, and what it does. */
const STEPS = {
  edit: [12, edit],
  remove: [3, changeOne(['events', 'cards'], true)],
  add: [
    2,
    async (family, device, n) => {
      const child = pick(await listed(device, 'children'), n);
      if (child) await write(family, device, 'events', anEvent(child, 'diaper'), true);
    },
  ],
  deleteChild: [
    1,
    async (family, device, n) => {
      const child = (await listed(device, 'children'))[n % 4];
      if (child) await device.deleteChild(child).then(() => family.deletedChildren.add(child.id));
    },
  ],
  sync: [12, (_, device) => device.sync()],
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

async function expectNoChangeLost({ devices, changes, superseded, chosen, deletedChildren }) {
  const conflicts = (await Promise.all(devices.map((device) => device.conflicts()))).flat();
  const sides = conflicts.flat();

  for (const [mark, { kind, id, childId, deleted }] of changes) {
    if (deletedChildren.has(childId)) continue;
    const record = await devices[0].find(kind, id);
    const copies = [record, ...sides.filter((side) => side.id === id).map((side) => side.record)];
    const stands = copies.some((copy) =>
      deleted ? !copy || copy.deleted : copy && !copy.deleted && markOf(kind, copy) === mark,
    );
    if (!superseded.has(mark)) expect({ mark, stands }).toEqual({ mark, stands: true });
    else if (!deleted && !chosen.has(mark) && copies.length === 1)
      expect({ mark, stands }).toEqual({ mark, stands: false });
  }

  // No conflict is between a change and one that it was written over.
  for (const conflict of conflicts) {
    const marks = conflict.filter(({ record }) => !record.deleted).map(({ kind, record }) => markOf(kind, record));
    for (const mark of marks) {
      for (let over = changes.get(mark).over; over; over = changes.get(over).over) {
        if (!chosen.has(over)) expect(marks).not.toContain(over);
      }
    }
  }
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
      await expectNoChangeLost(family);
      await expectToConverge(family);
    }),
    { seed: Number(process.env.SYNC_SEED ?? 2027), numRuns: Number(process.env.SYNC_RUNS ?? 30) },
  );
}

const LONG_RUN_MS = 30 * 60_000;

test(
  'three devices converge, and no change is lost, brought back or falsely in conflict',
  () => holdsFor(STEPS),
  LONG_RUN_MS,
);

test(
  'the same holds when the server is restored from older backups',
  () => holdsFor({ ...STEPS, ...RESTORE_STEPS }),
  LONG_RUN_MS,
);
