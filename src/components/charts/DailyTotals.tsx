import { useTranslation } from 'react-i18next';

import { HOUR } from '../../../domain/time/calendar';
import type { DaySummary } from '../../../domain/totals/days';
import { fluidOuncesFromMl } from '../../../domain/units/convert';
import { useSettings } from '../../store/store';
import Panel from '../ui/Panel';
import Txt from '../ui/Txt';
import DailyBars from './DailyBars';

interface DailyTotalsProps {
  days: DaySummary[];
}

export default function DailyTotals({ days }: DailyTotalsProps) {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  return (
    <Panel>
      <Txt variant="title" heading={2}>
        {t('charts:totals')}
      </Txt>
      <DailyBars
        title={t('charts:formula', { unit: t(`units:name.${volumeUnit}`) })}
        tone="bottle"
        days={days}
        amountOf={({ formulaMl }) => (volumeUnit === 'ml' ? formulaMl : fluidOuncesFromMl(formulaMl))}
      />
      <DailyBars title={t('charts:sleep')} tone="sleep" days={days} amountOf={({ sleepMs }) => sleepMs / HOUR} />
      {days.some((day) => !day.logged) && (
        <Txt variant="caption" tone="faint">
          {t('charts:gaps')}
        </Txt>
      )}
    </Panel>
  );
}
