import { RECORD_KINDS } from '../../../domain/records/kinds';
import { listChildren } from '../../db/children';
import { openDiary, type Diary } from '../../db/connection';
import { adoptDrafts, adoptRecords, deleteDiaryFile, listDraftRows } from '../../db/handOver';
import { selectRecords } from '../../db/records';
import { currentDiary } from '../currentDiary';
import { photoFiles } from '../device/photoFiles';
import { forgetHeld } from './remembered';

const PAGE = 2000;

export const diaryOf = (accountId: string) => `account-${accountId}`;

/** Works on a diary whether or not it is the one on screen. */
async function withDiary<Result>(name: string, work: (diary: Diary) => Promise<Result>): Promise<Result> {
  if (currentDiary().name === name) return work(currentDiary());
  const diary = await openDiary(name);
  try {
    return await work(diary);
  } finally {
    await diary.close();
  }
}

export const childrenIn = (name: string) => withDiary(name, (diary) => diary.read(listChildren));

async function copyContents(from: Diary, to: Diary): Promise<void> {
  for (const kind of RECORD_KINDS) {
    for (let after: string | undefined = ''; after !== undefined;) {
      const params: (string | number)[] = [after, PAGE];
      const page = await from.read((sql) => selectRecords(sql, kind, 'AND id > ? ORDER BY id LIMIT ?', params));
      await to.write((sql) => adoptRecords(sql, kind, page));
      after = page[PAGE - 1]?.id;
    }
  }
  const drafts = await from.read(listDraftRows);
  await to.write((sql) => adoptDrafts(sql, drafts));
  for (const id of await photoFiles.list(from.name)) {
    const bytes = await photoFiles.read(from.name, id);
    if (bytes) await photoFiles.write(to.name, id, bytes);
  }
}

/** Copies records, drafts and photos. A copy that was cut short can be made again without doubling anything. */
export const copyDiary = (from: string, to: Diary) => withDiary(from, (source) => copyContents(source, to));

/** The diary must not be the one on screen. */
export async function eraseDiary(name: string): Promise<void> {
  await deleteDiaryFile(name);
  for (const id of await photoFiles.list(name)) await photoFiles.remove(name, id);
  await forgetHeld(({ id }) => diaryOf(id) === name);
}
