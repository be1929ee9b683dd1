import type { Diary } from '../../db/connection';
import { reportError } from '../crashes/reportError';
import { currentDiary, onDiarySwitch } from '../currentDiary';
import { onPhotoArrival } from '../device/photoArrivals';
import { sweepDeletedChildren, sweepPhotos } from './sweep';

/** Sweeps each diary as it opens, and again when its children change. */
export function keepPhotosTidy(): void {
  // An open form, a restore or a sync can hold a new file before any record names it, so it waits for the next launch.
  const arrived = new Set<string>();
  onPhotoArrival((id) => arrived.add(id));

  function tend(diary: Diary) {
    // A sweep that was cut short by a change of account is simply done next time.
    const failed = (error: unknown) => diary === currentDiary() && reportError(error, 'photos');
    sweepPhotos(diary, (id) => arrived.has(id)).catch(failed);
    diary.watch((tables) => tables.includes('children') && sweepDeletedChildren(diary).catch(failed));
  }
  tend(currentDiary());
  onDiarySwitch(tend);
}
