import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Letter } from '../../../domain/api/reports';
import { mailStateOf } from '../../../domain/reportMail';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { statusText } from '../../i18n/reportText';
import { sendReport, type TrackedReport } from '../../store/reports';
import { useSession } from '../../store/session';
import { syncNow } from '../../store/sync';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Notice from '../ui/Notice';
import Section from '../ui/Section';
import LetterForm from './LetterForm';
import { STATUS_ICONS } from './ReportHistory';

interface ReportMailProps extends TrackedReport {
  pdf?: Uint8Array;
}

const STATUS_POLL_MS = 5000;

export default function ReportMail({ report, attempt, pdf }: ReportMailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const signedIn = session.status === 'signedIn';
  const state = mailStateOf(report, attempt, useNow());
  const { status, failure = 'interrupted', unsent } = state;
  const [editing, setEditing] = useState(false);
  const send = useAction((letter?: Letter, bytes?: Uint8Array) => sendReport(report.id, { letter, pdf: bytes }));

  // Another phone may be the one that is sending.
  useEffect(() => {
    if (status !== 'sending') return;
    const timer = setInterval(() => void syncNow(), STATUS_POLL_MS);
    return () => clearInterval(timer);
  }, [status]);

  // This phone's letter is out of date once another phone has written to someone else.
  const letter = attempt?.letter?.to === state.sentTo ? attempt?.letter : undefined;
  const open = status === 'draft' || status === 'failed';
  function sendNew(written: Letter) {
    setEditing(false);
    void send.run(written, pdf);
  }

  return (
    <Section title={t('reports:mail.title')}>
      {!open && <Notice icon={STATUS_ICONS[status]} message={statusText(state)} />}
      {status === 'failed' && (
        <Notice
          tone="danger"
          message={t('reports:failedBecause', { status: statusText(state), reason: t(`reports:failure.${failure}`) })}
        >
          {signedIn && !editing && (
            <>
              <Button
                kind="main"
                label={t('common:retry')}
                busy={send.busy}
                disabled={unsent && !pdf}
                onPress={() => send.run(letter, unsent ? pdf : undefined)}
              />
              <Button label={t('reports:mail.change')} disabled={send.busy} onPress={() => setEditing(true)} />
            </>
          )}
        </Notice>
      )}
      {open && !signedIn && (
        <Notice message={t('reports:mail.needsAccount')}>
          <Button label={t('reports:mail.signIn')} onPress={() => navigation.navigate('SignIn')} />
        </Notice>
      )}
      {/* A letter that is being written outlasts the end of a session. */}
      {open && session.account && (status === 'draft' || editing) && (
        <LetterForm
          initial={letter ?? { to: state.sentTo ?? '', message: '' }}
          onSend={pdf && signedIn ? sendNew : undefined}
        />
      )}
      <ErrorText message={send.error} />
    </Section>
  );
}
