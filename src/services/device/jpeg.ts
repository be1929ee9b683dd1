import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_RULES, storedSize } from '../../../domain/photoSize';
import { discardTemporary } from './outbox';

/** Draws the picture again as an upright JPEG of the stored size, which leaves its location and other tags behind. */
export async function toStoredJpeg(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // Only the decoded picture knows its upright size: pickers report a sideways photo either way round.
  const upright = await context.renderAsync();
  const resized = await context.resize(storedSize(upright)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_RULES.quality });
  [upright, resized, context].forEach((native) => native.release());

  return new File(saved.uri).bytes().finally(() => discardTemporary(saved.uri));
}

/** Removes the copy that the camera or picker left in the app's cache, which still has its tags. */
export const discardSource = discardTemporary;
