import { View } from 'react-native';

import Tap from './Tap';
import Txt from './Txt';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** `radio` for a form's field; `button` for a switch that acts at once. */
  role?: 'button' | 'radio';
}

export default function Segmented<Value>({ label, options, value, onChange, role = 'button' }: SegmentedProps<Value>) {
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row flex-wrap rounded-sheet border border-divider bg-field p-0.5"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.label}
            role={role}
            aria-label={option.label}
            chosen={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-12 min-w-12 grow items-center justify-center rounded-full border px-3 ${chosen ? 'border-edge bg-chosen' : 'border-transparent'}`}
          >
            <Txt variant="strong" tone={chosen ? 'action' : 'muted'}>
              {option.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}
