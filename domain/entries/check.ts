import type { Edit } from '../records/edit';
import { eventSchema, type DiaryEvent } from '../records/event';
import type { Measure } from '../records/fields';
import { problemsOf, type Problem } from '../records/problems';
import { readAmount, type TypedAmount } from '../units/amounts';
import { foodsIn, withFoods } from './foods';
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
}

function futureProblems(fields: EntryFields, { now, original }: CheckContext): EntryProblem[] {
  const { start, end } = spanOf(fields);
  const times = [['startAt', start] as const, ['endAt', end] as const];
  return times
    .filter(([path, ms]) => ms !== undefined && fields[path] !== original?.[path] && isTooFarAhead(ms, now))
    .map(([path]) => ({ path, code: 'inFuture' }));
}

/** Turns a form's values into an event, or into one problem for each field that is wrong. */
export function checkEntry(values: EntryValues, context: CheckContext): Checked {
  const { fields, typed, typedFood } = values;
  const reaction =
    fields.type === 'symptom' ? readReaction(values as EntryValues<'symptom'>, context.id, context.now) : undefined;
  const record: Record<string, unknown> = {
    ...fields,
    ...reaction?.fields,
    id: context.id,
    updatedAt: isoOf(context.now),
  };
  const problems = futureProblems(fields, context);
  if (reaction) problems.push(...reaction.problems);

  if (typedFood) record.foods = withFoods((fields as EntryFields<'meal'>).foods ?? [], foodsIn(typedFood));

  let unread = false;
  for (const [measure, amount] of Object.entries(typed) as [Measure, TypedAmount][]) {
    const reading = readAmount(measure, amount);
    record[measure] = reading.ok ? reading.metric : undefined;
    if (!reading.ok) problems.push({ path: measure, code: reading.code, meant: reading.meant });
    unread ||= !reading.ok;
  }

  const parsed = eventSchema.safeParse(record);
  if (parsed.success && problems.length === 0)
    return { event: parsed.data, along: reaction?.along ?? [], problems: [] };

  for (const problem of parsed.error ? problemsOf(parsed.error) : []) {
    const [path = ''] = problem.path.split('.');
    const told = problems.some((earlier) => earlier.path === path) || (unread && problem.code === 'noMeasure');
    if (!told) problems.push({ ...problem, path });
  }
  return { problems };
}
