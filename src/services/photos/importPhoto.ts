import { randomUUID } from 'expo-crypto';

import { isTooLarge, type Size } from '../../../domain/photoSize';
import { discardSource, toStoredJpeg } from '../device/jpeg';
import { photoFiles } from '../device/photoFiles';

/** A picture as the camera or the picker gives it. */
export interface PhotoSource extends Size {
  uri: string;
  fileSize?: number;
}

export type ImportProblem = 'tooLarge' | 'notAPhoto' | 'notStored';

export async function importPhoto(diary: string, source: PhotoSource): Promise<{ id: string } | ImportProblem> {
  const bytes = isTooLarge(source) ? 'tooLarge' : await toStoredJpeg(source.uri).catch(() => 'notAPhoto' as const);
  discardSource(source.uri);
  if (typeof bytes === 'string') return bytes;

  const id = randomUUID();
  return photoFiles.write(diary, id, bytes).then(
    () => ({ id }),
    () => 'notStored',
  );
}
