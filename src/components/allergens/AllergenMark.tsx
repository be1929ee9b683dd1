import { View } from 'react-native';

import Icon from '../ui/Icon';
import Txt from '../ui/Txt';

interface AllergenMarkProps {
  /** Without it nothing is drawn: no sign ever says that a food is free of anything. */
  text?: string;
  className?: string;
}

export default function AllergenMark({ text, className = '' }: AllergenMarkProps) {
  if (!text) return null;
  return (
    <View className={`flex-row items-center gap-1.5 ${className}`}>
      <Icon name="alert-outline" size={16} tone="caution" />
      <Txt variant="strong" tone="caution" className="flex-1">
        {text}
      </Txt>
    </View>
  );
}
