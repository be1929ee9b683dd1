import { useTranslation } from 'react-i18next';

import { nextMilks } from '../../../domain/entries/bottles';
import type { Child } from '../../../domain/records/child';
import type { EventOf } from '../../../domain/records/event';
import { totalMl } from '../../../domain/records/eventParts';
import { useOneTap } from '../../hooks/useOneTap';
import { milkName } from '../../i18n/describeFeeds';
import { volumeText } from '../../i18n/measures';
import { toastSaved } from '../../services/toast';
import { repeatBottle } from '../../store/entries';
import { useSettings } from '../../store/store';
import Shortcut from './parts/Shortcut';

interface RepeatBottleProps {
  child: Child;
  last: EventOf<'bottle'>;
}

export default function RepeatBottle({ child, last }: RepeatBottleProps) {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  const milks = nextMilks(child, last);
  const amount = volumeText(totalMl(milks, volumeUnit), volumeUnit);
  const repeat = useOneTap(async () =>
    toastSaved(t('forms:saved.repeatedBottle', { amount, name: child.name }), await repeatBottle(child, last)),
  );

  const products = milks.length > 1 ? milks.map(milkName).join(' + ') : milks[0]?.productName;
  return (
    <Shortcut
      icon="repeat"
      tone="bottle"
      label={t('forms:quick.repeatBottle')}
      detail={[amount, products].filter(Boolean).join(' · ')}
      onPress={repeat}
      className="basis-[11rem]"
    />
  );
}
