import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spanOf } from '../../../../../domain/entries/times';
import { isoOf } from '../../../../../domain/entries/values';
import { minuteOf } from '../../../../../domain/time/picking';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { durationText } from '../../../../i18n/dates';
import Chip from '../../../ui/Chip';
import Txt from '../../../ui/Txt';
import EndTime from '../../parts/EndTime';

interface ReactionEndProps {
  form: EntryForm<'symptom'>;
}

export default function ReactionEnd({ form }: ReactionEndProps) {
  const { t } = useTranslation();
  const { start, end } = spanOf(form.fields);
  return (
    <EndTime urgent form={form}>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          tone="symptom"
          label={t('reactions:noEnd')}
          chosen={end === undefined}
          onPress={() => form.set({ endAt: undefined })}
          className="grow"
        />
        <Chip
          tone="symptom"
          label={t('reactions:endedNow')}
          chosen={end === minuteOf(form.now)}
          onPress={() => form.set({ endAt: isoOf(minuteOf(Date.now())) })}
          className="grow"
        />
      </View>
      {end !== undefined && !form.problem('endAt') && (
        <Txt variant="title" tone="symptom">
          {t('reactions:lasted', { length: durationText(end - start) })}
        </Txt>
      )}
    </EndTime>
  );
}
