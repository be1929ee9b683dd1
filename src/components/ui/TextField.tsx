import { useId, type ComponentType, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { useRoomAboveKeyboard } from '../../hooks/useKeyboard';
import { useFieldInSight } from '../../hooks/useReveal';
import { palette } from '../../theme/tokens';
import ErrorText from './ErrorText';
import Txt from './Txt';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a count as the text nears this length. It never cuts the text: the form's rule refuses it. */
  limit?: number;
  /** A control beside the field, such as its Add button. */
  beside?: ReactNode;
  /** Another text input to draw with. It must take `className`. */
  input?: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  ref?: Ref<TextInput>;
}

const COUNT_FROM = 0.8;

/** A long text scrolls inside its field, so that its error stays near. Above a keyboard it leaves this much for the rest. */
const AROUND_A_LONG_TEXT = 270;
const SHORTEST_LONG_TEXT = 80;

export default function TextField({
  label,
  hint,
  error,
  limit,
  beside,
  input: Input = TextInput,
  className = '',
  style,
  ...rest
}: TextFieldProps) {
  const { t } = useTranslation();
  const errorId = useId();
  const { whole, box, focus } = useFieldInSight(rest);
  const room = useRoomAboveKeyboard();
  const { height } = useWindowDimensions();
  const tallest = room === undefined ? height / 2 : room - AROUND_A_LONG_TEXT;
  const length = rest.value?.trim().length ?? 0;
  return (
    <View {...whole} className={`gap-2 ${className}`}>
      <Txt variant="label" tone="muted">
        {label}
      </Txt>
      <View {...box} className="flex-row items-center gap-2">
        <Input
          aria-label={label}
          {...(error && { 'aria-invalid': true, 'aria-describedby': errorId })}
          placeholderTextColor={palette.faint}
          keyboardAppearance="dark"
          textAlignVertical={rest.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-field border bg-field px-4 py-3 font-regular text-base text-ink ${rest.multiline ? 'min-h-20' : 'min-h-12'} ${error ? 'border-danger' : 'border-edge'}`}
          style={[rest.multiline && { maxHeight: Math.max(SHORTEST_LONG_TEXT, tallest) }, style]}
          {...rest}
          {...focus}
        />
        {beside}
      </View>
      <ErrorText id={errorId} message={error} />
      {hint && !error ? (
        <Txt variant="caption" tone="faint">
          {hint}
        </Txt>
      ) : null}
      {limit !== undefined && length > limit * COUNT_FROM && (
        <Txt variant="caption" tone={length > limit ? 'danger' : 'faint'} className="text-right">
          {t('common:count', { length, limit })}
        </Txt>
      )}
    </View>
  );
}
