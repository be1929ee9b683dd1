import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useToWelcome } from '../../hooks/useToWelcome';
import { confirmAccountDeletion, confirmSignOut } from '../../store/accountActions';
import { accountFailureText } from '../../store/accountText';
import { useSession } from '../../store/session';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import IconDisc from '../ui/IconDisc';
import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Txt from '../ui/Txt';

const STATUS_TEXT = { signedOut: 'onlyHere', signedIn: 'signedIn', expired: 'needsSignIn' } as const;

export default function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, account } = useSession();

  const toWelcome = useToWelcome();
  const leaving = useAction(() => confirmSignOut().then(toWelcome), accountFailureText);
  const deleting = useAction((email: string) => confirmAccountDeletion(email).then(toWelcome), accountFailureText);

  return (
    <Section title={t('account:section')}>
      <Panel>
        <View className="flex-row items-center gap-3">
          <IconDisc icon="account-outline" />
          <View className="flex-1 gap-0.5">
            <Txt variant="strong">{account?.email ?? t('account:notSignedIn')}</Txt>
            <Txt tone={status === 'expired' ? 'caution' : 'muted'}>{t(`account:${STATUS_TEXT[status]}`)}</Txt>
          </View>
        </View>
        <View className="gap-2">
          {status !== 'signedIn' && (
            <Button label={t('account:signIn')} onPress={() => navigation.navigate('SignIn')} />
          )}
          {account && <Button label={t('account:signOut.action')} busy={leaving.busy} onPress={() => leaving.run()} />}
          {status === 'signedIn' && (
            <Button
              label={t('account:remove.action')}
              kind="danger"
              busy={deleting.busy}
              onPress={() => deleting.run(account.email)}
            />
          )}
          <ErrorText message={leaving.error ?? deleting.error} />
        </View>
      </Panel>
    </Section>
  );
}
