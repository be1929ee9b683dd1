import { inLikelyYear, oddnessOf } from '../../domain/entries/oddDates';
import { spanOf } from '../../domain/entries/times';
import { timesOf, type EntryFields } from '../../domain/entries/values';
import { dayOf } from '../../domain/time/calendar';
import { dayText } from '../i18n/dates';
import { t } from '../i18n/i18n';
import { ask } from '../store/dialog';
import type { EntryStart } from '../store/entrySheet';

/**
 * Asks about a date before the birth or years back, unless an edit left it alone. Gives the fields to save, or null to
 * go back to the form. Where there is nothing to ask, it gives undefined at once.
 */
export function askAboutDate(fields: EntryFields, { child, original }: EntryStart, now: number) {
  const { timeZone: zone } = fields;
  const { name, birthDate } = child;
  const span = spanOf(fields);
  const day = dayOf(span.start, zone);
  const oddness = oddnessOf(day, { zone, now, birthDate });
  if (!oddness || (original && day === dayOf(Date.parse(original.startAt), zone))) return undefined;

  const likely = inLikelyYear(span, { zone, now, birthDate });
  const meant = likely && {
    label: t('forms:oddDate.use', { day: dayText(dayOf(likely.start, zone)) }),
    value: { ...fields, ...timesOf(likely) },
    kind: 'main' as const,
  };
  return ask<EntryFields>({
    title: t('forms:oddDate.title', { day: dayText(day) }),
    message: t(`forms:oddDate.${oddness}`, { name, born: birthDate ? dayText(birthDate) : '' }),
    choices: [...(meant ? [meant] : []), { label: t('forms:oddDate.keep', { day: dayText(day) }), value: fields }],
    cancel: t('common:keepEditing'),
  });
}
