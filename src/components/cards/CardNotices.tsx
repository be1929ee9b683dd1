import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { cureFor } from '../../../domain/cards/marks';
import type { AllergyCard } from '../../../domain/records/card';
import { useAction } from '../../hooks/useAction';
import type { CardStanding } from '../../hooks/useCardStanding';
import { cureText, markText } from '../../i18n/cardText';
import { toastSaved } from '../../services/toast';
import { changeRecord } from '../../store/records';
import { useSettings } from '../../store/store';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Notice from '../ui/Notice';

interface CardNoticesProps {
  card: AllergyCard;
  standing: CardStanding;
}

/** Each way in which a card is unsettled or out of date, with the button that deals with it. */
export default function CardNotices({ card, standing }: CardNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useSettings();
  const curing = useAction(async (cure: Partial<AllergyCard>) => {
    toastSaved(t('cards:updated'), await changeRecord('cards', card, cure));
  });
  const edit = () => navigation.navigate('CardEditor', { childId: card.childId, cardId: card.id });

  return (
    <>
      {standing.unsettled && (
        <Notice tone="caution" icon="call-split" message={t('cards:marks.unsettled')}>
          <Button label={t('cards:cures.unsettled')} onPress={() => navigation.navigate('Conflicts')} />
        </Notice>
      )}
      {standing.marks.map((mark) => {
        const cure = cureFor(card, mark);
        return (
          <Notice key={mark.kind} tone="caution" message={markText(mark, units)}>
            <Button
              label={cure ? cureText(mark) : t('cards:editCard')}
              onPress={cure ? () => curing.run(cure) : edit}
              className="max-w-full"
            />
          </Notice>
        );
      })}
      <ErrorText message={curing.error} />
    </>
  );
}
