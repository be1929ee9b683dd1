import { useTranslation } from 'react-i18next';

import { RANGE_CHOICES } from '../../../domain/totals/days';
import Segmented from '../ui/Segmented';

interface DaysSwitchProps {
  value: number | undefined;
  onChange: (days: number) => void;
}

export default function DaysSwitch({ value, onChange }: DaysSwitchProps) {
  const { t } = useTranslation();
  const options = RANGE_CHOICES.map((count) => ({ value: count, label: t('common:days', { count }) }));
  return <Segmented<number> label={t('charts:range')} options={options} value={value} onChange={onChange} />;
}
