import { fold, spellingKey } from '../fold';
import { splitList } from '../splitList';

export const foodsIn = (typed: string): string[] => splitList(typed).filter(Boolean);

/** The foods that a separator has finished, and the start of the one being typed, which a suggestion replaces. */
export function foodsSoFar(typed: string): { finished: string[]; begun: string } {
  const pieces = splitList(typed);
  return { finished: pieces.slice(0, -1).filter(Boolean), begun: pieces.at(-1) ?? '' };
}

/** A food is listed once, in its first spelling. */
export const withFoods = (foods: string[], added: string[]): string[] =>
  distinct([...foods, ...added.filter(Boolean)], spellingKey);

export function distinct<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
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
      const entry = ranked.get(spellingKey(food)) ?? { food, score: 0 };
      ranked.set(spellingKey(food), { ...entry, score: entry.score + FADE ** age });
    }
  });
  return [...ranked.values()].sort((a, b) => b.score - a.score).map(({ food }) => food);
}

/** The ranked foods that are not chosen yet and hold what is being typed. */
export function suggestFoods(ranked: string[], chosen: string[], typed: string): string[] {
  const taken = new Set(chosen.map(spellingKey));
  return ranked.filter((food) => !taken.has(spellingKey(food)) && fold(food).includes(fold(typed)));
}
