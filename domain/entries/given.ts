import type { Edit } from '../records/edit';
import { eventSchema, type DiaryEvent } from '../records/event';
import { same } from '../records/joinValues';
import { problemsOf, type Problem } from '../records/problems';
import { HOUR } from '../time/calendar';
import type { Dose } from './medicines';
import { isTooFarAhead } from './times';
import type { EntryValues } from './values';

/** A Medicine entry as a reaction's form holds it. */
export interface Given {
  id: string;
  medicine?: string;
  dose?: string;
  /** When it was put on the form. */
  addedAt: string;
  /** Once the user has set it, or it has been saved. */
  startAt?: string;
  /** The saved copy that this changes. */
  from?: Dose;
  removed?: boolean;
}

type Reaction = Pick<DiaryEvent, 'childId' | 'startAt' | 'endAt' | 'timeZone'>;

/** For this long, a reaction with no end is taken to be going on. */
const ONGOING_MS = 4 * HOUR;

/** Until it has a time of its own: when it was added to a reaction that was going on, else the reaction's start. */
export function givenAt({ startAt, addedAt }: Given, reaction: Reaction): string {
  const since = Date.parse(addedAt) - Date.parse(reaction.startAt);
  const ongoing = since >= 0 && since <= ONGOING_MS && (reaction.endAt ?? addedAt) >= addedAt;
  return startAt ?? (ongoing ? addedAt : reaction.startAt);
}

const asGiven = (from: Dose): Given => {
  const { id, medicine, dose, startAt } = from;
  return { id, medicine, dose, addedAt: startAt, startAt, from };
};

/** The saved doses, each as the form has changed it, and then the form's other ones. */
export const allGiven = (saved: Dose[], changes: Given[] = []): Given[] => [
  ...saved.map((dose) => changes.find(({ id }) => id === dose.id) ?? asGiven(dose)),
  ...changes.filter(({ id }) => !saved.some((dose) => dose.id === id)),
];

/** Whether saving would store anything of it. A new one that was left blank is nothing. */
export const isChange = (given: Given): boolean =>
  given.from ? !same(given, asGiven(given.from)) : Boolean(given.medicine?.trim() || given.dose?.trim());

export type DraftedDose = Pick<Dose, 'medicine' | 'startAt'>;

/** The doses that a draft names and the diary does not have yet. */
export function draftedDoses({ fields, from, given = [] }: EntryValues): DraftedDose[] {
  const { medicine } = fields as Partial<Dose>;
  if (medicine) return from ? [] : [{ medicine, startAt: fields.startAt }];
  return given.flatMap((one) =>
    one.medicine && !one.from ? { medicine: one.medicine, startAt: givenAt(one, fields) } : [],
  );
}

export const givenPath = ({ id }: Given, field: string): string => `given.${id}.${field}`;

/** The edits to Medicine entries that are saved with a reaction, or what is wrong with them. */
export function checkGiven(changes: Given[], reaction: Reaction, reactionId: string, now: number) {
  const edits: Edit<DiaryEvent>[] = [];
  const problems: Problem[] = [];
  for (const given of changes.filter(isChange)) {
    const { id, medicine = '', dose, from = null } = given;
    if (from && given.removed) {
      edits.push({ from, to: { ...from, deleted: true } });
      continue;
    }
    const { childId, timeZone } = reaction;
    const blank = { id, type: 'medicine', childId, timeZone, reactionId, updatedAt: given.addedAt };
    const startAt = givenAt(given, reaction);
    const { data, error } = eventSchema.safeParse({ ...(from ?? blank), medicine, dose: dose || undefined, startAt });
    const found = error ? problemsOf(error) : [];
    // A time that follows the reaction's is refused there.
    if (given.startAt && startAt !== from?.startAt && isTooFarAhead(Date.parse(startAt), now)) {
      found.push({ path: 'startAt', code: 'inFuture' });
    }
    problems.push(...found.map((problem) => ({ ...problem, path: givenPath(given, problem.path) })));
    if (data) edits.push({ from, to: data });
  }
  return { edits, problems };
}
