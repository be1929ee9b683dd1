import type { EntryProblem } from '../../domain/entries/check';
import type { DiaryEvent } from '../../domain/records/event';
import { MEASURE_RANGES, type Measure } from '../../domain/records/fields';
import { dayOf, daysTouched } from '../../domain/time/calendar';
import type { Unit } from '../../domain/units/amounts';
import { dayText, nearDayText, timeText } from './dates';
import { typeTitle } from './describeEvent';
import { breastfeedSavedText } from './describeFeeds';
import { t } from './i18n';
import { amountText } from './measures';
import { problemText } from './problemText';
import { currentRegion } from './region';

/** "Yesterday 23:40" */
export const whenText = (ms: number, zone: string, now: number): string =>
  t('forms:time.when', { day: nearDayText(dayOf(ms, zone), dayOf(now, zone)), time: timeText(ms, zone) });

/** The time alone where the day is today. */
export const shortWhenText = (ms: number, zone: string, now: number): string =>
  dayOf(ms, zone) === dayOf(now, zone) ? timeText(ms, zone) : whenText(ms, zone, now);

/** The toast for a saved form. It names the day where Today will not show the entry. */
export function savedText(event: DiaryEvent, name: string, edited: boolean, now: number, withMedicine = false): string {
  const what = edited ? 'edited' : event.type === 'sleep' && !event.endAt ? 'started' : 'new';
  const type = withMedicine ? t('reactions:withMedicine') : typeTitle(event);
  const message =
    (event.type === 'breastfeed' && breastfeedSavedText(event, name, edited)) ||
    t(`forms:saved.${what}`, { type, name });
  const today = dayOf(now, currentRegion().zone);
  const { first, last } = daysTouched(event);
  if (first <= today && today <= last) return message;
  return t('forms:saved.onDay', {
    message,
    day: dayText(first, first.startsWith(today.slice(0, 4)) ? 'weekday' : 'dated'),
  });
}

const CHOICES = ['kind', 'symptoms', 'severity', 'value'] as const;

export function entryProblemText(problem: EntryProblem): string {
  if (problem.code === 'inFuture') return t(`forms:problem.${problem.path === 'endAt' ? 'endInFuture' : 'inFuture'}`);
  if (problem.code === 'unfinished') return t('forms:problem.unfinished');
  const choice = CHOICES.find((path) => path === problem.path);
  return choice ? t(`forms:problem.${choice}`) : problemText(problem);
}

/** Names the field and its range, in the unit that it is typed in. */
export function amountProblemText(problem: EntryProblem, measure: Measure, unit: Unit): string {
  if (problem.code === 'noMeasure') return problemText(problem);
  if (problem.code === 'tooManyOunces') return t('forms:problem.tooManyOunces');
  const { min, max } = MEASURE_RANGES[measure];
  return t(`forms:problem.${unit === 'ml' ? 'outOfWholeRange' : 'outOfRange'}`, {
    field: t(`forms:measure.${measure}`),
    least: amountText(min, unit),
    most: amountText(max, unit),
  });
}
