import { openDiary, type Diary } from '../db/connection';

/** The diary of someone who has not signed in. */
export const OFFLINE_DIARY = 'diary';

let current: Diary | undefined;
const switchListeners = new Set<(diary: Diary) => void>();

/** The diary on screen. Long jobs take it once at their start, so that they never reach another account's. */
export function currentDiary(): Diary {
  if (!current) throw new Error('No diary is open');
  return current;
}

export async function switchDiary(name: string): Promise<Diary> {
  if (current?.name === name) return current;
  const previous = current;
  const opened = await openDiary(name);
  current = opened;
  switchListeners.forEach((listener) => listener(opened));
  await previous?.close();
  return opened;
}

export function onDiarySwitch(listener: (diary: Diary) => void): () => void {
  switchListeners.add(listener);
  return () => switchListeners.delete(listener);
}
