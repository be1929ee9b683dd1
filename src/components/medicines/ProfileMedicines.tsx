import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Medicine } from '../../../domain/records/child';
import { MEDICINE_LIMITS } from '../../../domain/records/fields';
import type { Problem } from '../../../domain/records/problems';
import Button from '../ui/Button';
import Txt from '../ui/Txt';
import ProfileMedicine from './ProfileMedicine';

interface ProfileMedicinesProps {
  value: Medicine[];
  onChange: (medicines: Medicine[]) => void;
  /** The whole profile's. */
  problems: Problem[];
}

/** One button for a profile that has none. Otherwise a line for each, of which one is open at a time. */
export default function ProfileMedicines({ value, onChange, problems }: ProfileMedicinesProps) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number>();

  function add() {
    setOpened(value.length);
    onChange([...value, { name: '' }]);
  }

  function remove(index: number) {
    setOpened(undefined);
    onChange(value.filter((_, at) => at !== index));
  }

  return (
    <View role="group" aria-label={t('medicines:profile.title')} className="gap-2">
      {value.length > 0 && (
        <Txt variant="label" tone="muted">
          {t('medicines:profile.title')}
        </Txt>
      )}
      {value.map((medicine, index) => {
        const place = `medicines.${index}`;
        const own = problems.filter(({ path }) => path.startsWith(`${place}.`));
        return (
          <ProfileMedicine
            key={index}
            value={medicine}
            open={opened === index || own.length > 0}
            place={place}
            problems={own}
            onToggle={() => setOpened(opened === index ? undefined : index)}
            onChange={(more) => {
              setOpened(index);
              onChange(value.map((old, at) => (at === index ? { ...old, ...more } : old)));
            }}
            onRemove={() => remove(index)}
          />
        );
      })}
      {value.length < MEDICINE_LIMITS.count ? (
        <Button icon="pill" label={t('medicines:profile.add')} onPress={add} />
      ) : (
        <Txt variant="caption" tone="faint">
          {t('medicines:profile.full', { limit: MEDICINE_LIMITS.count })}
        </Txt>
      )}
    </View>
  );
}
