import { planMerge, type Merge } from '../../../domain/backup/merge';
import { putEverything, readEverything, readHoldings } from '../../db/backup';
import type { Diary } from '../../db/connection';
import { photoFiles } from '../device/photoFiles';
import { packBackup, unpackBackup } from './archive';

export const backUp = async (diary: Diary) =>
  packBackup({ records: await diary.read(readEverything), readPhoto: (id) => photoFiles.read(diary.name, id) });

export type Restored = Merge['counts'] & { missingPhotos: number };

/**
 * Merges a backup into the diary, in one transaction. `offerDeleted` is asked whether to bring back what has been
 * deleted since; its null cancels the restore.
 */
export async function restore(
  diary: Diary,
  bytes: Uint8Array,
  offerDeleted: (count: number) => Promise<boolean | null>,
): Promise<Restored | null> {
  const { records, readPhoto } = await unpackBackup(bytes);
  const whole = planMerge(records, await diary.read(readHoldings), true);
  const bringBack = whole.deletedSince > 0 && (await offerDeleted(whole.deletedSince));
  if (bringBack === null) return null;

  // Files go first, so that no record ever names a photo that is yet to be written. Unused ones are swept later.
  const missing = new Set<string>();
  for (const [id, idInFile] of whole.photos) {
    if (await photoFiles.has(diary.name, id)) continue;
    const photo = (await readPhoto(idInFile)) ?? (await photoFiles.read(diary.name, idInFile));
    if (photo) await photoFiles.write(diary.name, id, photo);
    else missing.add(id);
  }

  return diary.write(async (sql) => {
    // Planned afresh, since a sync may have run meanwhile.
    const merge = planMerge(records, await readHoldings(sql), bringBack);
    await putEverything(sql, merge.records);
    return { ...merge.counts, missingPhotos: [...merge.photos.keys()].filter((id) => missing.has(id)).length };
  });
}
