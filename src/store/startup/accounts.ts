import { OFFLINE_DIARY, switchDiary } from '../../services/currentDiary';

/** Runs before the first screen. */
export async function openFirstDiary(): Promise<void> {
  await switchDiary(OFFLINE_DIARY);
}
