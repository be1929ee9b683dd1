import { heightOf } from './measure';
import type { Drawing } from './shapes';

/** Taller pictures fail in some browsers and on phones with little memory. */
const MOST_PIXELS_DOWN = 16_000;

/** How many pixels wide a drawing's picture is. Null when it would be too tall to make. */
export function pixelWidthOf({ shape, width }: Drawing): number | null {
  const stretch = heightOf(shape, width) / width;
  return [1440, 1200].find((pixels) => pixels * stretch <= MOST_PIXELS_DOWN) ?? null;
}
