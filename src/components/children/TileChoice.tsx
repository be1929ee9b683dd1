import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_TRAITS } from '../../../domain/eventTypes';
import { EVENT_TYPES, type EventType } from '../../../domain/records/event';
import Chip from '../ui/Chip';
import ChipGroup from '../ui/ChipGroup';
import Panel from '../ui/Panel';
import Txt from '../ui/Txt';

interface TileChoiceProps {
  value: EventType[];
  onChange: (tiles: EventType[]) => void;
}

/** Which types Today and Add offer for a profile. */
export default function TileChoice({ value, onChange }: TileChoiceProps) {
  const { t } = useTranslation();
  const [refused, setRefused] = useState(false);

  function toggle(type: EventType) {
    const tiles = EVENT_TYPES.filter((each) => value.includes(each) !== (each === type));
    setRefused(tiles.length === 0);
    if (tiles.length > 0) onChange(tiles);
  }

  return (
    <Panel>
      <ChipGroup label={t('today:tiles.label')} error={refused ? t('today:tiles.keepOne') : undefined}>
        {EVENT_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            tone={type}
            icon={value.includes(type) ? 'check' : EVENT_TRAITS[type].icon}
            label={t(`events:type.${type}`)}
            aria-label={t('today:tiles.one', { type: t(`events:type.${type}`) })}
            chosen={value.includes(type)}
            onPress={() => toggle(type)}
          />
        ))}
      </ChipGroup>
      <Txt variant="caption" tone="muted">
        {t('today:tiles.hint')}
      </Txt>
    </Panel>
  );
}
