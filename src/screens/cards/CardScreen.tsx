import CardAbsent from '../../components/cards/CardAbsent';
import CardSharing from '../../components/cards/CardSharing';
import type { ScreenProps } from '../../config/routes';
import { useCard } from '../../store/cards';
import { useChild } from '../../store/children';

export default function CardScreen({ route }: ScreenProps<'Card'>) {
  const query = useCard(route.params.cardId);
  const card = query.currentData;
  const child = useChild(card?.childId);
  if (!card || !child) return <CardAbsent query={query} waiting={child === undefined} />;
  return <CardSharing key={card.id} card={card} child={child} />;
}
