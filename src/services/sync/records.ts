import { pullAnswer, pushAnswer, UNKNOWN_CURSOR, type PullAnswer } from '../../../domain/api/sync';
import type { Diary } from '../../db/connection';
import { readFact, writeFact } from '../../db/facts';
import { settleTheAgreed } from '../../db/syncConflicts';
import { receiveCopies } from '../../db/syncInbox';
import { changesToPush, noteAnswer, pushEverythingAgain } from '../../db/syncOutbox';
import { uploadAgain } from '../../db/syncPhotos';
import { ApiError, type Api } from '../api/client';

/** One account on one device. */
export interface Device {
  diary: Diary;
  api: Api;
  now: () => number;
}

const CURSOR = 'syncCursor';
export const SYNCED_AT = 'syncedAt';

const readCursor = async (diary: Diary) => (await diary.read((sql) => readFact<string>(sql, CURSOR))) ?? undefined;

// Each page is stored together with its cursor, so a sync can be cut short anywhere.

async function push({ diary, api, now }: Device): Promise<void> {
  let sentLast = '';
  for (;;) {
    const changes = await diary.read(changesToPush);
    if (changes.length === 0) return;
    const sending = changes.map(({ lineage }) => lineage).join();
    if (sending === sentLast) throw new Error('A push made no progress');
    sentLast = sending;

    const answer = await api.post('/sync/push', pushAnswer, { since: await readCursor(diary), changes });
    await diary.write(async (sql) => {
      await noteAnswer(sql, changes, answer);
      await receiveCopies(sql, answer.copies, now());
      await uploadAgain(sql, answer.missingPhotos);
      await writeFact(sql, CURSOR, answer.cursor);
    });
  }
}

async function pull({ diary, api, now }: Device): Promise<void> {
  const fetchPage = (since?: string) => api.get('/sync/pull', pullAnswer, { since });
  let coming: Promise<PullAnswer> | null = fetchPage(await readCursor(diary));
  while (coming) {
    const { copies, cursor, more }: PullAnswer = await coming;
    // The next page travels while this one is stored. If it fails, that is heard on the next turn.
    coming = more ? fetchPage(cursor) : null;
    coming?.catch(() => undefined);
    await diary.write(async (sql) => {
      await receiveCopies(sql, copies, now());
      await writeFact(sql, CURSOR, cursor);
      if (!more) await writeFact(sql, SYNCED_AT, now());
    });
  }
}

/** Sends this device's changes, then takes in the others'. Never run two at once on one diary. */
export async function syncRecords(device: Device): Promise<void> {
  const exchange = () => push(device).then(() => pull(device));
  await device.diary.write((sql) => settleTheAgreed(sql, device.now()));
  try {
    await exchange();
  } catch (error) {
    if (!(error instanceof ApiError && error.code === UNKNOWN_CURSOR)) throw error;
    await device.diary.write(async (sql) => {
      await pushEverythingAgain(sql);
      await writeFact(sql, CURSOR, null);
    });
    await exchange();
  }
}
