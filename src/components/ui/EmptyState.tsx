import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import IconDisc from './IconDisc';
import Txt from './Txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next: a button. */
  children?: ReactNode;
}

export default function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <IconDisc icon={icon} size={56} />
      <Txt variant="title" className="text-center">
        {title}
      </Txt>
      {message ? (
        <Txt tone="muted" className="text-center">
          {message}
        </Txt>
      ) : null}
      {children ? <View className="max-w-full gap-2 pt-2">{children}</View> : null}
    </View>
  );
}
