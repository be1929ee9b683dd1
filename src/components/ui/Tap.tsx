import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { takesPress } from '../../services/device/secondTap';

export interface TapProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** For a choice: whether it is the chosen one. Said to screen readers in the way that suits the role. */
  chosen?: boolean;
  ref?: Ref<View>;
}

function stateOf(role: TapProps['role'], chosen: boolean) {
  if (role === 'button') return { 'aria-pressed': chosen, accessibilityState: { selected: chosen } };
  return role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
}

/** The base of everything that can be pressed: it has a role, dims under the finger, and answers the space bar. */
export default function Tap({ role = 'button', chosen, onPress, className = '', ...rest }: TapProps) {
  // A browser presses only buttons with the space bar.
  const keys = role !== 'button' && {
    onKeyDown(event: { nativeEvent: { key?: string }; preventDefault(): void }) {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={(event) => takesPress(event, rest['aria-label']) && onPress?.()}
      className={`active:opacity-70 ${className}`}
      {...(chosen !== undefined && stateOf(role, chosen))}
      {...keys}
      {...rest}
    />
  );
}
