import { useTranslation } from 'react-i18next';

import { likelySpan, onYesterday, spanOf } from '../../../../domain/entries/times';
import { isoOf } from '../../../../domain/entries/values';
import { dayOf, MINUTE, shiftDay } from '../../../../domain/time/calendar';
import { minuteOf } from '../../../../domain/time/picking';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { agoText, zoneText } from '../../../i18n/dates';
import { whenText } from '../../../i18n/entryText';
import Txt from '../../ui/Txt';
import FormPart from './FormPart';
import MomentFields from './MomentFields';
import Step from './Step';
import Strip from './Strip';

const MINUTES_AGO = [0, 5, 15, 30, 60];
const STALE_MS = 15 * MINUTE;

interface StartTimeProps {
  form: EntryForm;
}

export default function StartTime({ form }: StartTimeProps) {
  const { t } = useTranslation();
  const { fields, now } = form;
  const { timeZone: zone, type } = fields;
  const span = spanOf(fields);
  const error = form.error('startAt');
  const setStart = (ms: number) => form.set({ startAt: isoOf(ms) });

  const likely = error ? likelySpan(span, zone, now) : undefined;
  const fix = likely && {
    label: whenText(likely.start, zone, now),
    apply: () =>
      form.set({ startAt: isoOf(likely.start), endAt: likely.end === undefined ? undefined : isoOf(likely.end) }),
  };
  // A new form that was left open keeps its time, so its age is made hard to miss.
  const stale =
    !form.start.original && fields.startAt === form.start.initial.fields.startAt && now - span.start >= STALE_MS;

  return (
    <FormPart path="startAt" error={error} fix={fix}>
      <Txt variant="headline" tone={error ? 'danger' : stale ? 'caution' : 'ink'}>
        {agoText(span.start, now)}
      </Txt>
      <MomentFields
        labels={{ date: t('forms:time.date'), time: t('forms:time.time') }}
        value={span.start}
        from={span.start}
        context={{ zone, now, notAfter: span.end }}
        invalid={Boolean(error)}
        onChange={setStart}
        onUnfinished={() => form.leftUnfinished('startAt')}
      />
      {zoneText(span.start, zone) ? <Txt tone="caution">{zoneText(span.start, zone)}</Txt> : null}
      <Strip label={t('forms:time.shortcuts')}>
        {MINUTES_AGO.map((minutes) => (
          <Step
            key={minutes}
            tone={type}
            text={minutes === 0 ? t('forms:time.now') : `−${minutes}`}
            {...(minutes > 0 && { caption: t('forms:time.minutes'), name: t('forms:time.minutesAgo', { minutes }) })}
            chosen={minuteOf(now) - span.start === minutes * MINUTE}
            onPress={() => setStart(minuteOf(Date.now()) - minutes * MINUTE)}
          />
        ))}
        <Step
          tone={type}
          text={t('common:yesterday')}
          chosen={dayOf(span.start, zone) === shiftDay(dayOf(now, zone), -1)}
          onPress={() => setStart(onYesterday(span.start, zone, Date.now()))}
        />
      </Strip>
    </FormPart>
  );
}
