import type { Edit } from '../records/edit';
import { eventSchema, type DiaryEvent, type FoodDetail } from '../records/event';
import type { Measure } from '../records/fields';
import { problemsOf, type Problem } from '../records/problems';
import { readAmount, type TypedAmount } from '../units/amounts';
import { readBreastfeed } from './breastfeed';
import { readMeal } from './meals';
import { readReaction } from './reaction';
import { isTooFarAhead, spanOf } from './times';
import { isoOf, type EntryFields, type EntryValues } from './values';

export interface EntryProblem extends Problem {
  /** The metric amount that was probably meant. */
  meant?: number;
}

/** `along` is the edits to other entries that are saved with it. */
export type Checked =
  { event: DiaryEvent; along: Edit<DiaryEvent>[]; problems: [] } | { event?: undefined; problems: EntryProblem[] };

export interface CheckContext {
  id: string;
  now: number;
  /** The event being edited. A time that it already had is not held to this device's clock. */
  original?: DiaryEvent;
  /** The remembered tags, for a food that is still in the text field. */
  tags?: FoodDetail[];
}

function futureProblems(fields: EntryFields, { now, original }: CheckContext): EntryProblem[] {
  const { start, end } = spanOf(fields);
  const times = [['startAt', start] as const, ['endAt', end] as const];
  return times
    .filter(([path, ms]) => ms !== undefined && fields[path] !== original?.[path] && isTooFarAhead(ms, now))
    .map(([path]) => ({ path, code: 'inFuture' }));
}

interface Read {
  fields: object;
  problems: EntryProblem[];
  along?: Edit<DiaryEvent>[];
}

/** What a type's form holds beyond its fields and amounts. */
function readRest(values: EntryValues, { id, now, tags = [] }: CheckContext): Read {
  switch (values.fields.type) {
    case 'symptom':
      return readReaction(values as EntryValues<'symptom'>, id, now);
    case 'meal':
      return readMeal(values as EntryValues<'meal'>, tags, now);
    case 'breastfeed':
      return readBreastfeed(values as EntryValues<'breastfeed'>, now);
    default:
      return { fields: {}, problems: [] };
  }
}

/** Turns a form's values into an event, or into one problem for each field that is wrong. */
export function checkEntry(values: EntryValues, context: CheckContext): Checked {
  const { fields, typed } = values;
  const rest = readRest(values, context);
  const record: Record<string, unknown> = { ...fields, ...rest.fields, id: context.id, updatedAt: isoOf(context.now) };
  const problems = [...futureProblems(fields, context), ...rest.problems];

  let unread = false;
  for (const [measure, amount] of Object.entries(typed) as [Measure, TypedAmount][]) {
    const reading = readAmount(measure, amount);
    record[measure] = reading.ok ? reading.metric : undefined;
    if (!reading.ok) problems.push({ path: measure, code: reading.code, meant: reading.meant });
    unread ||= !reading.ok;
  }

  const parsed = eventSchema.safeParse(record);
  if (parsed.success && problems.length === 0) return { event: parsed.data, along: rest.along ?? [], problems: [] };

  for (const problem of parsed.error ? problemsOf(parsed.error) : []) {
    const [path = ''] = problem.path.split('.');
    const told = problems.some((earlier) => earlier.path === path) || (unread && problem.code === 'noMeasure');
    if (!told) problems.push({ ...problem, path });
  }
  return { problems };
}
