import type { View } from 'react-native';

// The sheet is still below the window when it takes the focus, and the browser must not scroll to it.
export const moveFocusTo = (view: View): void => (view as unknown as HTMLElement).focus({ preventScroll: true });

export function rememberFocus(): () => void {
  const element = document.activeElement as HTMLElement | null;
  return () => element?.focus({ preventScroll: true });
}
