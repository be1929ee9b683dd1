export async function squarePortrait(uri: string, pixels: number): Promise<string> {
  const photo = Object.assign(new Image(), { src: uri });
  await photo.decode();
  const side = Math.min(photo.width, photo.height);
  const canvas = Object.assign(document.createElement('canvas'), { width: pixels, height: pixels });
  const pen = canvas.getContext('2d')!;
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(photo, (photo.width - side) / 2, (photo.height - side) / 2, side, side, 0, 0, pixels, pixels);
  return canvas.toDataURL('image/jpeg', 0.85);
}
