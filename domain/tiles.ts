import { traitsOf } from './eventTypes';
import type { Child } from './records/child';
import { EVENT_TYPES, type EventType } from './records/event';
import { monthsBetween, type Day } from './time/calendar';

const ADULT_MONTHS = 18 * 12;

export const isAdult = ({ birthDate }: Pick<Child, 'birthDate'>, today: Day): boolean =>
  birthDate !== undefined && monthsBetween(birthDate, today) >= ADULT_MONTHS;

/** The types that a profile is offered, in their usual order: those chosen, or else those that suit its age. */
export function tilesOf({ tiles, birthDate }: Pick<Child, 'tiles' | 'birthDate'>, today: Day): EventType[] {
  const adult = isAdult({ birthDate }, today);
  return EVENT_TYPES.filter((type) => (tiles ? tiles.includes(type) : !(adult && traitsOf(type)?.forInfants)));
}
