import { useWindowDimensions, View } from 'react-native';

import { useDetail } from '../../../hooks/useDetail';
import { palette, wash, type Tone } from '../../../theme/tokens';
import Icon, { type IconName } from '../../ui/Icon';
import Tap, { type TapProps } from '../../ui/Tap';
import Txt from '../../ui/Txt';

const GUTTERS = 32;

/** The least width that keeps a label's words whole. A browser scales the class with its text; a phone, the number. */
const LEAST = { usual: { look: 'min-w-[4.5rem]', width: 72 }, wide: { look: 'min-w-[5.5rem]', width: 88 } };

interface TileProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  /** How many share a row, while there is room. */
  columns: number;
  /** For labels as long as "Breastfeed". */
  wide?: boolean;
}

/** A large target in a TileGrid. For a choice give `chosen` and the role `radio`. */
export default function Tile({ label, detail, icon, tone, columns, wide, chosen, ...rest }: TileProps) {
  const { width, fontScale } = useWindowDimensions();
  const least = LEAST[wide ? 'wide' : 'usual'];
  const fitting = Math.max(1, Math.floor((width - GUTTERS) / (least.width * fontScale)));
  const { id, described } = useDetail(detail);
  return (
    <View
      className={`grow p-1 ${least.look}`}
      style={{ flexBasis: `${Math.floor(100 / Math.min(columns, fitting))}%` }}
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
