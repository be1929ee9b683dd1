import { Keyboard, Platform } from 'react-native';

// iOS says so before its keyboard moves, and Android only afterwards.
const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

/** Tells how much of the window's height is left above the keyboard, or `undefined` once there is no keyboard. */
export function watchKeyboard(report: (room: number | undefined) => void): void {
  // With Prefer Cross-Fade Transitions, iOS gives 0 for a keyboard that is not docked.
  Keyboard.addListener(SHOW, ({ endCoordinates }) => report(endCoordinates.screenY || undefined));
  Keyboard.addListener(HIDE, () => report(undefined));
}
