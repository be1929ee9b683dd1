import { traitsOf } from '../../domain/eventTypes';
import { fold } from '../../domain/fold';
import type { DiaryEvent } from '../../domain/records/event';
import { daysTouched } from '../../domain/time/calendar';

/** What an event is found by, copied out of its JSON into columns of their own. */
export function eventColumns(event: DiaryEvent) {
  const { first, last } = daysTouched(event);
  return {
    type: event.type,
    start_ms: Date.parse(event.startAt),
    end_ms: event.endAt ? Date.parse(event.endAt) : null,
    first_day: first,
    last_day: last,
    search: fold([event.note, ...(traitsOf(event.type)?.words(event) ?? [])].join(' ')),
  };
}
