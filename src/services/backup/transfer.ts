import { planMerge, type Merge } from '../../../domain/backup/merge';
import { putEverything, readEverything, readHoldings } from '../../db/backup';
import type { Diary } from '../../db/connection';
import { adoptCopies } from '../../db/handOver';
import { noteHeldPhotos } from '../../db/photos';
import { photoFiles } from '../device/photoFiles';
import { expectPhotos } from '../photos/offer';
import { packBackup, unpackBackup } from './archive';

export async function backUp(diary: Diary) {
  const records = await diary.read(readEverything);
  const packed = await packBackup({ records, readPhoto: (id) => photoFiles.read(diary.name, id) });
  return { ...packed, setAside: records.setAside.length };
}

export type Restored = Merge['counts'] & Record<'missingPhotos' | 'conflicts' | 'setAside', number>;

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
  const missing = new Set(await expectPhotos(diary, [...whole.photos.keys()]));
  for (const [id, idInFile] of whole.photos) {
    if (!missing.has(id)) continue;
    const photo = (await readPhoto(idInFile)) ?? (await photoFiles.read(diary.name, idInFile));
    if (!photo) continue;
    await photoFiles.write(diary.name, id, photo);
    missing.delete(id);
  }

  return diary.write(async (sql) => {
    // Planned afresh, since a sync may have run meanwhile.
    const merge = planMerge(records, await readHoldings(sql), bringBack);
    await putEverything(sql, merge.records);
    const conflicts = await adoptCopies(sql, merge.sides);
    const photos = [...merge.photos.keys()];
    await noteHeldPhotos(
      sql,
      photos.filter((id) => !missing.has(id)),
    );
    const missingPhotos = photos.filter((id) => missing.has(id)).length;
    return { ...merge.counts, missingPhotos, conflicts, setAside: records.setAside.length };
  });
}
