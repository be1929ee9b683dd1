import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AllergyCard } from '../../../domain/records/card';
import type { Child } from '../../../domain/records/child';
import { useCardStanding } from '../../hooks/useCardStanding';
import { cardTitle, updatedText } from '../../i18n/cardText';
import AllergenChips from '../allergens/AllergenChips';
import Icon from '../ui/Icon';
import IconDisc from '../ui/IconDisc';
import Panel from '../ui/Panel';
import Tap from '../ui/Tap';
import Txt from '../ui/Txt';
import CardNotices from './CardNotices';

interface CardRowProps {
  card: AllergyCard;
  child: Child;
  /** The card's `updatedAt` when it was last shared from this device. */
  sharedAs: string | undefined;
}

export default function CardRow({ card, child, sharedAs }: CardRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useCardStanding(card, child);
  return (
    <Panel>
      <Tap
        aria-label={cardTitle(card)}
        accessibilityHint={updatedText(card)}
        onPress={() => navigation.navigate('Card', { cardId: card.id })}
        className="-m-4 flex-row items-center gap-3 p-4"
      >
        <IconDisc icon="card-account-details-outline" size={48} />
        <View className="flex-1 gap-0.5">
          <Txt variant="title">{cardTitle(card)}</Txt>
          <Txt tone="muted">{updatedText(card)}</Txt>
        </View>
        <Icon name="chevron-right" />
      </Tap>
      <AllergenChips allergens={standing.shown.allergens} />
      {sharedAs !== undefined && sharedAs !== card.updatedAt && (
        <View className="flex-row gap-2">
          <Icon name="share-variant-outline" tone="caution" />
          <Txt tone="caution" className="flex-1">
            {t('cards:marks.changed')}
          </Txt>
        </View>
      )}
      <CardNotices card={card} standing={standing} />
    </Panel>
  );
}
