import { spellingKey } from '../fold';
import { SYMPTOMS, type EventOf } from '../records/event';
import { distinct } from './foods';

export type Symptom = (typeof SYMPTOMS)[number];
type Signs = Partial<Pick<EventOf<'symptom'>, 'symptoms' | 'ownSymptoms'>>;

/** A listed symptom, or one in the user's own words. */
export type Sign = { symptom: Symptom; words?: undefined } | { symptom?: undefined; words: string };

export const SYMPTOM_GROUPS = {
  /** Always in sight, and each brings the emergency reminder. */
  urgent: ['wheeze', 'troubleBreathing', 'throatOrVoice', 'paleOrFloppy'],
  skin: ['rash', 'hives', 'swelling', 'eczema', 'itching'],
  stomach: ['vomit', 'diarrhea', 'reflux', 'tummyPain', 'bloating', 'nausea', 'constipation'],
  rest: ['cough', 'other'],
} as const satisfies Record<string, Symptom[]>;

/** The short list of a profile that has logged nothing yet. */
const COMMON: Symptom[] = ['rash', 'hives', 'swelling', 'vomit', 'diarrhea', 'reflux', 'cough'];

export const isUrgent = (symptom?: Symptom): boolean => SYMPTOM_GROUPS.urgent.some((one) => one === symptom);

/** The urgent signs as people type them. */
const URGENT_WORDS = /wheez|breath|gasp|throat|voice|hoarse|stridor|floppy|\b(limp|pale)\b/i;

export const needsReminder = ({ symptoms = [], ownSymptoms = [], severity }: Signs & { severity?: number }): boolean =>
  severity === 5 || symptoms.some(isUrgent) || ownSymptoms.some((words) => URGENT_WORDS.test(words));

export const signKey = (sign: Sign): string => sign.symptom ?? `words ${spellingKey(sign.words)}`;

export const signsOf = ({ symptoms = [], ownSymptoms = [] }: Signs): Sign[] => [
  ...symptoms.map((symptom) => ({ symptom })),
  ...ownSymptoms.map((words) => ({ words })),
];

export const hasSign = (signs: Sign[], sign: Sign): boolean => signs.some((one) => signKey(one) === signKey(sign));

/** Typed words that are a listed symptom's name are that symptom, so that a typed "wheeze" brings the reminder too. */
export function typedSign(words: string): Sign {
  const symptom = SYMPTOMS.find((one) => one.toLowerCase() === spellingKey(words).replaceAll(' ', ''));
  return symptom ? { symptom } : { words };
}

/** Each sign once. The listed ones go in the list's order, whichever was tapped first. */
export function signFields(signs: Sign[]): Signs {
  const own = distinct(signs, signKey).flatMap(({ words }) => words || []);
  return {
    symptoms: SYMPTOMS.filter((symptom) => hasSign(signs, { symptom })),
    ownSymptoms: own.length > 0 ? own : undefined,
  };
}

/** The signs of `reactions` (newest first), the most frequent first. */
export function rankSigns(reactions: Signs[]): Sign[] {
  const all = reactions.flatMap(signsOf);
  const count = (sign: Sign) => all.filter((one) => signKey(one) === signKey(sign)).length;
  return distinct(all, signKey)
    .map((sign) => ({ sign, times: count(sign) }))
    .sort((a, b) => b.times - a.times)
    .map(({ sign }) => sign);
}

/** What the form shows beside the urgent signs: a profile's usual ones, then common ones while there is room. */
export const shortList = (usual: Sign[]): Sign[] =>
  distinct([...usual, ...signsOf({ symptoms: COMMON })], signKey)
    .filter(({ symptom }) => !isUrgent(symptom))
    .slice(0, COMMON.length);
