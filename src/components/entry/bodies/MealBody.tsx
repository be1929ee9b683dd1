import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  distinctMeals,
  foodsIn,
  foodsSoFar,
  rankFoods,
  suggestFoods,
  withFoods,
} from '../../../../domain/entries/foods';
import { EVENT_LIMITS } from '../../../../domain/records/event';
import type { EntryForm } from '../../../hooks/useEntryForm';
import Chip from '../../ui/Chip';
import ChipGroup from '../../ui/ChipGroup';
import IconButton from '../../ui/IconButton';
import TextField from '../../ui/TextField';
import FormPart from '../parts/FormPart';
import Shortcut from '../parts/Shortcut';

const MEALS_OFFERED = 3;
const FOODS_OFFERED = 8;

interface MealBodyProps {
  form: EntryForm<'meal'>;
}

export default function MealBody({ form }: MealBodyProps) {
  const { t } = useTranslation();
  const { typedFood = '', start } = form;
  const { foods = [] } = form.fields;
  const ranked = useMemo(() => rankFoods(start.recentMeals), [start.recentMeals]);
  const meals = useMemo(() => distinctMeals(start.recentMeals).slice(0, MEALS_OFFERED), [start.recentMeals]);
  const typed = foodsIn(typedFood);
  const { finished: earlier, begun: last } = foodsSoFar(typedFood);
  const tooLong = typed.some((food) => food.length > EVENT_LIMITS.food);
  const suggestions = suggestFoods(ranked, withFoods(foods, earlier), last).slice(0, FOODS_OFFERED);

  function add(added: string[]) {
    if (added.some((food) => food.length > EVENT_LIMITS.food)) return;
    form.set({ foods: withFoods(foods, added) });
    form.typeFood('');
  }

  return (
    <>
      {!start.original && meals.length > 0 && (
        <ChipGroup label={t('forms:meal.again')}>
          {meals.map((meal) => (
            <Shortcut
              key={meal.join()}
              icon="repeat"
              className="basis-[9.5rem]"
              tone="meal"
              label={meal.join(', ')}
              aria-label={t('forms:meal.repeat', { foods: meal.join(', ') })}
              chosen={meal.every((food) => foods.includes(food))}
              onPress={() => form.set({ foods: withFoods(foods, meal) })}
            />
          ))}
        </ChipGroup>
      )}
      <FormPart path="foods">
        <TextField
          label={t('forms:meal.food')}
          placeholder={t('forms:meal.placeholder')}
          value={typedFood}
          error={tooLong ? t('rules:tooLong', { limit: EVENT_LIMITS.food }) : form.error('foods')}
          onChangeText={form.typeFood}
          onSubmitEditing={() => add(typed)}
          blurOnSubmit={false}
          enterKeyHint="done"
          beside={<IconButton filled icon="plus" label={t('forms:meal.addFood')} onPress={() => add(typed)} />}
        />
      </FormPart>
      {foods.length > 0 && (
        <ChipGroup label={t('forms:meal.foods')}>
          {foods.map((food) => (
            <Chip
              key={food}
              label={food}
              aria-label={t('common:remove', { name: food })}
              endIcon="close"
              tone="meal"
              chosen
              onPress={() => form.set({ foods: foods.filter((other) => other !== food) })}
            />
          ))}
        </ChipGroup>
      )}
      {suggestions.length > 0 && (
        <ChipGroup label={t('forms:meal.suggestions')}>
          {suggestions.map((food) => (
            <Chip key={food} icon="plus" label={food} onPress={() => add([...earlier, food])} />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
