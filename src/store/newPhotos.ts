import { currentDiary } from '../services/currentDiary';
import { interruptedChoice } from '../services/device/photoLibrary';
import { importPhoto, type PhotoSource } from '../services/photos/importPhoto';

export const addPhoto = (source: PhotoSource) => importPhoto(currentDiary().name, source);

let interrupted: Promise<PhotoSource[]> | undefined;

/** Photos that were chosen while Android closed the app. They are offered until they are taken or dismissed. */
export const interruptedPhotos = () => (interrupted ??= interruptedChoice().catch(() => []));

export function forgetInterruptedPhotos(): void {
  interrupted = Promise.resolve([]);
}
