import { eventsOnDays, type DayRange } from '../db/events';
import { linksOf } from '../db/reactions';
import { findRecord } from '../db/records';
import { liveQuery } from './diaryApi';

export const useEventsOnDays = liveQuery('eventsOnDays', ['events'], async (sql, range: DayRange) => {
  const events = await eventsOnDays(sql, range);
  return { events, links: await linksOf(sql, events) };
});

export const useEvent = liveQuery('event', ['events'], async (sql, id: string) => {
  const event = await findRecord(sql, 'events', id);
  return event && { event, links: (await linksOf(sql, [event]))[id] };
});
