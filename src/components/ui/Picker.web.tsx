import { useState, type ChangeEvent } from 'react';
import { View } from 'react-native';

import { EARLIEST_DAY } from './pickerDates';
import PickerFace, { type PickerProps } from './PickerFace';

/**
 * The browser's own input lies unseen over the field, so the date reads in words and never as 03/04. It shows itself
 * once the keyboard is used on it.
 */
export default function Picker(props: PickerProps) {
  const { mode, label, value, invalid, onPick, onClear, onUnfinished } = props;
  const [halfTyped, setHalfTyped] = useState<string>();
  const [clicked, setClicked] = useState(false);

  function change({ target }: ChangeEvent<HTMLInputElement>) {
    // A year passes through 0002 and 0020 on its way to 2026.
    const usable = target.value !== '' && target.validity.valid;
    setHalfTyped(usable ? undefined : target.value);
    if (usable) onPick(target.value);
    else if (target.value === '' && !target.validity.badInput) onClear?.();
  }

  return (
    <View>
      <PickerFace {...props} />
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={halfTyped ?? value ?? ''}
        {...(mode === 'date' && { min: EARLIEST_DAY, max: '9999-12-31' })}
        onChange={change}
        onPointerDown={() => setClicked(true)}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onKeyDown={() => setClicked(false)}
        onBlur={({ target }) => {
          if (!target.validity.valid) onUnfinished?.();
          // React would leave the digits in an input whose value was empty all along.
          target.value = value ?? '';
          setHalfTyped(undefined);
          setClicked(false);
        }}
        className={`absolute inset-0 box-border h-full w-full min-w-0 cursor-pointer appearance-none rounded-field border border-solid border-edge bg-field px-2.5 font-semibold text-base text-ink opacity-0 [&::-webkit-calendar-picker-indicator]:hidden ${clicked ? '' : 'focus:opacity-100'}`}
      />
    </View>
  );
}
