import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { exportDiary, restoreDiary, restoreFailureText } from '../../store/backup';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Txt from '../ui/Txt';

export default function BackupSection() {
  const { t } = useTranslation();
  const [last, setLast] = useState<{ job: 'export' | 'restore'; outcome?: string | null }>();
  const { run, busy, error } = useAction(
    async (job: 'export' | 'restore') => {
      setLast({ job });
      setLast({ job, outcome: await (job === 'export' ? exportDiary() : restoreDiary()) });
    },
    (failure, job) => (job === 'export' ? t('settings:exportFailed') : restoreFailureText(failure)),
  );
  return (
    <Section title={t('settings:backup')}>
      <Panel>
        <Txt tone="muted">{t('settings:backupHint')}</Txt>
        <View className="flex-row flex-wrap gap-2">
          {(['export', 'restore'] as const).map((job) => (
            <Button
              key={job}
              label={t(`settings:${job}`)}
              icon={job === 'export' ? 'tray-arrow-up' : 'tray-arrow-down'}
              busy={busy && last?.job === job}
              onPress={() => run(job)}
              className="grow"
            />
          ))}
        </View>
        {error ? <Notice tone="danger" message={error} /> : null}
        {last?.outcome ? <Notice icon="check" message={last.outcome} /> : null}
      </Panel>
    </Section>
  );
}
