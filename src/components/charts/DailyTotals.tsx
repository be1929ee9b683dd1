import { useTranslation } from 'react-i18next';

import { TOTAL_TYPES, type Totals } from '../../../domain/eventTypes';
import { HOUR, MINUTE } from '../../../domain/time/calendar';
import { totalsIn, type DaySummary } from '../../../domain/totals/days';
import { fluidOuncesFromMl } from '../../../domain/units/convert';
import { useSettings } from '../../store/store';
import Panel from '../ui/Panel';
import Txt from '../ui/Txt';
import DailyBars from './DailyBars';

interface DailyTotalsProps {
  days: DaySummary[];
  totals: (keyof Totals)[];
}

export default function DailyTotals({ days, totals }: DailyTotalsProps) {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  const inUnit = (ml: number) => (volumeUnit === 'ml' ? ml : fluidOuncesFromMl(ml));
  return (
    <Panel>
      <Txt variant="title" heading={2}>
        {t('charts:totals')}
      </Txt>
      {totals.map((total) => (
        <DailyBars
          key={total}
          title={t(`charts:total.${total}`, { unit: t(`units:name.${volumeUnit}`) })}
          tone={TOTAL_TYPES[total]}
          days={days}
          amountOf={(day) => (total === 'breastMs' ? day[total] / MINUTE : inUnit(totalsIn(volumeUnit, day)[total]))}
        />
      ))}
      <DailyBars title={t('charts:sleep')} tone="sleep" days={days} amountOf={({ sleepMs }) => sleepMs / HOUR} />
      {days.some((day) => !day.logged) && (
        <Txt variant="caption" tone="faint">
          {t('charts:gaps')}
        </Txt>
      )}
    </Panel>
  );
}
