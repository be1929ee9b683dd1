import { RECORD_KINDS } from '../../../domain/records/kinds';
import { listChildren } from '../../db/children';
import { openDiary, type Diary } from '../../db/connection';
import { adoptCopies, adoptDrafts, countOnlyHere, deleteDiaryFile, eachPage, listDraftRows } from '../../db/handOver';
import { currentDiary } from '../currentDiary';
import { photoFiles } from '../device/photoFiles';
import { expectPhotos, offerFoundPhotos } from '../photos/offer';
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

/** The names of a diary's children, which is no text at all for an empty diary. */
export const namesIn = (name: string) =>
  withDiary(name, async (diary) => (await diary.read(listChildren)).map((child) => child.name).join(', '));

export type OnlyHere = Awaited<ReturnType<typeof countOnlyHere>>;

/** What erasing the diary would lose. */
export const countOnlyHereIn = (name: string): Promise<OnlyHere> =>
  withDiary(name, async (diary) => {
    await offerFoundPhotos(diary);
    const stored = new Set(await photoFiles.list(name));
    return diary.read((sql) => countOnlyHere(sql, stored));
  });

async function copyContents(from: Diary, to: Diary): Promise<void> {
  // Files go first, so that a sync never looks for a photo that is yet to be copied.
  for (const id of await expectPhotos(to, await photoFiles.list(from.name))) {
    const bytes = await photoFiles.read(from.name, id);
    if (bytes) await photoFiles.write(to.name, id, bytes);
  }
  // One transaction: a commit for each page would rewrite the indexes, and refresh the screens, each time.
  await to.write(async (sql) => {
    for (const kind of RECORD_KINDS) await eachPage(from, kind, (page) => adoptCopies(sql, page));
    await adoptDrafts(sql, await from.read(listDraftRows));
  });
}

/** Copies records, drafts and photos. A copy that was cut short can be made again without doubling anything. */
export const copyDiary = (from: string, to: Diary) => withDiary(from, (source) => copyContents(source, to));

/** The diary must not be the one on screen. */
export async function eraseDiary(name: string): Promise<void> {
  await deleteDiaryFile(name);
  for (const id of await photoFiles.list(name)) await photoFiles.remove(name, id);
  await forgetHeld(({ id }) => diaryOf(id) === name);
}
