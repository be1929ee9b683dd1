import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AccountSection from '../../components/account/AccountSection';
import SignInForm from '../../components/account/SignInForm';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import Txt from '../../components/ui/Txt';
import { useContinueOffline } from '../../hooks/useContinueOffline';
import { useSession } from '../../store/session';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { status } = useSession();
  const continueOffline = useContinueOffline();
  // The form stays up from signing in until the first sync has answered.
  const [cameSignedIn] = useState(status === 'signedIn');

  return (
    <Screen title={t('account:signIn')} width="form">
      {cameSignedIn && status === 'signedIn' ? (
        <AccountSection />
      ) : (
        <>
          {status === 'expired' ? (
            <Notice tone="caution" message={t('account:expired')} />
          ) : (
            <Txt tone="muted">{t('account:why')}</Txt>
          )}
          <SignInForm />
          <Button label={t('account:welcome.offline')} onPress={continueOffline} />
        </>
      )}
    </Screen>
  );
}
