import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { likelyEnd, spanOf } from '../../../../domain/entries/times';
import { isoOf } from '../../../../domain/entries/values';
import { dayOf } from '../../../../domain/time/calendar';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { whenText } from '../../../i18n/entryText';
import FormPart from './FormPart';
import MomentFields from './MomentFields';

interface EndTimeProps {
  form: EntryForm<'sleep'> | EntryForm<'symptom'>;
  urgent?: boolean;
  /** The type's own shortcuts and remarks. */
  children: ReactNode;
}

/** An entry's optional end, with its error and the likely date one tap away. */
export default function EndTime({ form, urgent, children }: EndTimeProps) {
  const { t } = useTranslation();
  const { fields, now } = form;
  const { timeZone: zone } = fields;
  const { start, end } = spanOf(fields);
  // While the start is wrong, what follows from it is not told as a second fault.
  const error = form.problem('startAt') ? undefined : form.error('endAt');
  const setEnd = (ms?: number) => form.set({ endAt: ms === undefined ? undefined : isoOf(ms) });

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
    <FormPart path="endAt" urgent={urgent} error={error} fix={fix}>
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
      {children}
    </FormPart>
  );
}
