import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { t } from '../i18n/i18n';
import { tick } from './device/haptics';

export interface ToastExtras {
  failed?: boolean;
  action?: { label: string; run: () => void };
}

export function toast(message: string, extras: ToastExtras = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'bar',
    text1: message,
    props: extras,
    visibilityTime: extras.action || extras.failed ? 6000 : 3000,
  });
}

export const hideToast = () => Toast.hide();

/** Confirms a change to the diary with a tick and a toast, which offers Undo when there is one. */
export function toastSaved(message: string, undo?: () => Promise<unknown>): void {
  tick();
  const run = () => {
    hideToast();
    undo?.().then(
      () => toast(t('common:undone')),
      () => toast(t('common:undoFailed'), { failed: true }),
    );
  };
  toast(message, { action: undo && { label: t('common:undo'), run } });
}
