import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Links } from '../../../domain/entries/exposures';
import type { DiaryEvent } from '../../../domain/records/event';
import { daysTouched } from '../../../domain/time/calendar';
import Section from '../ui/Section';
import EventRow from './EventRow';

interface LinkedEntriesProps {
  event: DiaryEvent;
  links?: Links;
}

/** A reaction's medicine, or a medicine's reaction. Each opens over this one, so that Back returns here. */
export default function LinkedEntries({ event, links: { doses = [], reaction } = {} }: LinkedEntriesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useCallback(
    (eventId: string) => navigation.dispatch(StackActions.push('Event', { eventId })),
    [navigation],
  );
  const linked = reaction ? [reaction] : doses;
  if (linked.length === 0) return null;
  return (
    <Section title={t(reaction ? 'reactions:linked.reaction' : 'reactions:linked.doses')}>
      {linked.map((other) => (
        <EventRow key={other.id} event={other} day={daysTouched(event).first} onOpen={open} />
      ))}
    </Section>
  );
}
