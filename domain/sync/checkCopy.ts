import { isObject } from '../records/joinValues';
import { childIdOf, RECORD_KINDS, recordSchemas, type AnyRecord, type RecordKind } from '../records/kinds';
import { problemsOf, type Problem } from '../records/problems';
import type { Copy } from './copies';

/** A copy as it comes over the network. */
export type SentCopy = Omit<Copy, 'kind' | 'record'> & { kind: string; record?: unknown };

/** The path of a field that `sent` has and that the schema left out of `read`. */
function strippedPath(sent: unknown, read: unknown): string | undefined {
  if (!isObject(sent) || !isObject(read)) return undefined;
  for (const name in sent) {
    if (!Object.hasOwn(read, name)) return name;
    const inside = strippedPath(sent[name], read[name]);
    if (inside !== undefined) return `${name}.${inside}`;
  }
  return undefined;
}

function checkRecord(kind: RecordKind, sent: SentCopy): AnyRecord | Problem {
  const { data: record, error } = recordSchemas[kind].safeParse(sent.record);
  if (error) return problemsOf(error)[0]!;
  const path = strippedPath(sent.record, record);
  if (path !== undefined) return { path, code: 'unknownField' };
  if (record.id !== sent.id) return { path: 'id', code: 'invalid' };
  return childIdOf(record) === sent.childId ? record : { path: 'childId', code: 'invalid' };
}

/** The copy, if this release can hold all of it, or else why not. App and server both ask, so neither strips a field. */
export function checkCopy(sent: SentCopy): Copy | Problem {
  const kind = RECORD_KINDS.find((known) => known === sent.kind);
  if (!kind) return { path: 'kind', code: 'invalid' };
  const record = sent.record === null ? null : checkRecord(kind, sent);
  if (!record || !('code' in record)) return { ...sent, kind, record };
  // A deletion needs no content, so even a bad record can be deleted everywhere.
  return isObject(sent.record) && sent.record.deleted === true ? { ...sent, kind, record: null } : record;
}

/** Whether the problem is of the sort that a later release's kinds, types, fields and choices cause. */
export const looksNewer = ({ code }: Problem): boolean => code === 'unknownField' || code === 'invalid';
