import { useRef, useState } from 'react';

import { checkEntry, type EntryProblem } from '../../domain/entries/check';
import type { Given } from '../../domain/entries/given';
import { isEdited, valuesOf, type EntryFields, type EntryValues } from '../../domain/entries/values';
import type { DiaryEvent, EventType } from '../../domain/records/event';
import type { Measure } from '../../domain/records/fields';
import type { TypedAmount } from '../../domain/units/amounts';
import type { VolumeUnit } from '../../domain/units/convert';
import { entryProblemText, savedText } from '../i18n/entryText';
import { toastSaved } from '../services/toast';
import { moveEntrySheet, type EntryStart } from '../store/entrySheet';
import { saveRecord } from '../store/records';
import { changeSettings } from '../store/store';
import { askAboutDate } from './askAboutDate';
import { useEntryDraft } from './useEntryDraft';
import { confirmDiscard } from './useLeaveGuard';
import { useNow } from './useNow';

/** What a form's body is given. */
export interface EntryForm<Type extends EventType = EventType> extends EntryValues<Type> {
  start: EntryStart;
  now: number;
  set(fields: Partial<EntryFields<Type>>): void;
  typeAmount(measure: Measure, amount: TypedAmount): void;
  typeFood(text: string): void;
  typeText(path: string, text: string): void;
  give(given: Given[]): void;
  showVolumesIn(unit: VolumeUnit): void;
  /** Takes in a change that the stored entry already has, which is therefore no edit. */
  follow(fields: Partial<EntryFields<Type>>): void;
  /** Saves these values in place of the form's, as Save would. */
  saveAs(values?: EntryValues<Type>): Promise<void>;
  /** A half-typed date or time was dropped. The next Save stops to say so. */
  leftUnfinished(path: string): void;
  problems: EntryProblem[];
  problem(path: string): EntryProblem | undefined;
  error(path: string): string | undefined;
}

const isAboutTime = ({ path }: EntryProblem) => path.endsWith('startAt') || path === 'endAt';

export function useEntryForm(start: EntryStart) {
  const { id, child, initial, original } = start;
  const [values, setValues] = useState(start.resumed?.values ?? initial);
  const [refusal, setRefusal] = useState<{ path: string; at: number }>();
  const [unfinished, setUnfinished] = useState<{ path: string; told: boolean }>();
  const writing = useRef(false);
  const [changedAt, setChangedAt] = useState(0);
  // The clock ticks once a minute, and a timer can be late.
  const now = Math.max(useNow(), changedAt, refusal?.at ?? 0);
  const hasEdits = (held: EntryValues) => isEdited(held.from ? valuesOf(held.from) : initial, held);
  const edited = hasEdits(values);
  const context = { id, original, tags: start.earlier.tags };
  const draft = useEntryDraft(start, values, edited);

  // A wrong time is told at once; the rest waits for Save, so that no field is refused before it was reached.
  const problems = checkEntry(values, { ...context, now }).problems.filter((one) => refusal || isAboutTime(one));
  if (unfinished) problems.push({ path: unfinished.path, code: 'unfinished' });
  const problem = (path: string) => problems.find((one) => one.path === path);

  function change(update: (current: EntryValues) => Partial<EntryValues>) {
    setChangedAt(Date.now());
    setValues((current) => ({ ...current, ...update(current) }));
  }

  const form: EntryForm = {
    ...values,
    start,
    now,
    set(fields) {
      setUnfinished((current) => (current && current.path in fields ? undefined : current));
      change((current) => ({ fields: { ...current.fields, ...fields } }));
    },
    leftUnfinished: (path) => setUnfinished({ path, told: false }),
    typeAmount: (measure, amount) => change(({ typed }) => ({ typed: { ...typed, [measure]: amount } })),
    typeFood: (typedFood) => change(() => ({ typedFood })),
    typeText: (path, text) => change(({ texts }) => ({ texts: { ...texts, [path]: text } })),
    give(given) {
      setUnfinished((current) => (current?.path.startsWith('given') ? undefined : current));
      change(() => ({ given }));
    },
    showVolumesIn: (volumeUnit) => change(() => ({ volumeUnit })),
    follow: (fields) =>
      change((current) => ({
        fields: { ...current.fields, ...fields },
        from: { ...current.from, ...fields } as DiaryEvent,
      })),
    saveAs: save,
    problems,
    problem,
    error(path) {
      const found = problem(path);
      return found && entryProblemText(found);
    },
  };

  function finish() {
    draft.release();
    moveEntrySheet('closing');
  }

  /** Throws when the diary cannot be written, and the form then stays as it is. */
  async function save(entered = values) {
    if (draft.isReleased() || writing.current) return;
    const at = Date.now();
    if (unfinished && !unfinished.told) {
      setUnfinished({ ...unfinished, told: true });
      return setRefusal({ path: unfinished.path, at });
    }
    const check = (these: EntryValues) => checkEntry(these, { ...context, now: at });
    const question = check(entered).event && askAboutDate(entered.fields, start, at);
    const fields = question ? await question : entered.fields;
    if (!fields) return;
    if (question) change(() => ({ fields }));
    const held = { ...entered, fields };
    const checked = check(held);
    if (!checked.event) return setRefusal({ path: checked.problems[0]?.path ?? '', at });
    function done() {
      if (held.volumeUnit) changeSettings({ volumeUnit: held.volumeUnit });
      finish();
    }
    if (original && !hasEdits(held)) return done();
    writing.current = true;
    const write = saveRecord(
      'events',
      { from: held.from ?? null, to: checked.event, along: checked.along },
      draft.keyToDrop,
    );
    const saved = await write.finally(() => (writing.current = false));
    done();
    toastSaved(savedText(saved.record, child.name, original !== undefined, at, checked.along.length > 0), saved);
  }

  /** Gives whether the form was closed. */
  async function close(): Promise<boolean> {
    if (writing.current || (edited && !(await confirmDiscard()))) return false;
    finish();
    return true;
  }

  async function resume() {
    if (edited && !(await confirmDiscard())) return;
    change(() => ({ typedFood: undefined, texts: undefined, given: undefined, from: undefined, ...draft.offered }));
    draft.taken();
  }

  return { form, refusal, save: () => save(), close, draft, resume };
}
