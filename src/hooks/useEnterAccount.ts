import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Grant } from '../../domain/api/auth';
import { toast, type ToastExtras } from '../services/toast';
import { sessionState } from '../store/session';
import { isNewDiary, signIn } from '../store/signIn';

/** What follows a sign-in: the account's diary opens on the child list, or on Add child when it has none. */
export function useEnterAccount() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return async (grant: Grant, offer?: ToastExtras['action']) => {
    const returning = sessionState().account?.id === grant.account.id;
    await signIn(grant);
    const next = (await isNewDiary()) ? 'ChildEditor' : 'Children';
    toast(t('account:signedIn'), { action: offer });
    if (!navigation.isFocused()) return;
    // A form that the sign-in interrupted still holds what was typed.
    if (returning && navigation.getState()?.routes.at(-2)?.name.endsWith('Editor')) navigation.goBack();
    else navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: next }] });
  };
}
