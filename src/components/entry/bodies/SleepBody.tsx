import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOverdue, sleepsOverlap, spanOf } from '../../../../domain/entries/times';
import { isoOf } from '../../../../domain/entries/values';
import { minuteOf } from '../../../../domain/time/picking';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { durationText } from '../../../i18n/dates';
import { shortWhenText } from '../../../i18n/entryText';
import { useSleepsAround } from '../../../store/entries';
import { openEntry } from '../../../store/entrySheet';
import Button from '../../ui/Button';
import Chip from '../../ui/Chip';
import Notice from '../../ui/Notice';
import Txt from '../../ui/Txt';
import EndTime from '../parts/EndTime';

interface SleepBodyProps {
  form: EntryForm<'sleep'>;
}

export default function SleepBody({ form }: SleepBodyProps) {
  const { t } = useTranslation();
  const { fields, now } = form;
  const { childId } = fields;
  const { original, initial } = form.start;
  const span = spanOf(fields);
  const { start, end } = span;
  const overdue = isOverdue(span, now);
  const setEnd = (ms?: number) => form.set({ endAt: ms === undefined ? undefined : isoOf(ms) });
  const endNow = () => setEnd(minuteOf(Date.now()));

  const others = useSleepsAround({ childId, atMs: start }).data ?? [];
  const overlapped = others.find((other) => other.id !== form.start.id && sleepsOverlap(span, spanOf(other), now));

  return (
    <>
      {overdue && <Notice tone="caution" message={t('forms:sleep.overdue')} />}
      <EndTime form={form}>
        <View className="flex-row flex-wrap gap-2">
          <Chip
            tone="sleep"
            label={t('forms:sleep.stillAsleep')}
            chosen={end === undefined}
            onPress={() => setEnd()}
            className="grow"
          />
          <Chip
            tone="sleep"
            label={t('forms:sleep.justWoke')}
            chosen={end === minuteOf(now)}
            onPress={endNow}
            className="grow"
          />
        </View>
        {end === undefined && !overdue && <Txt tone="muted">{t('forms:sleep.open')}</Txt>}
        {end !== undefined && !form.problem('endAt') && (
          <Txt variant="title" tone="sleep">
            {t('forms:sleep.length', { length: durationText(end - start) })}
          </Txt>
        )}
      </EndTime>
      {original && !original.endAt && fields === initial.fields && (
        <Button
          kind="quiet"
          icon="plus"
          label={t('forms:sleep.another')}
          onPress={() => openEntry({ childId, type: 'sleep', another: true })}
        />
      )}
      {overlapped && !form.problem('endAt') && (
        <Notice
          tone="caution"
          message={t('forms:sleep.overlap', {
            when: shortWhenText(Date.parse(overlapped.startAt), overlapped.timeZone, now),
          })}
        />
      )}
    </>
  );
}
