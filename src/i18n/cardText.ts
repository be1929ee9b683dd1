import type { Weighing } from '../../domain/cards/form';
import type { Mark } from '../../domain/cards/marks';
import type { AllergyCard } from '../../domain/records/card';
import { dayOf } from '../../domain/time/calendar';
import type { UnitSystem } from '../../domain/units/convert';
import { dayText } from './dates';
import { t } from './i18n';
import { weightText } from './measures';
import { currentRegion } from './region';

export const cardTitle = (card: AllergyCard): string => card.title || t('cards:untitled');

export const updatedText = (card: AllergyCard): string =>
  t('documents:card.updated', { date: dayText(dayOf(Date.parse(card.updatedAt), currentRegion().zone)) });

export const weighingText = ({ kg, on }: Weighing, units: UnitSystem): string =>
  t('cards:weightOn', { weight: weightText(kg, units), date: dayText(on) });

export function markText(mark: Mark, units: UnitSystem): string {
  switch (mark.kind) {
    case 'allergens':
      return t('cards:marks.missing', { names: mark.missing.join(', '), count: mark.missing.length });
    case 'weight':
      return t('cards:marks.weight', { weight: weighingText(mark.latest, units) });
    case 'formula':
      return mark.current ? t('cards:marks.formula', { name: mark.current }) : t('cards:marks.noFormula');
    case 'review':
      return t('cards:marks.review', { date: dayText(mark.due) });
  }
}

/** The words on the button that clears a mark. */
export function cureText(mark: Mark): string {
  if (mark.kind === 'weight') return t('cards:cures.weight');
  if (mark.kind === 'formula') return t(mark.current ? 'cards:cures.formula' : 'cards:cures.noFormula');
  if (mark.kind === 'review') return t('cards:editCard');
  return t('cards:cures.missing', { name: mark.missing.join(), count: mark.missing.length });
}
