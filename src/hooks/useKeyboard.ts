import { useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { watchKeyboard } from '../services/device/keyboard';

/** A title, a labelled field and the main action need this much. */
const ROOM_FOR_A_TITLE = 280;

let room: number | undefined;
const listeners = new Set<() => void>();

watchKeyboard((left) => {
  if (left === room) return;
  room = left;
  listeners.forEach((listener) => listener());
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The height of the window above the keyboard, or `undefined` while there is no keyboard. */
export const useRoomAboveKeyboard = () => useSyncExternalStore(subscribe, () => room);

/** What a keyboard changes for a screen or the sheet. */
export function useKeyboardFrame() {
  const insets = useSafeAreaInsets();
  const above = useRoomAboveKeyboard();
  const typing = above !== undefined;
  return {
    typing,
    /** The keyboard covers the home bar. */
    bottom: typing ? 0 : insets.bottom,
    /** The title has to give way, as on a phone that is held sideways. */
    cramped: typing && above - insets.top < ROOM_FOR_A_TITLE,
  };
}
