import type { Diary } from '../../db/connection';
import { forgetPhotos, ofDeletedChildren, orphansAmong } from '../../db/orphanPhotos';
import { photoFiles } from '../device/photoFiles';

async function removeOrphans(diary: Diary, candidates: string[]): Promise<void> {
  const orphans = await diary.read((sql) => orphansAmong(sql, candidates));
  if (orphans.length === 0) return;
  await diary.write((sql) => forgetPhotos(sql, orphans));
  for (const id of orphans) await photoFiles.remove(diary.name, id);
}

/** Removes the files that nothing names, apart from those that `spare` picks. */
export async function sweepPhotos(diary: Diary, spare: (id: string) => boolean): Promise<void> {
  const stored = await photoFiles.list(diary.name);
  await removeOrphans(
    diary,
    stored.filter((id) => !spare(id)),
  );
}

/** Deleting a child cannot be undone, so its photos go at once. */
export async function sweepDeletedChildren(diary: Diary): Promise<void> {
  const stored = await photoFiles.list(diary.name);
  await removeOrphans(diary, await diary.read((sql) => ofDeletedChildren(sql, stored)));
}
