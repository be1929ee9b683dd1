import { fold } from '../fold';

/** The foods in typed text, between commas. A comma between digits is a decimal one, as in "1,5% milk". */
export const foodsIn = (typed: string): string[] =>
  (typed.match(/(\d,\d|[^,;\n،、，])+/g) ?? []).map((food) => food.trim());

/** A food is listed once, however it is spelt. */
export const withFoods = (foods: string[], added: string[]): string[] =>
  distinct([...foods, ...added.filter(Boolean)], fold);

function distinct<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

/** Each meal counts this much less than the one after it, so that a new habit soon passes an old one. */
const FADE = 0.95;

/** The foods of `meals` (newest first), with the recent and frequent ones first, each as it was last spelt. */
export function rankFoods(meals: string[][]): string[] {
  const ranked = new Map<string, { food: string; score: number }>();
  meals.forEach((foods, age) => {
    for (const food of foods) {
      const entry = ranked.get(fold(food)) ?? { food, score: 0 };
      ranked.set(fold(food), { ...entry, score: entry.score + FADE ** age });
    }
  });
  return [...ranked.values()].sort((a, b) => b.score - a.score).map(({ food }) => food);
}

/** The ranked foods that are not chosen yet and hold what is being typed. */
export function suggestFoods(ranked: string[], chosen: string[], typed: string): string[] {
  const taken = new Set(chosen.map(fold));
  return ranked.filter((food) => !taken.has(fold(food)) && fold(food).includes(fold(typed)));
}

/** `meals` without empty ones, and without repeats of the same foods in any order. */
export const distinctMeals = (meals: string[][]): string[][] =>
  distinct(
    meals.filter((foods) => foods.length > 0),
    (foods) => foods.map(fold).sort().join('\n'),
  );

export interface Taken {
  food: string;
  atMs: number;
}

/** Each food of `taken` (newest first) once, at its latest time, with how often it came earlier. */
export const lastTaken = (taken: Taken[]) =>
  distinct(taken, ({ food }) => fold(food)).map((last) => ({
    ...last,
    earlier: taken.filter(({ food }) => fold(food) === fold(last.food)).length - 1,
  }));
