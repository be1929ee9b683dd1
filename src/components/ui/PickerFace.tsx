import { View } from 'react-native';

import Icon from './Icon';
import Txt from './Txt';

/** A date or a time, picked with the platform's own picker. Values are wall-clock text: `2027-01-06` or `03:10`. */
export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string | undefined;
  /** The value in words. */
  text: string;
  /** Where a phone's picker opens while there is no value. */
  opensAt: string;
  onPick: (value: string) => void;
  /** A browser's input can be emptied. Without this, it goes back to the value. */
  onClear?: () => void;
  /** A browser's input was left half typed, and has gone back to the value. */
  onUnfinished?: () => void;
  invalid?: boolean;
}

type PickerFaceProps = Pick<PickerProps, 'mode' | 'value' | 'text' | 'invalid'>;

export default function PickerFace({ mode, value, text, invalid }: PickerFaceProps) {
  return (
    <View
      aria-hidden
      className={`min-h-12 flex-row items-center gap-2 rounded-field border bg-field px-3 py-2 ${invalid ? 'border-danger' : 'border-edge'}`}
    >
      <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} size={18} />
      <Txt variant={value ? 'title' : 'reading'} tone={value ? 'ink' : 'faint'} figures className="shrink">
        {text}
      </Txt>
    </View>
  );
}
