import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { discardTemporary } from './outbox';

/**
 * The middle of a photo as a small, upright, square JPEG with no tags, in a `data:` URI: a print engine loads no local
 * file, and iOS captures a view blank when it holds a large picture.
 */
export async function squarePortrait(uri: string, pixels: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const side = Math.min(upright.width, upright.height);
  const middle = { originX: Math.floor((upright.width - side) / 2), originY: Math.floor((upright.height - side) / 2) };
  const square = await context
    .crop({ ...middle, width: side, height: side })
    .resize({ width: pixels, height: pixels })
    .renderAsync();
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
  [upright, square, context].forEach((native) => native.release());
  discardTemporary(saved.uri);
  return `data:image/jpeg;base64,${saved.base64}`;
}
