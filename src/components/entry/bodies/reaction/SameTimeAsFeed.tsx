import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Feed } from '../../../../../domain/entries/exposures';
import { EVENT_TRAITS } from '../../../../../domain/eventTypes';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { shortWhenText } from '../../../../i18n/entryText';
import { feedNames } from '../../../../i18n/feedNames';
import Shortcut from '../../parts/Shortcut';

interface SameTimeAsFeedProps {
  form: EntryForm<'symptom'>;
  meal?: Feed;
  milk?: Feed;
}

/** Offers the last meal's time, and the last bottle's or breastfeed's where that is more recent. */
export default function SameTimeAsFeed({ form, meal, milk }: SameTimeAsFeedProps) {
  const { t } = useTranslation();
  const milkIsLater = milk && (!meal || milk.startAt > meal.startAt);
  const offered = [meal, milkIsLater ? milk : undefined].filter((feed) => feed !== undefined);
  if (offered.length === 0) return null;

  return (
    <View className="-mt-2 flex-row flex-wrap gap-2">
      {offered.map((feed) => (
        <Shortcut
          key={feed.type}
          icon={EVENT_TRAITS[feed.type].icon}
          tone={feed.type}
          label={t(`reactions:${offered.length > 1 ? 'sameAsShort' : 'sameAs'}.${feed.type}`)}
          aria-label={t(`reactions:sameAs.${feed.type}`)}
          detail={[shortWhenText(Date.parse(feed.startAt), form.fields.timeZone, form.now), feedNames(feed).join(', ')]
            .filter(Boolean)
            .join(' · ')}
          chosen={feed.startAt === form.fields.startAt}
          onPress={() => form.set({ startAt: feed.startAt })}
          className="basis-[8.5rem] !py-1"
        />
      ))}
    </View>
  );
}
