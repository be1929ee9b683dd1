import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say this. Unless it is queued, iOS cuts off whatever it was saying. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
