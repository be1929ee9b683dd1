import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../store/session';
import { syncNow, useSyncStatus } from '../../store/sync';
import Button from '../ui/Button';

/** The button that gets sync going again. */
export default function SyncRemedy({ kind }: { kind?: 'main' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { running } = useSyncStatus();
  return useSession().status === 'expired' ? (
    <Button kind={kind} label={t('account:signInAgain')} onPress={() => navigation.navigate('SignIn')} />
  ) : (
    <Button kind={kind} label={t('common:retry')} busy={running} onPress={() => void syncNow()} />
  );
}
