import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOverdue, spanOf } from '../../../domain/entries/times';
import type { EventOf } from '../../../domain/records/event';
import { useOneTap } from '../../hooks/useOneTap';
import { durationText, zoneText } from '../../i18n/dates';
import { shortWhenText } from '../../i18n/entryText';
import { toastSaved } from '../../services/toast';
import { endSleep } from '../../store/entries';
import { openEntry } from '../../store/entrySheet';
import { wash } from '../../theme/tokens';
import Button from '../ui/Button';
import Txt from '../ui/Txt';

interface RunningSleepProps {
  sleep: EventOf<'sleep'>;
  childName: string;
  now: number;
}

export default function RunningSleep({ sleep, childName, now }: RunningSleepProps) {
  const { t } = useTranslation();
  const span = spanOf(sleep);
  const overdue = isOverdue(span, now);
  const when = [shortWhenText(span.start, sleep.timeZone, now), zoneText(span.start, sleep.timeZone)];

  const end = useOneTap(async () => {
    if (isOverdue(span, Date.now())) return openEntry({ childId: sleep.childId, event: sleep });
    const saved = await endSleep(sleep);
    const ended = spanOf(saved.record);
    const length = durationText((ended.end ?? ended.start) - ended.start);
    toastSaved(t('forms:saved.ended', { length, name: childName }), saved);
  });

  return (
    <View
      className="flex-row flex-wrap items-center gap-3 rounded-entry py-3 pl-4 pr-3"
      style={{ backgroundColor: wash('sleep') }}
    >
      <View className="grow basis-[7.5rem] gap-0.5">
        <Txt variant="title" tone="sleep">
          {overdue ? t('forms:quick.overdue') : t('forms:quick.sleeping', { length: durationText(now - span.start) })}
        </Txt>
        <Txt tone="muted">{t('forms:quick.since', { when: when.filter(Boolean).join(', ') })}</Txt>
      </View>
      <Button label={t(overdue ? 'forms:quick.setEnd' : 'forms:quick.endSleep')} onPress={end} className="max-w-full" />
    </View>
  );
}
