import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { foodsIn, foodsSoFar, rankFoods, suggestFoods, withFoods } from '../../../../domain/entries/foods';
import { addFoods, refusalOfFoods } from '../../../../domain/entries/meals';
import { foodFields, foodsOf } from '../../../../domain/records/eventParts';
import { isAdult } from '../../../../domain/tiles';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { useCurrentDay } from '../../../hooks/useNow';
import { allergenMark } from '../../../i18n/describeFeeds';
import { problemText } from '../../../i18n/problemText';
import AllergenMark from '../../allergens/AllergenMark';
import Chip from '../../ui/Chip';
import ChipGroup from '../../ui/ChipGroup';
import IconButton from '../../ui/IconButton';
import TextField from '../../ui/TextField';
import Toggle from '../../ui/Toggle';
import Txt from '../../ui/Txt';
import FormPart from '../parts/FormPart';
import FoodRow from './feeds/FoodRow';
import RecentMeals from './feeds/RecentMeals';

const FOODS_OFFERED = 8;

interface MealBodyProps {
  form: EntryForm<'meal'>;
}

export default function MealBody({ form }: MealBodyProps) {
  const { t } = useTranslation();
  const { typedFood = '', start } = form;
  const { child, earlier } = start;
  const { foods = [], byParent = false } = form.fields;
  const adult = isAdult(child, useCurrentDay());
  const [opened, setOpened] = useState<string>();
  const details = foodsOf(form.fields);
  const typed = foodsIn(typedFood);
  const refusal = refusalOfFoods(details, typed);

  const ranked = useMemo(
    () => rankFoods(earlier.meals.filter((meal) => Boolean(meal.byParent) === byParent).map((meal) => meal.foods)),
    [earlier.meals, byParent],
  );
  const { finished, begun } = foodsSoFar(typedFood);
  // Typing also finds a tagged food from long ago, in the spelling that its tags are kept under.
  const known = begun
    ? withFoods(
        ranked,
        earlier.tags.map(({ food }) => food),
      )
    : ranked;
  const suggestions = suggestFoods(known, [...foods, ...finished], begun).slice(0, FOODS_OFFERED);

  function add(added: string[]) {
    if (refusalOfFoods(details, added)) return form.typeFood(added.join(', '));
    form.set(foodFields(addFoods(details, added, earlier.tags)));
    form.typeFood('');
  }

  return (
    <>
      {!start.original && <RecentMeals form={form} />}
      {(byParent || !adult) && (
        <Toggle
          label={t('feeds:meal.parents')}
          detail={t('feeds:meal.parentsDetail')}
          value={byParent}
          onChange={(on) => form.set({ byParent: on || undefined })}
        />
      )}
      <FormPart path="foods">
        <TextField
          label={t('feeds:meal.food')}
          placeholder={t('feeds:meal.placeholder')}
          value={typedFood}
          error={refusal ? problemText(refusal) : form.error('foods')}
          onChangeText={form.typeFood}
          onSubmitEditing={() => add(typed)}
          blurOnSubmit={false}
          enterKeyHint="done"
          beside={<IconButton filled icon="plus" label={t('feeds:meal.addFood')} onPress={() => add(typed)} />}
        />
        <AllergenMark text={allergenMark(addFoods([], typed, earlier.tags), child.allergens)} />
      </FormPart>
      {details.length > 0 && (
        <View role="group" aria-label={t('feeds:meal.foods')} className="gap-2">
          {details.map((detail, index) => (
            <FoodRow
              key={`${index} ${detail.food}`}
              form={form}
              index={index}
              open={opened === detail.food}
              onToggle={(open) => setOpened(open ? detail.food : undefined)}
            />
          ))}
        </View>
      )}
      {child.allergens.length > 0 && (details.length > 0 || typed.length > 0) && (
        <Txt variant="caption" tone="muted" className="-mt-2">
          {t('feeds:meal.marksNote')}
        </Txt>
      )}
      {suggestions.length > 0 && (
        <ChipGroup label={t(byParent ? 'feeds:meal.parentsSuggestions' : 'feeds:meal.suggestions')}>
          {suggestions.map((food) => (
            <Chip key={food} icon="plus" label={food} onPress={() => add([...finished, food])} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
