import { TextInput, View } from 'react-native';

import { useFieldInSight } from '../../../hooks/useReveal';
import { palette } from '../../../theme/tokens';
import Txt from '../../ui/Txt';

interface FigureProps {
  label: string;
  unit: string;
  text: string;
  large?: boolean;
  invalid: boolean;
  onChange: (text: string) => void;
}

/** A large editable number with its unit. A tap selects all of it, ready to be typed over. */
export default function Figure({ label, unit, text, large, invalid, onChange }: FigureProps) {
  const { box, focus } = useFieldInSight();
  return (
    <View
      {...box}
      className={`min-w-[6.5rem] flex-1 flex-row items-center rounded-entry border bg-field pr-3 ${invalid ? 'border-danger' : 'border-edge'}`}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={unit}
        {...{ 'aria-invalid': invalid }}
        {...focus}
        value={text}
        onChangeText={onChange}
        inputMode="decimal"
        selectTextOnFocus
        autoComplete="off"
        keyboardAppearance="dark"
        placeholder="–"
        placeholderTextColor={palette.faint}
        className={`w-0 flex-1 rounded-entry px-2 text-center font-bold text-ink ${large ? 'min-h-18 text-4xl' : 'min-h-14 text-2xl'}`}
      />
      <Txt variant="strong" tone="muted">
        {unit}
      </Txt>
    </View>
  );
}
