import { useTranslation } from 'react-i18next';

import { EVENT_TRAITS } from '../../../domain/eventTypes';
import type { EventType } from '../../../domain/records/event';
import { openEntry } from '../../store/entrySheet';
import Tile from './parts/Tile';
import TileGrid from './parts/TileGrid';

interface TypeTilesProps {
  childId: string;
  types: EventType[];
  detailOf?: (type: EventType) => string;
}

/** A tile for each of these types, which opens its form. */
export default function TypeTiles({ childId, types, detailOf }: TypeTilesProps) {
  const { t } = useTranslation();
  return (
    <TileGrid label={t('forms:quick.group')}>
      {types.map((type) => (
        <Tile
          key={type}
          columns={types.length === 4 ? 2 : 3}
          wide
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
