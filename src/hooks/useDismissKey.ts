import { useEffect, useEffectEvent } from 'react';

import { onDismissKey } from '../services/device/dismissKey';

/** Calls `dismiss` on Android's Back and a browser's Escape. A dialog that opens later answers them first. */
export function useDismissKey(active: boolean, dismiss: () => void): void {
  const onKey = useEffectEvent(dismiss);
  useEffect(() => (active ? onDismissKey(() => onKey()) : undefined), [active]);
}
