import { delaysOf, type Delay, type Links } from '../../domain/entries/exposures';
import type { Dose } from '../../domain/entries/medicines';
import { signsOf, type Sign } from '../../domain/entries/symptoms';
import type { EventOf } from '../../domain/records/event';
import { suspectsOf } from '../../domain/records/eventParts';
import { dayOf } from '../../domain/time/calendar';
import { dayText, durationText, timeText } from './dates';
import { t } from './i18n';

type Reaction = EventOf<'symptom'>;

export const signText = ({ symptom, words }: Sign): string => words ?? t(`events:symptom.${symptom}`);

export const signsText = (reaction: Reaction): string => signsOf(reaction).map(signText).join(', ');

/** "20 min before", or "parent’s meal 2 h before" */
export function delayText({ ms, byParent }: Delay): string {
  const delay = ms === 0 ? t('reactions:sameTime') : t('reactions:before', { span: durationText(ms) });
  return byParent ? t('reactions:byParent', { delay }) : delay;
}

/** "Egg (20 min before)" for each suspected food, or its name alone where the diary has no serving of it. */
export const suspectTexts = (reaction: Reaction, { exposures }: Links): string[] =>
  suspectsOf(reaction).map((food) => {
    const delay = delaysOf(food, exposures).map(delayText).join('; ');
    return delay ? t('reactions:withDelay', { food, delay }) : food;
  });

/** "Cetirizine 5 ml at 12:05", on the reaction's clock, and with the day where that is not the reaction's. */
export function dosesText(doses: Dose[], { startAt, timeZone }: Pick<Reaction, 'startAt' | 'timeZone'>): string {
  const texts = doses.map((given) => {
    const ms = Date.parse(given.startAt);
    const [day, clock] = [dayOf(ms, timeZone), timeText(ms, timeZone)];
    const sameDay = day === dayOf(Date.parse(startAt), timeZone);
    return t('reactions:givenAt', {
      medicine: [given.medicine, given.dose].filter(Boolean).join(' '),
      time: sameDay ? clock : `${clock} (${dayText(day, 'short')})`,
    });
  });
  return texts.join(', ');
}
