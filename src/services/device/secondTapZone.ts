import type { Rect } from './rect';

/** Taps closer together than this are a fumble, not two intentions. */
export const FUMBLE_MS = 600;

/** How far from the first tap a fumbled second one lands. */
const REACH = 40;

/** Where a second tap can only have been meant for the control that took the first, at `x` and `y`. */
export const secondTapZone = (control: Rect, x: number, y: number): Rect => ({
  left: Math.max(control.left, x - REACH),
  top: Math.max(control.top, y - REACH),
  right: Math.min(control.right, x + REACH),
  bottom: Math.min(control.bottom, y + REACH),
});
