import Toast from 'react-native-toast-message';

import { t } from '../i18n/i18n';
import { announce } from './device/announce';
import { tick } from './device/haptics';
import { rootNavigation } from './navigation';

export interface ToastExtras {
  failed?: boolean;
  action?: { label: string; run: () => void };
}

export function toast(message: string, extras: ToastExtras = {}): void {
  announce(message);
  Toast.show({
    type: 'bar',
    text1: message,
    props: extras,
    visibilityTime: extras.action || extras.failed ? 6000 : 3000,
  });
}

export const hideToast = () => Toast.hide();

/** How a change to the diary went. */
export interface Outcome {
  /** It met another change to the same thing, and the user must choose between them. */
  clashed?: boolean;
  /** What it took away is still in another copy, which is yet to be chosen or dropped. */
  heldBack?: boolean;
  /** Takes the change back, and leaves whatever else has changed since. */
  undo?: () => Promise<Outcome>;
}

function toastClash(): void {
  const run = () => {
    hideToast();
    rootNavigation.current?.navigate('Conflicts');
  };
  toast(t('sync:clashed'), { failed: true, action: { label: t('sync:review'), run } });
}

/** Confirms a change to the diary with a tick and a toast, which offers Undo when there is one. */
export function toastSaved(message: string, { clashed, heldBack, undo }: Outcome = {}): void {
  if (clashed) return toastClash();
  tick();
  const run = () => {
    hideToast();
    undo?.().then(
      (undone) => (undone.clashed ? toastClash() : toast(t('common:undone'))),
      () => toast(t('common:undoFailed'), { failed: true }),
    );
  };
  toast(heldBack ? t('sync:heldBack') : message, { action: undo && { label: t('common:undo'), run } });
}
