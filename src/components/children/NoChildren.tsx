import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnfetched } from '../../store/firstSync';
import { useSession } from '../../store/session';
import { useSyncStatus } from '../../store/sync';
import SyncRemedy from '../account/SyncRemedy';
import SyncStopped from '../account/SyncStopped';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Loading from '../ui/Loading';

/** What a screen shows in place of a diary, until there is a profile. */
export default function NoChildren() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unfetched = useUnfetched();
  const expired = useSession().status === 'expired';
  const { failure } = useSyncStatus();
  const add = () => navigation.navigate('ChildEditor');

  if (unfetched === undefined) return <Loading />;
  if (!unfetched) {
    return (
      <>
        <SyncStopped />
        <EmptyState icon="account-child-outline" title={t('children:empty')} message={t('children:emptyHint')}>
          <Button kind="main" icon="plus" label={t('children:add')} onPress={add} />
        </EmptyState>
      </>
    );
  }
  if (!expired && !failure) return <EmptyState icon="sync" title={t('account:unfetched.running')} />;
  const why = (() => {
    if (!failure) return t('account:stopped');
    // Sync's own words for these say that everything is on this device, which is not so yet.
    return failure === 'unreachable' || failure === 'server'
      ? t(`account:failed.${failure}`)
      : t(`sync:failure.${failure}`);
  })();
  return (
    <EmptyState icon="cloud-off-outline" title={t('account:unfetched.title')} message={why}>
      <SyncRemedy kind="main" />
      <Button kind="quiet" label={t('account:unfetched.addAnyway')} onPress={add} />
    </EmptyState>
  );
}
