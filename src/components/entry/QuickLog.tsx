import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Child } from '../../../domain/records/child';
import type { EventType } from '../../../domain/records/event';
import { tilesOf } from '../../../domain/tiles';
import { useCurrentDay, useNow } from '../../hooks/useNow';
import { useOneTap } from '../../hooks/useOneTap';
import { agoText } from '../../i18n/dates';
import { lastBreastfeedText } from '../../i18n/describeFeeds';
import { toastSaved } from '../../services/toast';
import { logWetDiaper, useQuickLogEntries } from '../../store/entries';
import KeepClear from '../ui/KeepClear';
import BreastTimer from './bodies/feeds/BreastTimer';
import Shortcut from './parts/Shortcut';
import RepeatBottle from './RepeatBottle';
import RunningSleep from './RunningSleep';
import TypeTiles from './TypeTiles';
import UnfinishedEntries from './UnfinishedEntries';

interface QuickLogProps {
  child: Child;
}

/** Today's ways to log: running timers, the profile's tiles, the entries that one tap saves, and drafts. */
export default function QuickLog({ child }: QuickLogProps) {
  const { t } = useTranslation();
  const now = useNow();
  const entries = useQuickLogEntries(child.id).currentData;
  const tiles = tilesOf(child, useCurrentDay());
  const { name } = child;

  const onWetDiaper = useOneTap(async () =>
    toastSaved(t('forms:saved.wetDiaper', { name }), await logWetDiaper(child)),
  );

  function sinceLast(type: EventType): string {
    // A space holds the line's height while the diary is read.
    if (!entries) return '\u00a0';
    const last = entries.latest[type];
    if (!last) return t('forms:quick.never');
    if (type === 'sleep' && !last.endAt) return t('forms:quick.asleep');
    if (last.type === 'breastfeed') return lastBreastfeedText(last, now);
    return agoText(Date.parse(last.endAt ?? last.startAt), now);
  }

  return (
    <View className="gap-2">
      <KeepClear className="gap-2">
        {entries?.running.map((sleep) => (
          <RunningSleep key={sleep.id} sleep={sleep} childName={name} now={now} />
        ))}
        {entries?.timed.map((feed) => (
          <BreastTimer key={feed.id} feed={feed} childName={name} />
        ))}
        <TypeTiles childId={child.id} types={tiles} detailOf={sinceLast} />
        {/* The diaper comes first, so that it stays in place when a first bottle brings its button. */}
        <View className="flex-row flex-wrap gap-2">
          {tiles.includes('diaper') && (
            <Shortcut
              icon="plus"
              tone="diaper"
              label={t('forms:quick.wetDiaper')}
              aria-label={t('forms:quick.addWetDiaper')}
              className="basis-[8.25rem]"
              onPress={onWetDiaper}
            />
          )}
          {tiles.includes('bottle') && entries?.bottle && <RepeatBottle child={child} last={entries.bottle} />}
        </View>
      </KeepClear>
      <UnfinishedEntries childId={child.id} now={now} />
    </View>
  );
}
