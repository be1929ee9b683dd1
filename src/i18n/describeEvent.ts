import type { Links } from '../../domain/entries/exposures';
import type { DiaryEvent, EventOf, EventType } from '../../domain/records/event';
import { stoolsOf } from '../../domain/records/eventParts';
import { dayOf, HOUR, type Day } from '../../domain/time/calendar';
import { dayText, durationText, timeText, zoneText } from './dates';
import { bottleWording, breastfeedWording, mealWording } from './describeFeeds';
import type events from './en/events';
import { t } from './i18n';
import { lengthText, yesOrNo, weightText } from './measures';
import { dosesText, signsText, suspectTexts } from './reactionText';
import { currentRegion } from './region';

export interface UnitChoice {
  units: 'metric' | 'imperial';
  volumeUnit: 'ml' | 'floz';
}

type Field = keyof typeof events.field;

export interface Wording {
  /** The amount that stands at the right of a row. */
  figure?: string;
  /** The rest, in a few words each. */
  summary: (string | false | undefined)[];
  /** What other entries have to do with it. A row gives each a line of its own. */
  ties?: (string | undefined)[];
  fields: Partial<Record<Field, string | false | undefined>>;
}

const WORDINGS: { [Type in EventType]: (event: EventOf<Type>, choice: UnitChoice, links: Links) => Wording } = {
  diaper(event) {
    const kind = event.kind === 'both' ? t('events:wetAndDirty') : t(`events:kind.${event.kind}`);
    const stool = stoolsOf(event)
      .map((one) => t(`events:stool.${one}`))
      .join(', ');
    return { summary: [kind, stool && t('events:stoolWas', { stool })], fields: { kind, stool } };
  },
  symptom(event, _, links) {
    const symptoms = signsText(event);
    const severity = t('events:severityOf', { word: t(`events:severity.${event.severity}`), severity: event.severity });
    const suspects = suspectTexts(event, links);
    const doses = dosesText(links.doses ?? [], event);
    const length = event.endAt && durationText(Date.parse(event.endAt) - Date.parse(event.startAt));
    return {
      figure: length,
      summary: [symptoms, severity],
      ties: [
        suspects[0] && t('events:suspected', { food: suspects.join(', ') }),
        doses && t('reactions:gave', { doses }),
      ],
      fields: { length, symptoms, severity, suspectedFood: suspects.join('\n') },
    };
  },
  sleep({ startAt, endAt }) {
    if (!endAt) return { summary: [t('events:noEnd')], fields: { end: t('events:noEnd') } };
    const length = durationText(Date.parse(endAt) - Date.parse(startAt));
    return { figure: length, summary: [], fields: { length } };
  },
  meal: mealWording,
  bottle: bottleWording,
  mood: ({ value }) => ({ summary: [t(`events:mood.${value}`)], fields: { mood: t(`events:mood.${value}`) } }),
  growth({ weightKg, heightCm, headCm, atVisit }, { units }) {
    const weight = weightKg === undefined ? undefined : weightText(weightKg, units);
    const [height, head] = [heightCm, headCm].map((cm) => (cm === undefined ? undefined : lengthText(cm, units)));
    return {
      figure: weight,
      summary: [height, head && t('events:head', { length: head }), atVisit && t('events:atVisit')],
      fields: { weight, height, head, atVisit: yesOrNo(atVisit) },
    };
  },
  medicine: ({ medicine, dose }, _, { reaction }) => ({
    summary: [medicine, dose],
    ties: [reaction && t('reactions:givenFor', { symptoms: signsText(reaction) })],
    fields: { medicine, dose },
  }),
  breastfeed: breastfeedWording,
};

const wordingOf = (event: DiaryEvent, choice: UnitChoice, links: Links = {}) =>
  WORDINGS[event.type](event as never, choice, links);

/** What an entry is called wherever it is listed. */
export const typeTitle = ({ type, byParent }: { type: EventType; byParent?: boolean }): string =>
  byParent ? t('feeds:meal.parents') : t(`events:type.${type}`);

/** An event in a few words, without its time and note: "Bottle", "120 ml", "Formula". */
export function describeEvent(event: DiaryEvent, choice: UnitChoice, links?: Links) {
  const { figure, summary, ties = [] } = wordingOf(event, choice, links);
  return {
    title: typeTitle(event),
    figure,
    summary: summary.filter(Boolean).join(' · '),
    ties: ties.filter((tie): tie is string => Boolean(tie)),
  };
}

/** "21:00 – 05:30", in the event's own zone. Listed under a later `day`, it also names the day that it began. */
export function eventTimeText({ startAt, endAt, timeZone }: DiaryEvent, day?: Day, region = currentRegion()): string {
  const startMs = Date.parse(startAt);
  const startDay = dayOf(startMs, timeZone);
  const clock = (ms: number, dated: boolean) => {
    const time = timeText(ms, timeZone, region);
    return dated ? t('events:onDay', { day: dayText(dayOf(ms, timeZone), 'short', region), time }) : time;
  };
  const start = clock(startMs, day !== undefined && day !== startDay);
  const end = endAt && clock(Date.parse(endAt), Date.parse(endAt) - startMs > 24 * HOUR);
  const span = end ? t('events:span', { start, end }) : start;
  return [span, zoneText(startMs, timeZone, region)].filter(Boolean).join(' · ');
}

/** Every field of an event that has a value, with its label. */
export function eventFields(event: DiaryEvent, choice: UnitChoice, links?: Links): { label: string; value: string }[] {
  const { timeZone } = event;
  const startMs = Date.parse(event.startAt);
  const dateOf = (ms: number) => dayText(dayOf(ms, timeZone));
  const moment = (ms: number) => t('events:onDay', { day: dateOf(ms), time: timeText(ms, timeZone) });
  const fields: Wording['fields'] = {
    date: dateOf(startMs),
    time: timeText(startMs, timeZone),
    end: event.endAt && moment(Date.parse(event.endAt)),
    zone: zoneText(startMs, timeZone),
    ...wordingOf(event, choice, links).fields,
    note: event.note,
  };
  return Object.entries(fields).flatMap(([field, value]) =>
    value ? [{ label: t(`events:field.${field as Field}`), value }] : [],
  );
}
