import { View } from 'react-native';

import { palette, wash, type Tone } from '../../theme/tokens';
import Icon, { type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconDisc({ icon, tone, size = 40 }: IconDiscProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tone ? wash(tone) : palette.field }}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}
