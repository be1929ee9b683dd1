import { useDetail } from '../../../hooks/useDetail';
import { palette, wash, type Tone } from '../../../theme/tokens';
import Tap, { type TapProps } from '../../ui/Tap';
import Txt from '../../ui/Txt';

interface StepProps extends Omit<TapProps, 'children' | 'style'> {
  text: string;
  caption?: string;
  /** What a screen reader calls it, if not its text. The caption is then its description. */
  name?: string;
  tone: Tone;
}

/** A step of a Strip. */
export default function Step({ text, caption, name, tone, chosen, className = '', ...rest }: StepProps) {
  const { id, described } = useDetail(caption);
  return (
    <Tap
      aria-label={name ?? text}
      chosen={chosen}
      className={`min-h-13 min-w-12 grow items-center justify-center rounded-entry border py-1.5 ${className}`}
      style={{ backgroundColor: chosen ? wash(tone) : undefined, borderColor: chosen ? palette[tone] : 'transparent' }}
      {...described}
      {...rest}
    >
      <Txt variant="strong" tone={chosen ? tone : 'ink'}>
        {text}
      </Txt>
      {caption ? (
        <Txt id={id} variant="caption" tone={chosen ? tone : 'muted'}>
          {caption}
        </Txt>
      ) : null}
    </Tap>
  );
}
