import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { palette, type Tone } from '../../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control or text beside it carries the name. */
export default function Icon({ name, size = 20, tone = 'muted' }: IconProps) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={palette[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
