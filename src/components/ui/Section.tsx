import type { ReactNode } from 'react';
import { View } from 'react-native';

import Txt from './Txt';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export default function Section({ title, children }: SectionProps) {
  return (
    <View className="gap-3 pt-2">
      <Txt variant="strong" tone="muted" heading={2} className="px-1">
        {title}
      </Txt>
      {children}
    </View>
  );
}
