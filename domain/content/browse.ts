import { fold } from '../fold';
import { daysBetween, type Day } from '../time/calendar';
import type { Recipe, Tip } from './schemas';

/** The tips for an age in completed weeks, both bounds included, newest first. With no birth date, all of them. */
export function tipsFor(tips: Tip[], birthDate: Day | undefined, today: Day): Tip[] {
  const weeks = birthDate === undefined ? undefined : Math.max(0, Math.floor(daysBetween(birthDate, today) / 7));
  return tips
    .filter((tip) => weeks === undefined || (tip.minAgeWeeks <= weeks && weeks <= tip.maxAgeWeeks))
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}

/** "Tree nut" is the one allergen of two words, and a recipe free from it may still hold peanuts. */
const FREE_FROM = /((?:tree )?[^\s,-]+)[ -]free\b/g;

const allergenKey = (name: string) =>
  fold(name)
    .replace(/[ -]free$/, '')
    .replace(/s$/, '');

/**
 * The recipes with every typed word in their title or ingredients. "Milk-free" is matched only against what the editor
 * declared the recipe free from: its two words could as well be found in "milk" and "free-range eggs".
 */
export function searchRecipes<Found extends Recipe>(recipes: Found[], typed: string): Found[] {
  const query = fold(typed);
  const without = (query.match(FREE_FROM) ?? []).map(allergenKey);
  const words = query.replace(FREE_FROM, ' ').split(/[ ,]+/).filter(Boolean);
  if (without.length + words.length === 0) return recipes;
  return recipes.filter((recipe) => {
    const contents = fold([recipe.title, ...recipe.ingredients].join(' '));
    const declared = recipe.allergenFree.map(allergenKey);
    return words.every((word) => contents.includes(word)) && without.every((name) => declared.includes(name));
  });
}
