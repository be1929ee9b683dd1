import { useTranslation } from 'react-i18next';

import { EVENT_TRAITS } from '../../../domain/eventTypes';
import { EVENT_TYPES, type EventType } from '../../../domain/records/event';
import { openEntry } from '../../store/entrySheet';
import Tile from './parts/Tile';
import TileGrid from './parts/TileGrid';

interface TypeTilesProps {
  childId: string;
  detailOf?: (type: EventType) => string;
}

/** A tile for each type, which opens its form. */
export default function TypeTiles({ childId, detailOf }: TypeTilesProps) {
  const { t } = useTranslation();
  return (
    <TileGrid label={t('forms:quick.group')}>
      {EVENT_TYPES.map((type) => (
        <Tile
          key={type}
          columns={3}
          icon={EVENT_TRAITS[type].icon}
          tone={type}
          label={t(`events:type.${type}`)}
          aria-label={t('forms:quick.log', { type: t(`forms:noun.${type}`) })}
          detail={detailOf?.(type)}
          onPress={() => openEntry({ type, childId })}
        />
      ))}
    </TileGrid>
  );
}
