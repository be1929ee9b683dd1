import { dayOf, daysBetween, monthsBetween, shiftDay, type Day } from '../time/calendar';
import { repick } from '../time/picking';
import { isTooFarAhead, type Span } from './times';

const FAR_MONTHS = 5 * 12;

interface DateContext {
  zone: string;
  now: number;
  birthDate?: Day;
}

/** Why a day is more likely a slip than meant. */
export function oddnessOf(day: Day, { zone, now, birthDate }: DateContext): 'beforeBirth' | 'farBack' | undefined {
  if (birthDate && day < birthDate) return 'beforeBirth';
  return monthsBetween(day, dayOf(now, zone)) >= FAR_MONTHS ? 'farBack' : undefined;
}

/** The same dates and times in the year that was probably meant: this century's, else this year, else the last. */
export function inLikelyYear({ start, end }: Span, context: DateContext): Span | undefined {
  const { zone, now } = context;
  const day = dayOf(start, zone);
  const year = Number(dayOf(now, zone).slice(0, 4));
  const moved = (ms: number, days: number) => repick(ms, { day: shiftDay(dayOf(ms, zone), days) }, { zone, now });

  return [year - (year % 100) + Number(day.slice(2, 4)), year, year - 1]
    .map((likely) => `${likely}${day.slice(4)}`)
    .filter((likely) => !oddnessOf(likely, context))
    .map((likely) => daysBetween(day, likely))
    .filter((days) => days !== 0 && !Number.isNaN(days))
    .map((days) => ({ start: moved(start, days), end: end === undefined ? undefined : moved(end, days) }))
    .find((span) => !isTooFarAhead(span.end ?? span.start, now));
}
