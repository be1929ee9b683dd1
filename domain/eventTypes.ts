import { EVENT_TYPES, type DiaryEvent, type EventOf, type EventType } from './records/event';
import { foodsOf, milksOf, stoolsOf, suspectsOf, totalMl } from './records/eventParts';
import { roundTo, type VolumeUnit } from './units/convert';

/** What an entry adds to the day that it starts on. */
export interface Totals {
  formulaMl: number;
  otherMilkMl: number;
  breastMs: number;
}

/** The type that adds to each total. */
export const TOTAL_TYPES = {
  formulaMl: 'bottle',
  otherMilkMl: 'bottle',
  breastMs: 'breastfeed',
} as const satisfies Record<keyof Totals, EventType>;

export const TOTALS = Object.keys(TOTAL_TYPES) as (keyof Totals)[];

type Cell = string | number | boolean | undefined;

interface Traits<Event> {
  /** Its colour is the palette's tone of the type's name. */
  icon: string;
  /** An adult's profile starts without its tile. */
  forInfants?: true;
  /** Its shape on the timeline. Each type has its own, so that none is told by colour alone. */
  mark: 'bar' | 'dot' | 'ring' | 'line' | 'square' | 'cross' | null;
  /** Whether a report's daily table counts it. */
  counted: boolean;
  /** What search finds it by, beside its note. */
  words(event: Event): (string | undefined)[];
  /** Its columns in the spreadsheet. */
  columns: Record<string, (event: Event) => Cell | Cell[]>;
  totals?(event: Event, shownIn: VolumeUnit): Partial<Totals>;
}

const spaced = (name: string) => name.replace(/[A-Z]/g, ' $&');

/** All that the app knows of each type beyond its schema. Its wording and form are keyed by the same types. */
export const EVENT_TRAITS = {
  diaper: {
    icon: 'human-baby-changing-table',
    forInfants: true,
    mark: null,
    counted: true,
    words: stoolsOf,
    columns: { kind: ({ kind }) => kind, stool: stoolsOf },
  },
  symptom: {
    icon: 'alert-circle-outline',
    mark: 'line',
    counted: true,
    words: (event) => [...event.symptoms.map(spaced), ...(event.ownSymptoms ?? []), ...suspectsOf(event)],
    columns: {
      symptoms: ({ symptoms, ownSymptoms = [] }) => [...symptoms, ...ownSymptoms],
      severity: ({ severity }) => severity,
      suspectedFood: suspectsOf,
    },
  },
  sleep: { icon: 'weather-night', mark: 'bar', counted: false, words: () => [], columns: {} },
  meal: {
    icon: 'silverware-fork-knife',
    mark: 'ring',
    counted: true,
    words: (event) => [
      ...foodsOf(event).flatMap(({ food, amount, allergens = [] }) => [food, amount, ...allergens]),
      event.byParent ? "parent's" : '',
    ],
    columns: {
      foods: ({ foods }) => foods,
      foodAmounts: ({ foodDetails = [] }) =>
        foodDetails.flatMap(({ food, amount }) => (amount ? `${food}: ${amount}` : [])),
      foodAllergens: ({ foodDetails = [] }) =>
        foodDetails.flatMap(({ food, allergens = [] }) => (allergens[0] ? `${food}: ${allergens.join(', ')}` : [])),
      byParent: ({ byParent }) => byParent,
    },
  },
  bottle: {
    icon: 'baby-bottle-outline',
    forInfants: true,
    mark: 'dot',
    counted: true,
    words: (event) => milksOf(event).map(({ productName }) => productName),
    columns: {
      productName: ({ productName }) => productName,
      volumeMl: ({ volumeMl }) => volumeMl,
      isFormula: ({ isFormula }) => isFormula,
      secondProductName: (event) => milksOf(event)[1]?.productName,
      secondVolumeMl: (event) => milksOf(event)[1]?.volumeMl,
      secondIsFormula: (event) => milksOf(event)[1]?.isFormula,
    },
    totals: (event, shownIn) => ({
      formulaMl: totalMl(
        milksOf(event).filter(({ isFormula }) => isFormula),
        shownIn,
      ),
      otherMilkMl: totalMl(
        milksOf(event).filter(({ isFormula }) => !isFormula),
        shownIn,
      ),
    }),
  },
  mood: {
    icon: 'emoticon-outline',
    mark: null,
    counted: false,
    words: () => [],
    columns: { value: ({ value }) => value },
  },
  growth: {
    icon: 'ruler',
    mark: null,
    counted: false,
    words: () => [],
    columns: {
      weightKg: ({ weightKg }) => weightKg,
      heightCm: ({ heightCm }) => heightCm,
      headCm: ({ headCm }) => headCm,
      atVisit: ({ atVisit }) => atVisit,
    },
  },
  medicine: {
    icon: 'pill',
    mark: 'cross',
    counted: true,
    words: ({ medicine, dose }) => ['medicine', medicine, dose],
    columns: {
      medicine: ({ medicine }) => medicine,
      dose: ({ dose }) => dose,
      forReaction: ({ reactionId }) => reactionId !== undefined,
    },
  },
  breastfeed: {
    icon: 'mother-nurse',
    forInfants: true,
    mark: 'square',
    counted: true,
    words: ({ leftSeconds, rightSeconds }) => ['breastfeed', leftSeconds ? 'left' : '', rightSeconds ? 'right' : ''],
    columns: {
      leftMinutes: ({ leftSeconds }) => roundTo(leftSeconds / 60, 10),
      rightMinutes: ({ rightSeconds }) => roundTo(rightSeconds / 60, 10),
      lastSide: ({ lastSide }) => lastSide,
      timer: ({ timer }) => timer,
    },
    totals: ({ leftSeconds, rightSeconds }) => ({ breastMs: (leftSeconds + rightSeconds) * 1000 }),
  },
} as const satisfies { [Type in EventType]: Traits<EventOf<Type>> };

/** Undefined for a stored row of a type that this release does not have. */
export const traitsOf = (type: EventType) => EVENT_TRAITS[type] as Traits<DiaryEvent> | undefined;

type CountedType = {
  [Type in EventType]: (typeof EVENT_TRAITS)[Type]['counted'] extends true ? Type : never;
}[EventType];

export const COUNTED_TYPES = EVENT_TYPES.filter((type): type is CountedType => EVENT_TRAITS[type].counted);
