import { View } from 'react-native';

import { useDetail } from '../../../hooks/useDetail';
import { palette, wash, type Tone } from '../../../theme/tokens';
import Icon from '../../ui/Icon';
import Tap, { type TapProps } from '../../ui/Tap';
import Txt from '../../ui/Txt';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const;

export interface OptionLine {
  text: string;
  tone?: Tone;
}

interface OptionProps extends Omit<TapProps, 'children' | 'style'> {
  role: keyof typeof MARKS;
  label: string;
  lines: OptionLine[];
  tone: Tone;
}

/** A choice with facts under its name, which are never cut short. It is as wide as they need, in a wrapping row. */
export default function Option({ role, label, lines, tone, chosen, className = '', ...rest }: OptionProps) {
  const { id, described } = useDetail(lines.map(({ text }) => text).join('. '));
  return (
    <Tap
      role={role}
      aria-label={label}
      chosen={chosen}
      className={`min-h-12 max-w-full grow flex-row items-center gap-2 rounded-entry border px-3 py-1.5 ${className}`}
      style={{ backgroundColor: chosen ? wash(tone) : undefined, borderColor: palette[chosen ? tone : 'line'] }}
      {...described}
      {...rest}
    >
      <Icon name={MARKS[role][chosen ? 1 : 0]} size={20} tone={chosen ? tone : 'edge'} />
      <View className="shrink">
        <Txt variant="strong">{label}</Txt>
        <View id={id}>
          {lines.map((line, index) => (
            <Txt key={index} variant="caption" tone={line.tone ?? 'muted'}>
              {line.text}
            </Txt>
          ))}
        </View>
      </View>
    </Tap>
  );
}
