import { useContext, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Rect } from '../../services/device/rect';
import { OutOfSightContext } from './OutOfSight';

const inSight = new Set<View>();

/** Where the main controls are at this moment. */
export const areasKeptClear = (): Rect[] => [...inSight].map((view) => view.getBoundingClientRect());

/** A view around main controls, which a toast must not cover. */
export default function KeepClear(props: ViewProps) {
  const ref = useRef<View>(null);
  const hidden = useContext(OutOfSightContext);
  useEffect(() => {
    const view = ref.current;
    if (hidden || !view) return;
    inSight.add(view);
    return () => void inSight.delete(view);
  }, [hidden]);
  return <View ref={ref} collapsable={false} {...props} />;
}
