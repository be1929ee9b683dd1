import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Severity } from '../../../domain/totals/days';
import Panel from '../ui/Panel';
import Txt from '../ui/Txt';

interface SeverityCountsProps {
  counts: { severity: Severity; count: number }[];
}

export default function SeverityCounts({ counts }: SeverityCountsProps) {
  const { t } = useTranslation();
  const most = Math.max(...counts.map(({ count }) => count));
  return (
    <Panel>
      <Txt variant="title" heading={2}>
        {t('charts:severities')}
      </Txt>
      {most === 0 ? (
        <Txt tone="muted">{t('charts:noSymptoms')}</Txt>
      ) : (
        counts.map(({ severity, count }) => {
          const words = { severity, count, word: t(`events:severity.${severity}`) };
          return (
            <View key={severity} role="img" aria-label={t('charts:severityCount', words)} accessible className="gap-1">
              <View className="flex-row justify-between gap-3">
                <Txt tone="muted" className="shrink">
                  {t('charts:severity', words)}
                </Txt>
                <Txt variant="strong">{count}</Txt>
              </View>
              <View className="h-2 rounded-full bg-field">
                <View className="h-2 rounded-full bg-symptom" style={{ width: `${(count / most) * 100}%` }} />
              </View>
            </View>
          );
        })
      )}
    </Panel>
  );
}
