import type { Tone } from '../../theme/tokens';
import Icon, { type IconName } from './Icon';
import Tap, { type TapProps } from './Tap';

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  /** Stands on a disc of its own. */
  filled?: boolean;
}

export default function IconButton({ icon, label, tone = 'ink', filled, className = '', ...rest }: IconButtonProps) {
  return (
    <Tap
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${filled ? 'bg-field' : ''} ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tap>
  );
}
