import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Day } from '../../../domain/time/calendar';
import DateField from '../ui/DateField';

interface Range {
  from?: Day;
  to?: Day;
}

interface RangeFieldsProps {
  value: Range;
  onChange: (change: Range) => void;
  errors?: { from?: string; to?: string };
  clearable?: boolean;
}

export default function RangeFields({ value, onChange, errors, clearable }: RangeFieldsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {(['from', 'to'] as const).map((end) => (
        <View key={end} className="max-w-full grow basis-[10.5rem]">
          <DateField
            label={t(`history:${end}`)}
            value={value[end]}
            onChange={(day?: Day) => onChange({ [end]: day })}
            error={errors?.[end]}
            clearable={clearable}
          />
        </View>
      ))}
    </View>
  );
}
