import { openDiary, type Diary } from '../db/connection';

/** The diary of someone who has not signed in. */
export const OFFLINE_DIARY = 'diary';

type SwitchListener = (diary: Diary, previous?: Diary) => void;

let current: Diary | undefined;
const switchListeners = new Set<SwitchListener>();

/** The diary on screen. Long jobs take it once at their start, so that they never reach another account's. */
export function currentDiary(): Diary {
  if (!current) throw new Error('No diary is open');
  return current;
}

/** The diary on screen, once launch has opened it. */
export const openedDiary = (): Promise<Diary> =>
  current ? Promise.resolve(current) : new Promise((opened) => switchListeners.add(opened));

export async function switchDiary(name: string): Promise<Diary> {
  if (current?.name === name) return current;
  const previous = current;
  const opened = await openDiary(name);
  current = opened;
  switchListeners.forEach((listener) => listener(opened, previous));
  await previous?.close();
  return opened;
}

export function onDiarySwitch(listener: SwitchListener): () => void {
  switchListeners.add(listener);
  return () => switchListeners.delete(listener);
}
