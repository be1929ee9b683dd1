import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dayOf, type Day } from '../../../../domain/time/calendar';
import { clockOf, repick, type Clock, type PickContext } from '../../../../domain/time/picking';
import { dayText, timeText } from '../../../i18n/dates';
import Picker from '../../ui/Picker';
import Txt from '../../ui/Txt';

interface MomentFieldsProps {
  labels: { date: string; time: string };
  /** What the instant means, such as its age. It stands before the fields, or above them where there is no room. */
  children?: ReactNode;
  value: number | undefined;
  /** What a first pick changes while there is no value. */
  from: number;
  context: PickContext;
  invalid: boolean;
  onChange: (ms: number) => void;
  onClear?: () => void;
  onUnfinished: () => void;
}

/** An instant as a date field and a time field, read in the entry's own zone. */
export default function MomentFields(props: MomentFieldsProps) {
  const { labels, value, from, context, invalid, onChange, onClear, onUnfinished, children } = props;
  const { t } = useTranslation();
  const [skip, setSkip] = useState<{ clock: Clock; movedTo: number }>();
  const { zone, now } = context;
  const at = value ?? from;
  const [day, clock] = [dayOf(at, zone), clockOf(at, zone)];
  const thisYear = day.slice(0, 4) === dayOf(now, zone).slice(0, 4);

  function pick(picked: { day?: Day; clock?: Clock }) {
    const ms = repick(at, picked, context);
    const wanted = picked.clock ?? clock;
    setSkip(clockOf(ms, zone) === wanted ? undefined : { clock: wanted, movedTo: ms });
    onChange(ms);
  }

  const fields = [
    {
      mode: 'date',
      shown: day,
      text: dayText(day, thisYear ? 'weekday' : 'dated'),
      onPick: (to: Day) => pick({ day: to }),
    },
    { mode: 'time', shown: clock, text: timeText(at, zone), onPick: (to: Clock) => pick({ clock: to }) },
  ] as const;

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        {children ? <View className="max-w-full grow basis-[5rem]">{children}</View> : null}
        <View className="max-w-full grow basis-[14.5rem] flex-row flex-wrap gap-2">
          {fields.map(({ mode, shown, text, onPick }) => (
            <View key={mode} className={`max-w-full grow ${mode === 'date' ? 'basis-[7.75rem]' : 'basis-[6.25rem]'}`}>
              <Picker
                compact
                mode={mode}
                label={labels[mode]}
                value={value === undefined ? undefined : shown}
                text={value === undefined ? t('common:notSet') : text}
                opensAt={shown}
                invalid={invalid}
                onPick={onPick}
                onClear={onClear}
                onUnfinished={onUnfinished}
              />
            </View>
          ))}
        </View>
      </View>
      {skip && skip.movedTo === value && (
        <Txt role="status" tone="caution">
          {t('forms:time.skipped', { clock: timeText(Date.parse(`${day}T${skip.clock}Z`), 'UTC') })}
        </Txt>
      )}
    </>
  );
}
