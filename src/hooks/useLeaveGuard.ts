import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '../i18n/i18n';
import { ask } from '../store/dialog';

export async function confirmDiscard(): Promise<boolean> {
  const answer = await ask({
    title: t('common:discardTitle'),
    message: t('common:discardMessage'),
    choices: [{ label: t('common:discard'), value: true, kind: 'danger' }],
    cancel: t('common:keepEditing'),
  });
  return answer === true;
}

/** Asks before a screen with unsaved input is left. Gives `release`, to call after a save and before leaving. */
export function useLeaveGuard(dirty: boolean, onDiscard?: () => unknown): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (!released.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
