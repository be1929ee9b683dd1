import { useEffect, useState } from 'react';

import { FUMBLE_MS } from '../services/device/secondTapZone';

/** True from each change of `value` until a second tap would no longer be a fumble. */
export function useJustChanged(value: string | undefined): boolean {
  const [rested, setRested] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setRested(value), FUMBLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return rested !== value;
}
