import type { ReactNode } from 'react';
import { View } from 'react-native';

interface StripProps {
  label: string;
  /** Its steps are radios. */
  single?: boolean;
  children: ReactNode;
}

/** One row of steps, which wraps only when it must. */
export default function Strip({ label, single, children }: StripProps) {
  return (
    <View
      role={single ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row flex-wrap rounded-entry bg-field"
    >
      {children}
    </View>
  );
}
