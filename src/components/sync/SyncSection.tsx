import { useTranslation } from 'react-i18next';

import { useSession } from '../../store/session';
import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Txt from '../ui/Txt';
import SyncNotice from './SyncNotice';
import SyncStanding from './SyncStanding';

export default function SyncSection() {
  const { t } = useTranslation();
  const { status } = useSession();
  return (
    <Section title={t('sync:title')}>
      <Panel>{status === 'signedIn' ? <SyncStanding /> : <Txt tone="muted">{t(`sync:${status}`)}</Txt>}</Panel>
      <SyncNotice />
    </Section>
  );
}
