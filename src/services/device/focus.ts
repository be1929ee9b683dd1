import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader there. */
export const moveFocusTo = (view: View): void => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/** Gives the way to return the focus to where it is now. A phone's screen reader does that by itself. */
export const rememberFocus = (): (() => void) => () => undefined;
