import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Grant } from '../../domain/api/auth';
import { toast, type ToastExtras } from '../services/toast';
import { isNewDiary, signIn } from '../store/signIn';

/** A sign-in from one of these is an errand of its own, and interrupts nothing. */
const STARTING_POINTS = ['Welcome', 'Tabs', 'Settings'];

/** What follows a sign-in: the screen that it interrupted, or else the child list, or Add child when there is none. */
export function useEnterAccount() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return async (grant: Grant, offer?: ToastExtras['action']) => {
    const behind = navigation.getState()?.routes.at(-2)?.name ?? 'Welcome';
    const { sameRecords } = await signIn(grant);
    // Coverage help shows nothing of the diary, so it suits any account.
    const resumes = !STARTING_POINTS.includes(behind) && (sameRecords || behind === 'Coverage');
    const isNew = !resumes && (await isNewDiary());
    toast(t('account:signedIn'), { action: offer });
    if (!navigation.isFocused()) return;
    if (resumes) navigation.goBack();
    else navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: isNew ? 'ChildEditor' : 'Children' }] });
  };
}
