// Phones for sync tests: each has its own SQLite diary and photo folder, and calls a server over HTTP.
import { randomUUID } from 'node:crypto';

jest.mock('../src/services/device/formFile', () => require('../src/services/device/formFile.web'));

const { RECORD_KINDS } = require('../domain/records/kinds');
const { deleteChild } = require('../src/db/children');
const { openDiary } = require('../src/db/connection');
const { findRecord, putRecords, selectRecords } = require('../src/db/records');
const { listConflicts, settle, unsettle } = require('../src/db/syncConflicts');
const { createApi } = require('../src/services/api/client');
const { photoFiles } = require('../src/services/device/photoFiles');
const { saveEdit } = require('../src/services/saveEdit');
const { syncPhotos } = require('../src/services/sync/photos');
const { purgeDiary } = require('../src/services/sync/purge');
const { syncRecords } = require('../src/services/sync/records');

export const aJpeg = (mark = 0) => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, mark, 0xff, 0xd9);

/** `onAnswer` runs once the server has answered and before the phone hears of it; if it throws, the answer is lost. */
export async function newDevice(server, token, { skewMs = 0, timeoutMs, name = randomUUID() } = {}) {
  const diary = await openDiary(name);
  const now = () => Date.now() + skewMs;
  const send = async (url, init) => {
    const response = await fetch(url, init);
    await device.onAnswer(url);
    return response;
  };
  const device = {
    diary,
    now,
    api: createApi({ baseUrl: server.url, token, fetch: send, timeoutMs }),
    onAnswer: async (_url) => {},
    sync: () => syncRecords(device).then(() => syncPhotos(device)),
    /** Saves a form that was opened on `from`. */
    saveEdit: (kind, from, to, draft) => saveEdit(device, kind, { from, to }, draft),
    save: async (kind, record) => (await device.saveEdit(kind, await device.find(kind, record.id), record)).record,
    saveMany: (kind, records) => diary.write((sql) => putRecords(sql, kind, records)),
    edit: async (kind, { id }, change) => device.save(kind, { ...(await device.find(kind, id)), ...change }),
    deleteChild: ({ id }) => diary.write((sql) => deleteChild(sql, id, now())),
    find: (kind, id) => diary.read((sql) => findRecord(sql, kind, id)),
    list: (kind) => diary.read((sql) => selectRecords(sql, kind, 'ORDER BY id')),
    row: async (table, id) => (await diary.read((sql) => sql.all(`SELECT * FROM ${table} WHERE id = ?`, [id])))[0],
    everything: () => Promise.all(RECORD_KINDS.map(device.list)),
    conflicts: () => diary.read(listConflicts),
    keep: (conflict, side) => diary.write((sql) => settle(sql, conflict, side, now())),
    undoKeep: (conflict, side) => diary.write((sql) => unsettle(sql, conflict, side)),
    purge: (aheadMs) => purgeDiary(diary, now() + aheadMs),
    photo: (id) => photoFiles.read(name, id),
    async addPhoto(bytes = aJpeg()) {
      const id = randomUUID();
      await photoFiles.write(name, id, bytes);
      return id;
    },
  };
  return device;
}

export async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}

/** Copies an account's synced data, and gives a way to put the server back to that copy. */
export async function backUpAccount({ db }, account) {
  const tables = ['sync_heads', 'sync_commits', 'records', 'photos'];
  const rowsOf = (table) => db.selectFrom(table).selectAll().where('account_id', '=', account.id).execute();
  const backup = await Promise.all(tables.map(rowsOf));
  return () =>
    db.transaction().execute(async (inside) => {
      for (const [index, table] of tables.entries()) {
        await inside.deleteFrom(table).where('account_id', '=', account.id).execute();
        if (backup[index].length > 0) await inside.insertInto(table).values(backup[index]).execute();
      }
    });
}
