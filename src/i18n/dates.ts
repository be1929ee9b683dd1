import { dayOf, daysBetween, isZone, MINUTE, monthsBetween, wallClockOf, type Day } from '../../domain/time/calendar';
import { t } from './i18n';
import { currentRegion, type Region } from './region';

const DAY_STYLES = {
  /** Mar 8 */
  short: { month: 'short', day: 'numeric' },
  /** Sun, Mar 8 */
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Sunday, March 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Mar 8, 2026 */
  dated: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatters = new Map<string, Intl.DateTimeFormat>();

function written(wallClock: string, locale: string, style: string, options: Intl.DateTimeFormatOptions): string {
  const key = `${locale} ${style}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter.format(Date.parse(`${wallClock}Z`));
}

// Each of these takes `region` so that a long list can ask the system once.

export const dayText = (day: Day, style: keyof typeof DAY_STYLES = 'dated', region = currentRegion()): string =>
  written(`${day}T12:00`, region.locale, style, DAY_STYLES[style]);

export const timeText = (ms: number, zone: string, region = currentRegion()): string =>
  region.uses24Hours
    ? wallClockOf(ms, zone).slice(11)
    : written(wallClockOf(ms, zone), region.locale, 'time', { hour: 'numeric', minute: '2-digit', hour12: true });

/** "Today", "Yesterday", or the date, with its year when that is not this one. */
export function nearDayText(day: Day, today: Day, region = currentRegion()): string {
  if (day === today) return t('common:today');
  if (daysBetween(day, today) === 1) return t('common:yesterday');
  return dayText(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'dated', region);
}

/** "New York time" where that zone's clock read differently from the phone's; else nothing. */
export function zoneText(ms: number, zone: string, region: Region = currentRegion()): string | undefined {
  if (wallClockOf(ms, zone) === wallClockOf(ms, region.zone)) return undefined;
  const place = isZone(zone) ? zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ') : 'UTC';
  return t('common:zone', { place });
}

/** "1 h 30 min" */
export function durationText(ms: number): string {
  const total = Math.floor(Math.max(0, ms) / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('common:minutes', { minutes });
  return minutes === 0 ? t('common:hours', { hours }) : t('common:hoursMinutes', { hours, minutes });
}

/** "Just now", "25 min ago", "3 days ago", "In 10 min" */
export function agoText(ms: number, now: number, region = currentRegion()): string {
  const minutes = Math.floor(now / MINUTE) - Math.floor(ms / MINUTE);
  if (minutes === 0) return t('common:justNow');
  if (minutes < 0) return t('common:ahead', { span: durationText(-minutes * MINUTE) });
  if (minutes < 48 * 60) return t('common:ago', { span: durationText(minutes * MINUTE) });
  const count = daysBetween(dayOf(ms, region.zone), dayOf(now, region.zone));
  return t('common:ago', { span: t('common:days', { count }) });
}

/** "5 days", "7 weeks", "14 months", "6 years" */
export function ageText(birthDate: Day, today: Day): string {
  const days = Math.max(0, daysBetween(birthDate, today));
  const months = monthsBetween(birthDate, today);
  if (days < 14) return t('common:days', { count: days });
  if (months < 3) return t('common:weeks', { count: Math.floor(days / 7) });
  return months < 24 ? t('common:months', { count: months }) : t('common:years', { count: Math.floor(months / 12) });
}
