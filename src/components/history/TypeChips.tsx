import { useTranslation } from 'react-i18next';

import { EVENT_TRAITS } from '../../../domain/eventTypes';
import { EVENT_TYPES, type EventType } from '../../../domain/records/event';
import Chip from '../ui/Chip';
import ChipGroup from '../ui/ChipGroup';

interface TypeChipsProps {
  value: EventType[];
  onChange: (types: EventType[]) => void;
  error?: string;
}

export default function TypeChips({ value, onChange, error }: TypeChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipGroup label={t('history:types')} error={error}>
      {EVENT_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={t(`events:type.${type}`)}
          icon={EVENT_TRAITS[type].icon}
          tone={type}
          chosen={value.includes(type)}
          onPress={() => onChange(EVENT_TYPES.filter((each) => value.includes(each) !== (each === type)))}
        />
      ))}
    </ChipGroup>
  );
}
