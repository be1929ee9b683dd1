import { eventsOnDays } from '../db/events';
import { findRecord } from '../db/records';
import { liveQuery } from './diaryApi';

export const useEventsOnDays = liveQuery('eventsOnDays', ['events'], eventsOnDays);

export const useEvent = liveQuery('event', ['events'], (sql, id: string) => findRecord(sql, 'events', id));
