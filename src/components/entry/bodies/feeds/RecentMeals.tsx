import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addFoods, mealsToRepeat, type PastMeal } from '../../../../../domain/entries/meals';
import { sameSpelling } from '../../../../../domain/fold';
import { foodFields, foodsOf } from '../../../../../domain/records/eventParts';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import ChipGroup from '../../../ui/ChipGroup';
import Shortcut from '../../parts/Shortcut';

interface RecentMealsProps {
  form: EntryForm<'meal'>;
}

export default function RecentMeals({ form }: RecentMealsProps) {
  const { t } = useTranslation();
  const { meals: recent, tags } = form.start.earlier;
  const meals = useMemo(() => mealsToRepeat(recent), [recent]);
  const details = foodsOf(form.fields);
  const isHeld = ({ foods }: PastMeal) => addFoods(details, foods, []).length === details.length;
  const { byParent } = form.fields;
  const isChosen = (meal: PastMeal) => isHeld(meal) && (!meal.byParent || Boolean(byParent));

  /** A parent's meal is repeated only as the parent's. It and one of the profile's own take each other's place. */
  function repeat(meal: PastMeal) {
    const changesEater = Boolean(meal.byParent) !== Boolean(byParent);
    const others = meals.filter(
      (other) => changesEater && Boolean(other.byParent) === Boolean(byParent) && isChosen(other),
    );
    const kept = details.filter(
      ({ food }) => !others.some(({ foods }) => foods.some((one) => sameSpelling(one, food))),
    );
    // A parent who set the switch may have eaten the child's dish.
    const isParents = meal.byParent || (byParent && others.length === 0);
    form.set({ ...foodFields(addFoods(kept, meal.foods, tags)), byParent: isParents || undefined });
  }

  if (meals.length === 0) return null;
  return (
    <ChipGroup label={t('feeds:meal.again')}>
      {meals.map((meal, index) => {
        const foods = meal.foods.join(', ');
        return (
          <Shortcut
            key={index}
            icon={meal.byParent ? 'mother-nurse' : 'repeat'}
            className="basis-[9.5rem]"
            tone={meal.byParent ? 'breastfeed' : 'meal'}
            label={foods}
            detail={meal.byParent ? t('feeds:meal.parents') : undefined}
            aria-label={t(meal.byParent ? 'feeds:meal.repeatParents' : 'feeds:meal.repeat', { foods })}
            chosen={isChosen(meal)}
            onPress={() => repeat(meal)}
          />
        );
      })}
    </ChipGroup>
  );
}
