import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EVENT_TRAITS } from '../../../../domain/eventTypes';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { shortWhenText } from '../../../i18n/entryText';
import type { Feed } from '../../../store/entries';
import Shortcut from '../parts/Shortcut';
import { feedNames } from './feedNames';

interface SameTimeAsFeedProps {
  form: EntryForm<'symptom'>;
  meal?: Feed;
  bottle?: Feed;
}

/** Offers the last meal's time, and the last bottle's where that is more recent. */
export default function SameTimeAsFeed({ form, meal, bottle }: SameTimeAsFeedProps) {
  const { t } = useTranslation();
  const bottleIsLater = bottle && (!meal || bottle.startAt > meal.startAt);
  const offered = [meal, bottleIsLater ? bottle : undefined].filter((feed) => feed !== undefined);
  if (offered.length === 0) return null;

  return (
    <View className="-mt-2 flex-row flex-wrap gap-2">
      {offered.map((feed) => (
        <Shortcut
          key={feed.type}
          icon={EVENT_TRAITS[feed.type].icon}
          tone={feed.type}
          label={t(`forms:symptom.sameAs.${feed.type}`)}
          detail={`${shortWhenText(Date.parse(feed.startAt), form.fields.timeZone, form.now)} · ${feedNames(feed).join(', ')}`}
          chosen={feed.startAt === form.fields.startAt}
          onPress={() => form.set({ startAt: feed.startAt })}
        />
      ))}
    </View>
  );
}
