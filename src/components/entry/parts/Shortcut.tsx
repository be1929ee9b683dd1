import { View } from 'react-native';

import { useDetail } from '../../../hooks/useDetail';
import { palette, wash, type Tone } from '../../../theme/tokens';
import Icon, { type IconName } from '../../ui/Icon';
import Tap, { type TapProps } from '../../ui/Tap';
import Txt from '../../ui/Txt';

interface ShortcutProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
}

/** A two-line button that takes something from an earlier entry. They share a wrapping row. */
export default function Shortcut({
  label,
  detail,
  icon,
  tone,
  chosen,
  className = 'basis-full',
  ...rest
}: ShortcutProps) {
  const { id, described } = useDetail(detail);
  return (
    <Tap
      aria-label={label}
      chosen={chosen}
      className={`min-h-13 max-w-full grow flex-row items-center gap-2 rounded-entry border px-3 py-2 ${className}`}
      style={{ backgroundColor: chosen ? wash(tone) : undefined, borderColor: palette[chosen ? tone : 'line'] }}
      {...described}
      {...rest}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View className="flex-1">
        <Txt variant="strong" numberOfLines={3}>
          {label}
        </Txt>
        {detail ? (
          <Txt id={id} variant="caption" tone="muted" numberOfLines={1}>
            {detail}
          </Txt>
        ) : null}
      </View>
    </Tap>
  );
}
