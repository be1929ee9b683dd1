import { z } from 'zod';

import { recordId } from '../records/fields';
import { photoIdsOf, RECORD_KINDS, recordSchemas, type RecordKind, type RecordOf } from '../records/kinds';
import { problemsOf, type Problem } from '../records/problems';

export const DIARY_FORMAT = 1;

const MEGABYTE = 1_000_000;
export const BACKUP_LIMITS = { archiveBytes: 500 * MEGABYTE, diaryBytes: 100 * MEGABYTE } as const;

export type DiaryRecords = { [Kind in RecordKind]: RecordOf[Kind][] };
type ListName = RecordKind | 'photos';

export type Refusal =
  | { reason: 'notJson' | 'notADiary' | 'newer' | 'damaged' | 'noDiaryInside' }
  | { reason: 'tooBig'; megabytes: number }
  | { reason: 'notAPhoto'; file: string }
  | { reason: 'unknownChild'; list: ListName; position: number }
  | { reason: 'badRecord'; list: ListName; position: number; problem: Problem };

/** Why a file was not restored. Nothing has changed when this is thrown. */
export class BackupRefused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.reason);
  }
}

export function checkSize(bytes: number, limit: number): void {
  if (bytes > limit) throw new BackupRefused({ reason: 'tooBig', megabytes: limit / MEGABYTE });
}

const OWNER_FIELDS = { children: 'childId', events: 'eventId', cards: 'cardId' } as const;
const owner = recordId.optional();
const photoSchema = z.object({ id: recordId, eventId: owner, childId: owner, cardId: owner });
const list = z.array(z.unknown()).nullish();
const envelope = z.object({
  format: z.int().min(1),
  children: list,
  events: list,
  cards: list,
  reports: list,
  photos: list,
});

const SPELLED_TIME = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d)(:[\d.]+)?(?:(Z)|([+-]\d\d):?(\d\d)?)$/;

const strictTime = (text: string) =>
  text.replace(
    SPELLED_TIME,
    (_all, day, clock, seconds = ':00', utc, hours, minutes = '00') =>
      `${day}T${clock}${seconds}${utc ?? `${hours}:${minutes}`}`,
  );

/** Other programs write null for a field with no value, and spell ISO 8601 in its other ways. */
function tidied(record: unknown): unknown {
  if (!record || typeof record !== 'object') return record;
  const fields = Object.entries(record).filter(([, value]) => value !== null);
  return Object.fromEntries(
    fields.map(([name, value]) => [name, name.endsWith('At') && typeof value === 'string' ? strictTime(value) : value]),
  );
}

function checkList<Item>(name: ListName, schema: z.ZodType<Item>, items: unknown[] | null | undefined): Item[] {
  return (items ?? []).map((item, index) => {
    const { data, error } = schema.safeParse(tidied(item));
    if (!error) return data;
    const problem = problemsOf(error)[0] ?? { path: '', code: 'invalid' };
    throw new BackupRefused({ reason: 'badRecord', list: name, position: index + 1, problem });
  });
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new BackupRefused({ reason: 'notJson' });
  }
}

/** Checks all of a `diary.json`, and gives its records. */
export function readDiaryFile(bytes: Uint8Array): DiaryRecords {
  checkSize(bytes.length, BACKUP_LIMITS.diaryBytes);
  const json = parseJson(bytes);
  const format = envelope.pick({ format: true }).safeParse(json).data?.format ?? 0;
  if (format > DIARY_FORMAT) throw new BackupRefused({ reason: 'newer' });
  const file = envelope.safeParse(json).data;
  if (!file) throw new BackupRefused({ reason: 'notADiary' });

  const records = Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, checkList<unknown>(kind, recordSchemas[kind], file[kind])]),
  ) as DiaryRecords;
  attachPhotos(records, checkList('photos', photoSchema, file.photos));
  return records;
}

/** A photo may name its owner without the owner naming it. */
function attachPhotos(records: DiaryRecords, photos: z.infer<typeof photoSchema>[]): void {
  if (photos.length === 0) return;
  const owners = new Map([...records.children, ...records.events, ...records.cards].map((each) => [each.id, each]));
  photos.forEach(({ id, eventId, cardId, childId }, index) => {
    const record = owners.get(eventId ?? cardId ?? childId ?? '');
    if (!record || photoIdsOf(record).includes(id)) return;
    if (!('photoIds' in record)) return void (record.photoId ??= id);
    record.photoIds = [...record.photoIds, id];
    const { error } = recordSchemas.events.safeParse(record);
    const [problem] = error ? problemsOf(error) : [];
    if (problem) throw new BackupRefused({ reason: 'badRecord', list: 'photos', position: index + 1, problem });
  });
}

export const photoPath = (id: string) => `photos/${id}.jpg`;

export function writeDiaryFile(records: DiaryRecords): string {
  const photos = (['children', 'events', 'cards'] as const).flatMap((kind) =>
    records[kind].flatMap((record) => photoIdsOf(record).map((id) => ({ id, [OWNER_FIELDS[kind]]: record.id }))),
  );
  return JSON.stringify({ format: DIARY_FORMAT, ...records, photos });
}
