import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DiaryEvent } from '../../../domain/records/event';
import { foodsOf } from '../../../domain/records/eventParts';
import { allergenMark } from '../../i18n/describeFeeds';
import AllergenMark from '../allergens/AllergenMark';
import Txt from '../ui/Txt';

interface MealMarksProps {
  event: DiaryEvent;
  /** The profile's allergens. */
  listed?: string[];
}

/** Each marked food of a meal, and what the lack of a mark does not mean. */
export default function MealMarks({ event, listed = [] }: MealMarksProps) {
  const { t } = useTranslation();
  if (event.type !== 'meal' || event.foods.length === 0 || listed.length === 0) return null;
  return (
    <View className="gap-2 px-1">
      {foodsOf(event).map((detail, index) => {
        const mark = allergenMark([detail], listed);
        return <AllergenMark key={index} text={mark && t('feeds:meal.markIn', { mark, food: detail.food })} />;
      })}
      <Txt tone="muted">{t('feeds:meal.marksNote')}</Txt>
    </View>
  );
}
