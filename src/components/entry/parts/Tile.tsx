import { useWindowDimensions, View } from 'react-native';

import { useDetail } from '../../../hooks/useDetail';
import { palette, wash, type Tone } from '../../../theme/tokens';
import Icon, { type IconName } from '../../ui/Icon';
import Tap, { type TapProps } from '../../ui/Tap';
import Txt from '../../ui/Txt';

const LARGE_TEXT = 1.2;

interface TileProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  /** How many share a row, while there is room. */
  columns: number;
}

/** A large target in a TileGrid. For a choice give `chosen` and the role `radio`. */
export default function Tile({ label, detail, icon, tone, columns, chosen, ...rest }: TileProps) {
  const { fontScale } = useWindowDimensions();
  const { id, described } = useDetail(detail);
  return (
    <View
      className="min-w-[4.5rem] grow p-1"
      style={{ flexBasis: `${Math.floor(100 / (fontScale > LARGE_TEXT ? 2 : columns))}%` }}
    >
      <Tap
        aria-label={label}
        chosen={chosen}
        className="min-h-20 grow items-center gap-0.5 rounded-entry border py-3"
        style={{
          backgroundColor: chosen ? wash(tone) : palette.field,
          borderColor: palette[chosen ? tone : 'divider'],
        }}
        {...described}
        {...rest}
      >
        <View className="pb-1">
          <Icon name={icon} size={28} tone={chosen === false ? 'muted' : tone} />
        </View>
        <Txt variant="strong" tone={chosen ? tone : 'ink'} className="text-center">
          {label}
        </Txt>
        {detail ? (
          <Txt id={id} variant="caption" tone="muted" className="px-1 text-center">
            {detail}
          </Txt>
        ) : null}
      </Tap>
    </View>
  );
}
