import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import CachedContent from '../../components/content/CachedContent';
import CoverageRequestForm from '../../components/content/CoverageRequestForm';
import CoverageRequestList from '../../components/content/CoverageRequestList';
import Button from '../../components/ui/Button';
import LinkRow from '../../components/ui/LinkRow';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';
import Txt from '../../components/ui/Txt';
import { call } from '../../services/openLink';
import { useCoverage } from '../../store/content';
import { useSession } from '../../store/session';

export default function CoverageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCoverage();
  const { status, account } = useSession();
  const scroller = useRef<ScrollView>(null);

  return (
    <Screen title={t('content:coverage.title')} width="form" scrollRef={scroller}>
      {account && <CoverageRequestList accountId={account.id} />}
      <CachedContent query={query}>
        {({ options, contacts }) => (
          <>
            <Section title={t('content:coverage.options')}>
              {options.length === 0 && <Notice message={t('content:coverage.noOptions')} />}
              {options.map(({ id, title, body }) => (
                <Panel key={id}>
                  <Txt variant="title" heading={3}>
                    {title}
                  </Txt>
                  <Txt tone="muted" className="-mt-2">
                    {body}
                  </Txt>
                </Panel>
              ))}
            </Section>
            {contacts.length > 0 && (
              <Section title={t('content:coverage.contacts')}>
                <Panel flush>
                  {contacts.map(({ id, name, phone }) => (
                    <LinkRow key={id} icon="phone-outline" title={name} detail={phone} onPress={() => call(phone)} />
                  ))}
                </Panel>
              </Section>
            )}
          </>
        )}
      </CachedContent>
      <Section title={t('content:coverage.ask')}>
        {status !== 'signedIn' && (
          <Notice icon="account-outline" message={t('content:coverage.needsAccount')}>
            <Button label={t('content:coverage.signIn')} onPress={() => navigation.navigate('SignIn')} />
          </Notice>
        )}
        {account && <CoverageRequestForm accountId={account.id} onSent={() => scroller.current?.scrollTo({ y: 0 })} />}
      </Section>
    </Screen>
  );
}
