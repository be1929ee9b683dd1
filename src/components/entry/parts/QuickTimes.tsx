import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { onYesterday } from '../../../../domain/entries/times';
import { isoOf } from '../../../../domain/entries/values';
import { dayOf, HOUR, MINUTE, shiftDay } from '../../../../domain/time/calendar';
import { minuteOf } from '../../../../domain/time/picking';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { dayText } from '../../../i18n/dates';
import Txt from '../../ui/Txt';
import Step from './Step';
import Strip from './Strip';

const MINUTES = [5, 15, 30, 60];

const clock = () => minuteOf(Date.now());

interface QuickTimesProps {
  form: EntryForm;
}

/** Backdates in one tap. The steps count from now; in an edit, or on another day, from the time that is shown. */
export default function QuickTimes({ form }: QuickTimesProps) {
  const { t } = useTranslation();
  const [onOtherDay, setOnOtherDay] = useState<number>();
  const { timeZone: zone, type, startAt } = form.fields;
  const start = Date.parse(startAt);
  const [day, today] = [dayOf(start, zone), dayOf(form.now, zone)];
  const age = minuteOf(form.now) - start;
  const way = form.start.original || (day !== today && age > HOUR) ? 'earlier' : 'ago';

  function moveTo(ms: number) {
    setOnOtherDay(dayOf(ms, zone) === day ? undefined : ms);
    form.set({ startAt: isoOf(ms) });
  }

  return (
    <>
      <Strip label={t('forms:time.shortcuts')}>
        <Step tone={type} text={t('forms:time.now')} chosen={age === 0} onPress={() => moveTo(clock())} />
        {MINUTES.map((minutes) => (
          <Step
            key={minutes}
            tone={type}
            text={t('common:minutes', { minutes })}
            caption={t(`forms:time.${way}.caption`)}
            name={t(`forms:time.${way}.name`, { minutes })}
            chosen={way === 'ago' ? age === minutes * MINUTE : undefined}
            onPress={() => moveTo((way === 'ago' ? clock() : start) - minutes * MINUTE)}
          />
        ))}
        <Step
          tone={type}
          text={t('common:yesterday')}
          chosen={day === shiftDay(today, -1)}
          onPress={() => form.set({ startAt: isoOf(onYesterday(start, zone, clock())) })}
        />
      </Strip>
      {onOtherDay === start && (
        <Txt role="status" tone="caution">
          {t('forms:time.dayChanged', { day: dayText(day, 'long') })}
        </Txt>
      )}
    </>
  );
}
