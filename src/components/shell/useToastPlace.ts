import { useLayoutEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import type { Rect } from '../../services/device/rect';
import { areasKeptClear } from '../ui/KeepClear';
import { toastPlace, type ToastPlace } from './toastPlace';

/** Under a toast, screens come and go, rows appear and the page scrolls, and none of them says so. */
const LOOK_EVERY_MS = 200;

/** Keeps the toast that is given `bar` off the main controls, within `room`. */
export function useToastPlace({ left, top, right, bottom }: Rect) {
  const bar = useRef<View>(null);
  const height = useRef(0);
  const [place, setPlace] = useState<ToastPlace>();

  useLayoutEffect(() => {
    function look() {
      // Its height at full width, which is how it is first drawn.
      height.current ||= bar.current?.getBoundingClientRect?.().height ?? 0;
      if (!height.current) return;
      const next = toastPlace({ left, top, right, bottom }, height.current, areasKeptClear());
      setPlace((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
    }
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [left, top, right, bottom]);

  return { bar, place };
}
