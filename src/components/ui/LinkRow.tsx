import { View } from 'react-native';

import Icon, { type IconName } from './Icon';
import IconDisc from './IconDisc';
import Tap from './Tap';
import Txt from './Txt';

interface LinkRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A row of a flush Panel, named by its title. */
export default function LinkRow({ title, detail, icon, onPress }: LinkRowProps) {
  return (
    <Tap
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      className="-mt-px min-h-18 flex-row items-center gap-3 border-t border-divider px-4 py-3"
    >
      {icon && <IconDisc icon={icon} />}
      <View className="flex-1 gap-0.5">
        <Txt variant="strong">{title}</Txt>
        {detail ? <Txt tone="muted">{detail}</Txt> : null}
      </View>
      <Icon name="chevron-right" />
    </Tap>
  );
}
