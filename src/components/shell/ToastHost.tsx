import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useRoomAboveKeyboard } from '../../hooks/useKeyboard';
import type { ToastExtras } from '../../services/toast';
import { motionMs } from '../../theme/tokens';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Txt from '../ui/Txt';

function ToastBar({ text1, isVisible, hide, props: { failed, action } }: ToastConfigParams<ToastExtras>) {
  const { t } = useTranslation();
  if (!isVisible) return null;
  return (
    <View className="w-full max-w-form px-4" pointerEvents="box-none">
      <View className="flex-row items-center rounded-entry border border-line bg-chosen py-1 pl-4">
        <Icon name={failed ? 'alert-outline' : 'check'} tone={failed ? 'danger' : 'ink'} />
        <Txt announced role={failed ? 'alert' : 'status'} tone={failed ? 'danger' : 'ink'} className="flex-1 py-2 pl-3">
          {text1}
        </Txt>
        {action && <Button kind="quiet" label={action.label} onPress={action.run} className="-mr-3" />}
        <IconButton icon="close" tone="muted" label={t('common:dismiss')} onPress={() => hide()} />
      </View>
    </View>
  );
}

const config: ToastConfig = { bar: (params) => <ToastBar {...params} /> };

/** Clears the tab bar, and a form's footer. */
const ABOVE_THE_BAR = 88;

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const room = useRoomAboveKeyboard();
  const [still, setStill] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setStill), []);
  const slide = { type: 'timing', duration: still ? 0 : motionMs.quick } as const;
  return (
    // The library's own way around the keyboard is for iOS alone.
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0" style={{ height: room ?? '100%' }}>
      <Toast
        config={config}
        animationConfig={slide}
        type="bar"
        position="bottom"
        bottomOffset={bottom + ABOVE_THE_BAR}
        avoidKeyboard={false}
      />
    </View>
  );
}
