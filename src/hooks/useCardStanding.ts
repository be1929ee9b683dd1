import { marksOf, withBothCopies, type Mark } from '../../domain/cards/marks';
import type { AllergyCard } from '../../domain/records/card';
import type { Child } from '../../domain/records/child';
import { useLatestWeight } from '../store/cards';
import { useRival } from '../store/conflicts';
import { useCurrentDay } from './useNow';

export interface CardStanding {
  /** The card to draw: the stored one, with the other copy's allergens while it is in conflict. */
  shown: AllergyCard;
  unsettled: boolean;
  marks: Mark[];
}

export function useCardStanding(card: AllergyCard, child: Child): CardStanding {
  const rival = useRival('cards', card.id);
  const weight = useLatestWeight(child.id).currentData ?? null;
  const today = useCurrentDay();
  const shown = rival ? withBothCopies(card, rival) : card;
  return { shown, unsettled: Boolean(rival), marks: marksOf(shown, { child, weight, today }) };
}
