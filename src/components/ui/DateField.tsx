import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Day } from '../../../domain/time/calendar';
import { useCurrentDay } from '../../hooks/useNow';
import { dayText } from '../../i18n/dates';
import ErrorText from './ErrorText';
import IconButton from './IconButton';
import Picker from './Picker';
import Txt from './Txt';

type DateFieldProps = { label: string; value?: Day; error?: string } & (
  { clearable: true; onChange: (day: Day | undefined) => void } | { clearable?: false; onChange: (day: Day) => void }
);

export default function DateField(props: DateFieldProps) {
  const { label, value, error } = props;
  const { t } = useTranslation();
  const today = useCurrentDay();
  const clear = props.clearable ? () => props.onChange(undefined) : undefined;
  return (
    <View className="gap-2">
      <Txt variant="label" tone="muted">
        {label}
      </Txt>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Picker
            mode="date"
            label={label}
            value={value}
            text={value ? dayText(value) : t('common:notSet')}
            opensAt={today}
            invalid={Boolean(error)}
            onPick={props.onChange}
            onClear={clear}
          />
        </View>
        {clear && value ? <IconButton icon="close" label={t('common:clear', { name: label })} onPress={clear} /> : null}
      </View>
      <ErrorText message={error} />
    </View>
  );
}
