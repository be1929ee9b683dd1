import type { ReactNode } from 'react';
import { View } from 'react-native';

import ErrorText from './ErrorText';
import Txt from './Txt';

interface ChipGroupProps {
  label: string;
  /** Its chips are radios: one can be chosen. */
  single?: boolean;
  error?: string;
  children: ReactNode;
}

export default function ChipGroup({ label, single, error, children }: ChipGroupProps) {
  return (
    <View className="gap-2">
      <Txt variant="label" tone="muted">
        {label}
      </Txt>
      <View role={single ? 'radiogroup' : 'group'} aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
