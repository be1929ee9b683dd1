export interface Size {
  width: number;
  height: number;
}

export const PHOTO_RULES = { longEdge: 1600, quality: 0.8, sourceMegabytes: 50, sourceMegapixels: 120 } as const;

/** The size at which a picture is stored: in proportion, and never enlarged. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_RULES.longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Whether decoding the picture could exhaust a phone's memory. */
export const isTooLarge = ({ width, height, fileSize = 0 }: Size & { fileSize?: number }): boolean =>
  fileSize > PHOTO_RULES.sourceMegabytes * 1e6 || width * height > PHOTO_RULES.sourceMegapixels * 1e6;
