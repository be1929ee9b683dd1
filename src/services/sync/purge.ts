import type { Diary } from '../../db/connection';
import { purgeDeleted } from '../../db/syncPurge';
import { OFFLINE_DIARY } from '../currentDiary';
import { photoFiles } from '../device/photoFiles';

export async function purgeDiary(diary: Diary, now: number): Promise<void> {
  const photoIds = await diary.write((sql) => purgeDeleted(sql, now, diary.name !== OFFLINE_DIARY));
  for (const id of photoIds) await photoFiles.remove(diary.name, id);
}
