import type { GestureResponderEvent, View } from 'react-native';

import type { Rect } from './rect';
import { FUMBLE_MS, secondTapZone } from './secondTapZone';

let last: { control: View; label?: string; zone: Rect; at: number } | undefined;

function isSecondTap({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): boolean {
  if (!last || timestamp - last.at >= FUMBLE_MS) return false;
  const { left, top, right, bottom } = last.zone;
  return pageX >= left && pageX <= right && pageY >= top && pageY <= bottom;
}

/** Notes a press, and gives false for a second tap on a control that has changed its name meanwhile. */
export function takesPress(event: GestureResponderEvent | undefined, label?: string): boolean {
  const control = event?.currentTarget as View | undefined;
  // A press by keyboard or screen reader has no place.
  if (!control?.getBoundingClientRect || event?.nativeEvent.pageX === undefined) return true;
  if (control === last?.control && label !== last.label && isSecondTap(event)) return false;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  last = { control, label, zone: secondTapZone(control.getBoundingClientRect(), pageX, pageY), at: timestamp };
  return true;
}

/** Gives props for the view around the whole app, which takes a second tap away from whatever has newly appeared. */
export const useSecondTapGuard = () => ({
  onStartShouldSetResponderCapture: (event: GestureResponderEvent) =>
    isSecondTap(event) && !last?.control.contains(event.target as unknown as View),
});
