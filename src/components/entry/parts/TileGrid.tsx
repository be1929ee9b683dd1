import type { ReactNode } from 'react';
import { View } from 'react-native';

interface TileGridProps {
  label: string;
  /** Its tiles are radios. */
  single?: boolean;
  children: ReactNode;
}

export default function TileGrid({ label, single, children }: TileGridProps) {
  return (
    <View role={single ? 'radiogroup' : 'group'} aria-label={label} className="-m-1 flex-row flex-wrap">
      {children}
    </View>
  );
}
