import { heightOf } from './measure';
import type { Drawing } from './shapes';

const PIXELS_ACROSS = 1200;
/** Taller pictures fail in some browsers and on phones with little memory. */
const MOST_PIXELS_DOWN = 16_000;

/** How many pixels wide a drawing's picture is. Null when it would be too tall to make. */
export function pixelWidthOf({ shape, width }: Drawing): number | null {
  return (PIXELS_ACROSS * heightOf(shape, width)) / width <= MOST_PIXELS_DOWN ? PIXELS_ACROSS : null;
}
