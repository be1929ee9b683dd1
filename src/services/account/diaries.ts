import { RECORD_KINDS } from '../../../domain/records/kinds';
import { listChildren } from '../../db/children';
import { openDiary, type Diary } from '../../db/connection';
import { adoptDrafts, adoptRecords, deleteDiaryFile, eachPage, listDraftRows } from '../../db/handOver';
import { currentDiary } from '../currentDiary';
import { photoFiles } from '../device/photoFiles';
import { forgetHeld } from './remembered';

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
  // One transaction: a commit for each page would rewrite the indexes, and refresh the screens, each time.
  await to.write(async (sql) => {
    for (const kind of RECORD_KINDS) await eachPage(from, kind, (page) => adoptRecords(sql, kind, page));
    await adoptDrafts(sql, await from.read(listDraftRows));
  });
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
