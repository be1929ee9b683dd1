import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Child } from '../../../domain/records/child';
import type { Day } from '../../../domain/time/calendar';
import { useOpenEvent } from '../../hooks/useOpenEvent';
import { useEventsOnDays } from '../../store/events';
import Loaded from '../ui/Loaded';
import Section from '../ui/Section';
import Txt from '../ui/Txt';
import EventRow from './EventRow';

interface DayEntriesProps {
  child: Child;
  day: Day;
}

/** The day's entries, newest first, so that the one just logged is in view. */
export default function DayEntries({ child, day }: DayEntriesProps) {
  const { t } = useTranslation();
  const query = useEventsOnDays({ childId: child.id, from: day, to: day });
  const open = useOpenEvent();
  return (
    <Section title={t('today:entries')}>
      <Loaded query={query}>
        {({ events, links }) =>
          events.length === 0 ? (
            <Txt tone="faint" className="px-1">
              {t('today:empty', { name: child.name })}
            </Txt>
          ) : (
            <View role="group" aria-label={t('today:entries')} className="gap-2">
              {events
                .map((event) => (
                  <EventRow key={event.id} event={event} links={links[event.id]} day={day} onOpen={open} />
                ))
                .reverse()}
            </View>
          )
        }
      </Loaded>
    </Section>
  );
}
