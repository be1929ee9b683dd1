import type { Diary } from '../../db/connection';
import { noteHeldPhotos } from '../../db/photos';
import { uploadAgain } from '../../db/syncPhotos';
import { photoFiles } from '../device/photoFiles';

/** Gives those of `ids` that the diary has no file for. A file that comes from anywhere but the server is uploaded. */
export async function expectPhotos(diary: Diary, ids: string[]): Promise<string[]> {
  const stored = new Set(await photoFiles.list(diary.name));
  const lacking = ids.filter((id) => !stored.has(id));
  await diary.write((sql) => uploadAgain(sql, lacking));
  return lacking;
}

/** Sync forgets a photo that neither it nor the server has. If the file has turned up since, it now waits for upload. */
export async function offerFoundPhotos(diary: Diary): Promise<void> {
  const stored = await photoFiles.list(diary.name);
  if (stored.length > 0) await diary.write((sql) => noteHeldPhotos(sql, stored));
}
