import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOverdue, likelyEnd, sleepsOverlap, spanOf } from '../../../../domain/entries/times';
import { isoOf } from '../../../../domain/entries/values';
import { dayOf } from '../../../../domain/time/calendar';
import { minuteOf } from '../../../../domain/time/picking';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { durationText } from '../../../i18n/dates';
import { shortWhenText, whenText } from '../../../i18n/entryText';
import { useSleepsAround } from '../../../store/entries';
import Chip from '../../ui/Chip';
import Notice from '../../ui/Notice';
import Txt from '../../ui/Txt';
import FormPart from '../parts/FormPart';
import MomentFields from '../parts/MomentFields';

interface SleepBodyProps {
  form: EntryForm<'sleep'>;
}

export default function SleepBody({ form }: SleepBodyProps) {
  const { t } = useTranslation();
  const { fields, now } = form;
  const { childId, timeZone: zone } = fields;
  const span = spanOf(fields);
  const { start, end } = span;
  const overdue = isOverdue(span, now);
  // While the start is wrong, what follows from it is not told as a second fault.
  const error = form.problem('startAt') ? undefined : form.error('endAt');
  const setEnd = (ms?: number) => form.set({ endAt: ms === undefined ? undefined : isoOf(ms) });
  const endNow = () => setEnd(minuteOf(Date.now()));

  const others = useSleepsAround({ childId, atMs: start }).data ?? [];
  const overlapped = others.find((other) => other.id !== form.start.id && sleepsOverlap(span, spanOf(other), now));

  const likely =
    error && form.problem('endAt')?.code !== 'unfinished' && end !== undefined
      ? likelyEnd(start, end, zone, now)
      : undefined;
  const nextDay = likely !== undefined && dayOf(likely, zone) !== dayOf(start, zone);
  const fix =
    likely === undefined
      ? undefined
      : {
          label: nextDay
            ? t('forms:problem.endsNextDay')
            : t('forms:problem.ends', { when: whenText(likely, zone, now) }),
          apply: () => setEnd(likely),
        };

  return (
    <>
      {overdue && <Notice tone="caution" message={t('forms:sleep.overdue')} />}
      <FormPart path="endAt" error={error} fix={fix}>
        <MomentFields
          labels={{ date: t('forms:time.endDate'), time: t('forms:time.endTime') }}
          value={end}
          from={start}
          context={{ zone, now, notBefore: start }}
          invalid={Boolean(error)}
          onChange={setEnd}
          onUnfinished={() => form.leftUnfinished('endAt')}
          onClear={() => setEnd()}
        />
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
          <Txt variant="title" tone="sleep" figures>
            {t('forms:sleep.length', { length: durationText(end - start) })}
          </Txt>
        )}
      </FormPart>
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
