import { allergenKey, uniqueAllergens } from '../allergens/catalogue';
import { typedAllergens } from '../allergens/typed';
import { sameSpelling, spellingKey } from '../fold';
import { EVENT_LIMITS, type EventOf, type FoodDetail } from '../records/event';
import { foodFields, foodsOf } from '../records/eventParts';
import { ALLERGEN_LIMITS } from '../records/fields';
import type { EntryProblem } from './check';
import { distinct, foodsIn, withFoods } from './foods';
import { isoOf, type EntryValues } from './values';

export type PastMeal = Pick<EventOf<'meal'>, 'foods' | 'byParent'>;
type Values = EntryValues<'meal'>;

const MEALS_OFFERED = 3;

/** The profile's last three different meals, then the parent's, in the one place or more that is left. */
export function mealsToRepeat(recent: PastMeal[]): PastMeal[] {
  const mealsBy = (parent: boolean) =>
    distinct(
      recent.filter(({ foods, byParent = false }) => foods.length > 0 && byParent === parent),
      ({ foods }) => foods.map(spellingKey).sort().join('\n'),
    ).slice(0, MEALS_OFFERED);
  return [...mealsBy(false), ...mealsBy(true)].slice(0, MEALS_OFFERED + 1);
}

const taggedMs = ({ taggedAt }: FoodDetail) => (taggedAt ? Date.parse(taggedAt) : 0);

/** For each food of `logged` (newest first), the user's last word on its tags, which may be that it has none. */
export function rememberTags(logged: FoodDetail[]): FoodDetail[] {
  const words = logged.filter(({ allergens, taggedAt }) => taggedAt || allergens?.length);
  return distinct(
    words.sort((a, b) => taggedMs(b) - taggedMs(a)),
    ({ food }) => spellingKey(food),
  ).map(({ food, allergens, taggedAt }) => ({ food, allergens, taggedAt }));
}

const rememberedOf = (food: string, remembered: FoodDetail[]) => remembered.find((one) => sameSpelling(one.food, food));

/** A meal's foods with more of them, each with the tags that it is remembered by. */
export function addFoods(details: FoodDetail[], added: string[], remembered: FoodDetail[]): FoodDetail[] {
  const have = details.map(({ food }) => food);
  const fresh = withFoods([], added).filter((food) => !have.some((other) => sameSpelling(other, food)));
  const tagged = fresh.map((food) => {
    const known = rememberedOf(food, remembered);
    return known?.allergens?.length ? { ...known, food } : { food };
  });
  return [...details, ...tagged];
}

/** The food with other tags. They outrank the remembered ones, also where those came from a faster clock. */
export function retagged(detail: FoodDetail, allergens: string[], remembered: FoodDetail[], now: number): FoodDetail {
  const keysOf = (tags: string[] = []) => tags.map(allergenKey).join('\n');
  if (keysOf(allergens) === keysOf(detail.allergens)) return detail;
  const known = rememberedOf(detail.food, remembered) ?? detail;
  const taggedAt = isoOf(Math.max(now, taggedMs(known) + 1));
  return { ...detail, allergens: allergens.length > 0 ? allergens : undefined, taggedAt };
}

export const amountPath = (food: string) => `amount of ${food}`;
export const tagsPath = (food: string) => `tags of ${food}`;

/** Why these foods cannot join the meal, if they cannot. */
export function refusalOfFoods(details: FoodDetail[], added: string[]): EntryProblem | undefined {
  const { food: length, foods: count } = EVENT_LIMITS;
  if (added.some((food) => food.length > length)) return { path: 'foods', code: 'tooLong', limit: length };
  return addFoods(details, added, []).length > count ? { path: 'foods', code: 'tooMany', limit: count } : undefined;
}

function problemsOfFood({ food, amount = '', allergens = [] }: FoodDetail): EntryProblem[] {
  const { foodAmount } = EVENT_LIMITS;
  const { name, count } = ALLERGEN_LIMITS;
  return [
    amount.trim().length > foodAmount && { path: amountPath(food), code: 'tooLong', limit: foodAmount },
    allergens.some((tag) => tag.length > name) && { path: tagsPath(food), code: 'tooLong', limit: name },
    allergens.length > count && { path: tagsPath(food), code: 'tooMany', limit: count },
  ].filter((problem) => problem !== false);
}

/** A meal's foods as Save takes them: with the foods and the tags that are still in their text fields. */
export function readMeal({ fields, typedFood = '', texts = {} }: Values, remembered: FoodDetail[], now: number) {
  const listed = foodsOf(fields).map((detail) => {
    const tags = uniqueAllergens([...(detail.allergens ?? []), ...typedAllergens(texts[tagsPath(detail.food)] ?? '')]);
    const tidy = { ...detail, amount: detail.amount?.trim() || undefined };
    return texts[tagsPath(detail.food)] ? retagged(tidy, tags, remembered, now) : tidy;
  });
  const typed = foodsIn(typedFood);
  const refusal = refusalOfFoods(listed, typed);
  return {
    fields: foodFields(addFoods(listed, typed, remembered)),
    problems: [...(refusal ? [refusal] : []), ...listed.flatMap(problemsOfFood)],
  };
}
