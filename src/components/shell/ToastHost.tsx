import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useRoomAboveKeyboard } from '../../hooks/useKeyboard';
import type { ToastExtras } from '../../services/toast';
import { motionMs, widths } from '../../theme/tokens';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Txt from '../ui/Txt';
import { useToastPlace } from './useToastPlace';

/** Clears the tab bar, and a form's footer. */
const ABOVE_THE_BAR = 88;
const GUTTER = 16;

function ToastBar({ text1, hide, props: { failed, action } }: ToastConfigParams<ToastExtras>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const side = Math.max(GUTTER + insets.left, GUTTER + insets.right, (width - widths.form) / 2);
  const bottom = (useRoomAboveKeyboard() ?? height) - insets.bottom - ABOVE_THE_BAR;
  const room = { left: side, top: insets.top + 4, right: width - side, bottom };
  const { bar, place } = useToastPlace(room);
  const { left, right } = place ?? room;
  const narrow = right - left < room.right - room.left;

  return (
    <View
      pointerEvents="box-none"
      className="w-full"
      style={{ height: place && bottom - place.top, paddingLeft: left, paddingRight: width - right }}
    >
      <View
        ref={bar}
        className="flex-row flex-wrap items-center justify-end rounded-entry border border-line bg-chosen py-1 pl-1"
      >
        <View className="max-w-full grow basis-[6rem] flex-row items-center gap-3 py-1 pl-3">
          {!narrow && <Icon name={failed ? 'alert-outline' : 'check'} tone={failed ? 'danger' : 'ink'} />}
          <Txt announced role={failed ? 'alert' : 'status'} tone={failed ? 'danger' : 'ink'} className="flex-1">
            {text1}
          </Txt>
        </View>
        {action && <Button kind="quiet" label={action.label} onPress={action.run} className={narrow ? '' : '-mr-3'} />}
        {!(narrow && action) && (
          <IconButton icon="close" tone="muted" label={t('common:dismiss')} onPress={() => hide()} />
        )}
      </View>
    </View>
  );
}

const config: ToastConfig = { bar: (params) => params.isVisible && <ToastBar key={params.text1} {...params} /> };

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
