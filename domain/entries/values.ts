import type { Child } from '../records/child';
import type { DiaryEvent, EventOf, EventType } from '../records/event';
import type { Measure } from '../records/fields';
import { same } from '../records/joinValues';
import { minuteOf } from '../time/picking';
import type { TypedAmount } from '../units/amounts';
import type { VolumeUnit } from '../units/convert';
import { nextBottle } from './bottles';
import type { Span } from './times';
import { isChange, type Given } from './given';

type Common = Pick<DiaryEvent, 'childId' | 'startAt' | 'timeZone' | 'note' | 'photoIds'>;

/** An event as far as it has been filled in. */
export type EntryFields<Type extends EventType = EventType> = Common & { type: Type } & Partial<
    Omit<EventOf<Type>, 'type'>
  >;

/** What an entry form holds, and so what its draft holds. */
export interface EntryValues<Type extends EventType = EventType> {
  fields: EntryFields<Type>;
  /** Amounts that were touched, as typed. The rest stay in `fields` and are never converted. */
  typed: Partial<Record<Measure, TypedAmount>>;
  /** A food that was typed and is not yet a chip. It is saved with the rest. */
  typedFood?: string;
  /** Any other text that is typed and not yet a value, by the field that it is for. `checkEntry` reads it. */
  texts?: Partial<Record<string, string>>;
  /** A reaction's new and changed Medicine entries, which are saved with it. */
  given?: Given[];
  /** The unit that the bottle form was switched to. Save makes it the usual one. */
  volumeUnit?: VolumeUnit;
  /** The copy of the event that an edit started from. */
  from?: DiaryEvent;
}

export const isoOf = (ms: number): string => new Date(ms).toISOString();

export const timesOf = ({ start, end }: Span) => ({
  startAt: isoOf(start),
  endAt: end === undefined ? undefined : isoOf(end),
});

export const valuesOf = (event: DiaryEvent): EntryValues => ({ fields: event, typed: {}, from: event });

export interface NewEntry {
  type: EventType;
  child: Child;
  now: number;
  zone: string;
  /** The profile's bottles that were not empty, newest first. */
  bottles?: EventOf<'bottle'>[];
}

/** A new form's values. Only a bottle starts from the last one: an observation is never filled in for the user. */
export function newValues({ type, child, now, zone, bottles = [] }: NewEntry): EntryValues {
  const common = { type, childId: child.id, startAt: isoOf(minuteOf(now)), timeZone: zone, note: '', photoIds: [] };
  return { fields: { ...common, ...(type === 'bottle' && nextBottle(child, bottles)) }, typed: {} };
}

/** Whether closing the form would lose anything. */
export function isEdited(initial: EntryValues, { fields, typed, typedFood, texts, given }: EntryValues): boolean {
  if (given?.some(isChange)) return true;
  const amountTouched = Object.entries(typed).some(
    ([measure, { text, ounces }]) => text || ounces || measure in initial.fields,
  );
  return (
    amountTouched || Boolean(typedFood) || !same(initial.texts ?? {}, texts ?? {}) || !same(initial.fields, fields)
  );
}
