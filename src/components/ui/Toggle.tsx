import { View } from 'react-native';

import Tap from './Tap';
import Txt from './Txt';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export default function Toggle({ label, detail, value, onChange }: ToggleProps) {
  return (
    <Tap
      role="switch"
      aria-label={label}
      chosen={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <View className="flex-1 gap-0.5">
        <Txt variant="strong">{label}</Txt>
        {detail ? <Txt tone="muted">{detail}</Txt> : null}
      </View>
      <View
        className={`h-8 w-13 justify-center rounded-full border-2 px-1 ${value ? 'items-end border-action bg-action' : 'border-edge bg-field'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-on-action' : 'bg-edge'}`} />
      </View>
    </Tap>
  );
}
