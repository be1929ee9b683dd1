import { palette, wash, type Tone } from '../../theme/tokens';
import Icon, { type IconName } from './Icon';
import Tap, { type TapProps } from './Tap';
import Txt from './Txt';

interface ChipProps extends Omit<TapProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  /** After the label, such as `close` on a chip that removes itself. */
  endIcon?: IconName;
  /** Its colour once chosen. */
  tone?: Tone;
}

/** A pill to press. For a choice give `chosen`, and the role `radio` or `checkbox`. */
export default function Chip({ label, icon, endIcon, tone = 'action', chosen, className = '', ...rest }: ChipProps) {
  const ink = chosen ? tone : 'muted';
  return (
    <Tap
      aria-label={label}
      chosen={chosen}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-card border px-4 py-2 ${className}`}
      style={{ backgroundColor: chosen ? wash(tone) : palette.field, borderColor: palette[chosen ? tone : 'line'] }}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} tone={ink} />}
      <Txt variant="strong" tone={ink} className={icon ? 'shrink' : 'shrink text-center'}>
        {label}
      </Txt>
      {endIcon && <Icon name={endIcon} size={16} tone={ink} />}
    </Tap>
  );
}
