import Papa from 'papaparse';

import { EVENT_TRAITS, traitsOf } from '../eventTypes';
import type { DiaryEvent } from '../records/event';
import { wallClockOf } from '../time/calendar';
import type { DiaryRecords } from './diaryFile';

const COLUMNS = Object.values(EVENT_TRAITS).flatMap(({ columns }) => Object.keys(columns));

/** Every spreadsheet reads `2027-01-06 03:10` as a date and time, whatever its region. */
const clockText = (at: string | undefined, zone: string) => at && wallClockOf(Date.parse(at), zone).replace('T', ' ');

const cellsOf = (event: DiaryEvent) =>
  COLUMNS.map((column) => {
    const value = traitsOf(event.type)?.columns[column]?.(event);
    return Array.isArray(value) ? value.join('; ') || undefined : value;
  });

/** The events for a spreadsheet, each at the clock time of its own zone. */
export function eventsCsv({ children, events }: Pick<DiaryRecords, 'children' | 'events'>): string {
  const names = new Map(children.map(({ id, name }) => [id, name]));
  const fields = ['child', 'type', 'start', 'end', 'timeZone', ...COLUMNS, 'note'];
  const data = events.map((event) => [
    names.get(event.childId),
    event.type,
    clockText(event.startAt, event.timeZone),
    clockText(event.endAt, event.timeZone),
    event.timeZone,
    ...cellsOf(event),
    event.note,
  ]);
  // The byte order mark tells Excel that this is UTF-8. Quotes keep a cell whole where a semicolon separates cells.
  const quotes = (value: unknown) => typeof value === 'string';
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { quotes, escapeFormulae: /^[=+\-@\t\r]/ });
}
