import { PHOTO_RULES, storedSize } from '../../../domain/photoSize';

// expo-image-manipulator resizes in JavaScript here, which freezes the page for seconds; the browser's own is quick.
export async function toStoredJpeg(uri: string): Promise<Uint8Array> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = storedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  // JPEG has no transparency, which would otherwise turn black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_RULES.quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const discardSource = (uri: string): void => URL.revokeObjectURL(uri);
