import type { Rect } from '../../services/device/rect';

export type ToastPlace = Pick<Rect, 'left' | 'top' | 'right'>;

const GAP = 4;
const LEAST_WIDTH = 170;

const shared = (from: number, to: number, otherFrom: number, otherTo: number) =>
  Math.max(0, Math.min(to, otherTo) - Math.max(from, otherFrom));

const overlap = (one: Rect, other: Rect) =>
  shared(one.left, one.right, other.left, other.right) * shared(one.top, one.bottom, other.top, other.bottom);

/** `band`, less the controls that stand at its sides, as long as a toast still fits. */
function narrowed(band: Rect, controls: Rect[]): Rect {
  let { left, right } = band;
  for (const control of controls.filter((each) => overlap(band, each) > 0)) {
    if (control.left - GAP - left >= LEAST_WIDTH) right = Math.min(right, control.left - GAP);
    else if (right - control.right - GAP >= LEAST_WIDTH) left = Math.max(left, control.right + GAP);
  }
  return { ...band, left, right };
}

/**
 * Where in `room` a toast of this height covers least of the `controls`: the lowest gap between them, or else beside
 * the header's buttons, from where it can grow downwards.
 */
export function toastPlace(room: Rect, height: number, controls: Rect[]): ToastPlace {
  const bandAt = (top: number) => ({ ...room, top, bottom: top + height });
  const covered = (place: Rect) => controls.reduce((area, control) => area + overlap(place, control), 0);

  const lowest = room.bottom - height;
  const gaps = controls
    .flatMap(({ top, bottom }) => [top - GAP - height, bottom + GAP])
    .filter((top) => top > room.top && top < lowest)
    .sort((one, other) => other - one);
  const { left, top, right } = [...[lowest, ...gaps].map(bandAt), narrowed(bandAt(room.top), controls)].reduce(
    (best, place) => (covered(place) < covered(best) ? place : best),
  );
  return { left, top, right };
}
