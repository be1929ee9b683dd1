import { unroundedMl, type VolumeUnit } from '../units/convert';
import type { EventOf, FoodDetail } from './event';

// The parts of an event that are spread over several fields, each as one list, and back.

type Stools = Pick<EventOf<'diaper'>, 'stool' | 'moreStools'>;
type Suspects = Pick<EventOf<'symptom'>, 'suspectedFood' | 'moreSuspectedFoods'>;
type Foods = Pick<EventOf<'meal'>, 'foods' | 'foodDetails'>;

const unlessEmpty = <Item>(items: Item[]) => (items.length > 0 ? items : undefined);

export const stoolsOf = ({ stool, moreStools = [] }: Stools) => (stool ? [stool, ...moreStools] : moreStools);

export const stoolFields = ([stool, ...more]: ReturnType<typeof stoolsOf>): Stools => ({
  stool,
  moreStools: unlessEmpty(more),
});

export const suspectsOf = ({ suspectedFood, moreSuspectedFoods = [] }: Suspects): string[] =>
  suspectedFood ? [suspectedFood, ...moreSuspectedFoods] : moreSuspectedFoods;

export const suspectFields = ([suspectedFood, ...more]: string[]): Suspects => ({
  suspectedFood,
  moreSuspectedFoods: unlessEmpty(more),
});

/** Each food of a meal, with its amount and tags where it has them. */
export const foodsOf = ({ foods = [], foodDetails }: Partial<Foods>): FoodDetail[] =>
  foods.map((food) => foodDetails?.find((detail) => detail.food === food) ?? { food });

export const foodFields = (details: FoodDetail[]): Foods => ({
  foods: details.map(({ food }) => food),
  foodDetails: unlessEmpty(
    details.filter(({ amount, allergens, taggedAt }) => amount || allergens?.length || taggedAt),
  ),
});

export type Milk = Pick<EventOf<'bottle'>, 'productId' | 'productName' | 'volumeMl' | 'isFormula'>;

/** A bottle's one milk, or its two. */
export function milksOf(bottle: EventOf<'bottle'>): Milk[] {
  const { productId, productName, volumeMl, isFormula, secondVolumeMl } = bottle;
  const first = { productId, productName, volumeMl, isFormula };
  if (secondVolumeMl === undefined) return [first];
  const second = {
    productId: bottle.secondProductId,
    productName: bottle.secondProductName,
    volumeMl: secondVolumeMl,
    isFormula: bottle.secondIsFormula ?? false,
  };
  return [first, second];
}

/** In millilitres, and such that it reads in `shownIn` as the sum of its parts. */
export const totalMl = (milks: Pick<Milk, 'volumeMl'>[], shownIn: VolumeUnit = 'ml'): number =>
  milks.reduce((sum, { volumeMl }) => sum + (shownIn === 'ml' ? volumeMl : unroundedMl(volumeMl)), 0);
