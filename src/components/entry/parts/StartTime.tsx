import { useTranslation } from 'react-i18next';

import { inLikelyYear } from '../../../../domain/entries/oddDates';
import { likelySpan, spanOf } from '../../../../domain/entries/times';
import { isoOf, timesOf } from '../../../../domain/entries/values';
import { HOUR, MINUTE } from '../../../../domain/time/calendar';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { agoText, zoneText } from '../../../i18n/dates';
import { whenText } from '../../../i18n/entryText';
import Txt from '../../ui/Txt';
import FormPart from './FormPart';
import MomentFields from './MomentFields';
import QuickTimes from './QuickTimes';

const STALE_MS = 15 * MINUTE;
/** Less far ahead than this, the day or month is the likelier slip. */
const WRONG_YEAR_MS = 180 * 24 * HOUR;

interface StartTimeProps {
  form: EntryForm;
}

export default function StartTime({ form }: StartTimeProps) {
  const { t } = useTranslation();
  const { fields, now } = form;
  const zone = fields.timeZone;
  const span = spanOf(fields);
  const error = form.error('startAt');

  const isYearAhead = span.start - now > WRONG_YEAR_MS;
  const likely = error
    ? (likelySpan(span, zone, now) ?? (isYearAhead ? inLikelyYear(span, { zone, now }) : undefined))
    : undefined;
  const fix = likely && { label: whenText(likely.start, zone, now), apply: () => form.set(timesOf(likely)) };
  // A new form that was left open keeps its time, so its age is made hard to miss.
  const stale =
    !form.start.original && fields.startAt === form.start.initial.fields.startAt && now - span.start >= STALE_MS;

  return (
    <FormPart path="startAt" error={error} fix={fix}>
      <MomentFields
        labels={{ date: t('forms:time.date'), time: t('forms:time.time') }}
        value={span.start}
        from={span.start}
        context={{ zone, now, notAfter: span.end }}
        invalid={Boolean(error)}
        onChange={(ms) => form.set({ startAt: isoOf(ms) })}
        onUnfinished={() => form.leftUnfinished('startAt')}
      >
        <Txt variant="title" tone={error ? 'danger' : stale ? 'caution' : 'ink'}>
          {agoText(span.start, now)}
        </Txt>
      </MomentFields>
      {zoneText(span.start, zone) ? <Txt tone="caution">{zoneText(span.start, zone)}</Txt> : null}
      <QuickTimes form={form} />
    </FormPart>
  );
}
