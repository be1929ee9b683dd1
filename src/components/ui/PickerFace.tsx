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
  /** Writes the label inside the field, in place of its icon. */
  compact?: boolean;
}

type PickerFaceProps = Pick<PickerProps, 'mode' | 'label' | 'value' | 'text' | 'invalid' | 'compact'>;

export default function PickerFace({ mode, label, value, text, invalid, compact }: PickerFaceProps) {
  const layout = compact ? 'min-h-13 justify-center px-2.5 py-1' : 'min-h-12 flex-row items-center gap-2 px-3 py-2';
  return (
    <View
      aria-hidden
      className={`rounded-field border bg-field ${layout} ${invalid ? 'border-danger' : 'border-edge'}`}
    >
      {compact ? (
        <Txt variant="caption" tone="muted">
          {label}
        </Txt>
      ) : (
        <Icon name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'} size={18} />
      )}
      <Txt variant={value ? 'title' : 'reading'} tone={value ? 'ink' : 'faint'} className="shrink">
        {text}
      </Txt>
    </View>
  );
}
