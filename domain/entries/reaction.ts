import { EVENT_LIMITS } from '../records/event';
import { suspectFields, suspectsOf } from '../records/eventParts';
import type { Problem } from '../records/problems';
import { foodsIn, withFoods } from './foods';
import { checkGiven } from './given';
import { signFields, signsOf, typedSign } from './symptoms';
import type { EntryValues } from './values';

/** A reaction's two lists that can be typed into, with the limits of each. */
const TYPED = {
  ownSymptoms: { length: EVENT_LIMITS.ownSymptom, count: EVENT_LIMITS.ownSymptoms },
  suspectedFood: { length: EVENT_LIMITS.food, count: EVENT_LIMITS.foods },
};

export type TypedList = keyof typeof TYPED;

/** A reaction's list with the typed text in it, and what is wrong with that. */
export function withTyped(path: TypedList, { fields, texts }: EntryValues<'symptom'>) {
  const typed = foodsIn(texts?.[path] ?? '');
  const items = withFoods(path === 'ownSymptoms' ? (fields.ownSymptoms ?? []) : suspectsOf(fields), typed);
  const { length, count } = TYPED[path];
  const problems: Problem[] = [];
  if (typed.some((item) => item.length > length)) problems.push({ path, code: 'tooLong', limit: length });
  else if (typed.length > 0 && items.length > count) problems.push({ path, code: 'tooMany', limit: count });
  const joined =
    path === 'ownSymptoms' ? signFields([...signsOf(fields), ...typed.map(typedSign)]) : suspectFields(items);
  return { fields: joined, problems };
}

/** What a reaction's form holds beyond its fields: typed text, and the medicine given. */
export function readReaction(values: EntryValues<'symptom'>, id: string, now: number) {
  const [own, suspects] = [withTyped('ownSymptoms', values), withTyped('suspectedFood', values)];
  const given = checkGiven(values.given ?? [], values.fields, id, now);
  const fields = { ...values.fields, ...own.fields, ...suspects.fields };
  // The schema tells of missing symptoms only once the rest is right, and the form must name both at once.
  const missing = [
    ...(signsOf(fields).length > 0 ? [] : [{ path: 'symptoms', code: 'required' }]),
    ...(fields.severity ? [] : [{ path: 'severity', code: 'required' }]),
  ];
  return {
    fields,
    along: given.edits,
    problems: [...missing, ...own.problems, ...given.problems, ...suspects.problems],
  };
}
