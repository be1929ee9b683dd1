import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Medicine } from '../../../domain/records/child';
import { MEDICINE_LIMITS } from '../../../domain/records/fields';
import type { Problem } from '../../../domain/records/problems';
import { useDetail } from '../../hooks/useDetail';
import { useCurrentDay } from '../../hooks/useNow';
import { expiryText, hasExpired, keptText, medicineProblemText } from '../../i18n/medicineText';
import Button from '../ui/Button';
import DateField from '../ui/DateField';
import Icon from '../ui/Icon';
import Tap from '../ui/Tap';
import TextField from '../ui/TextField';
import Txt from '../ui/Txt';

interface ProfileMedicineProps {
  value: Medicine;
  open: boolean;
  problemAt: (field: keyof Medicine) => Problem | undefined;
  onToggle: () => void;
  onChange: (more: Partial<Medicine>) => void;
  onRemove: () => void;
}

export default function ProfileMedicine({
  value,
  open,
  problemAt,
  onToggle,
  onChange,
  onRemove,
}: ProfileMedicineProps) {
  const { t } = useTranslation();
  const today = useCurrentDay();
  const title = value.name.trim() || t('medicines:profile.unnamed');
  const summary = [value.dose, keptText(value), expiryText(value, today)].filter(Boolean).join(' · ');
  const { id, described } = useDetail(summary);
  const text = (field: 'name' | 'dose' | 'keptAt') => ({
    value: value[field] ?? '',
    limit: MEDICINE_LIMITS[field],
    error: medicineProblemText(problemAt(field)),
    onChangeText: (typed: string) => onChange({ [field]: typed || (field === 'name' ? '' : undefined) }),
  });

  return (
    <View className="rounded-entry border border-line">
      <Tap
        aria-label={title}
        aria-expanded={open}
        onPress={onToggle}
        className="min-h-14 flex-row items-center gap-3 px-3 py-2"
        {...described}
      >
        <Icon name="pill" tone="medicine" />
        <View className="flex-1">
          <Txt variant="strong">{title}</Txt>
          {summary ? (
            <Txt id={id} variant="caption" tone={hasExpired(value, today) ? 'danger' : 'muted'}>
              {summary}
            </Txt>
          ) : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tap>
      {open && (
        <View className="gap-4 p-3 pt-1">
          <TextField label={t('medicines:medicine')} autoCorrect={false} {...text('name')} />
          <TextField
            label={t('medicines:dose')}
            hint={t('medicines:profile.doseHint')}
            autoCapitalize="none"
            autoCorrect={false}
            {...text('dose')}
          />
          <TextField label={t('medicines:profile.keptAt')} {...text('keptAt')} />
          <DateField
            clearable
            label={t('medicines:profile.expiresOn')}
            value={value.expiresOn}
            onChange={(expiresOn) => onChange({ expiresOn })}
          />
          <Button kind="danger" label={t('medicines:profile.remove')} onPress={onRemove} />
        </View>
      )}
    </View>
  );
}
