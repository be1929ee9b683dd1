import { listedAllergensIn } from './inFoods';

const LISTED = ['Milk', 'Egg', 'Wheat', 'Peanut', 'Tree nuts', 'Pea', 'Potato', 'Chestnut', 'Chicken', 'Sulphites'];
const marks = (food, listed = LISTED, allergens = undefined) => listedAllergensIn([{ food, allergens }], listed);

test.each([
  ['scrambled eggs', ['Egg']],
  ['Pancake (wheat, egg)', ['Egg', 'Wheat']],
  ['PEANUT-BUTTER', ['Peanut']],
  ['porridge (oat, milk)', ['Milk']],
  ['oats with cow’s milk', ['Milk']],
  ['lactose-free milk', ['Milk']],
  ['egg free-range', ['Egg']],
  ['chicken egg', ['Egg']],
  ['chicken, egg', ['Egg', 'Chicken']],
  ['goat milk', ['Milk']],
  ['buttermilk pancake', ['Milk']],
  ['almond milk', ['Tree nuts']],
  ['egg-free cake with milk', ['Milk']],
  ['パン【wheat、egg】', ['Egg', 'Wheat']],
  ['egg🥚', ['Egg']],
  ['2eggs', ['Egg']],
  ['‘egg’•wheat*', ['Egg', 'Wheat']],
  ['«egg»؟', ['Egg']],
  ['mixed nuts', ['Tree nuts']],
  ['hazelnut milk chocolate', ['Milk', 'Tree nuts']],
  ['milk free of lactose', ['Milk']],
])('%s names %j', (food, named) => expect(marks(food)).toEqual(named));

test.each([
  'oat milk',
  'coconut milk',
  'breast milk',
  'cocoa butter',
  'eggplant',
  'egg plant',
  'nutmeg',
  'nut-free bar',
  'mother’s milk',
  'water chestnut',
  'sulphates',
  'buckwheat',
  'sweet potatoes',
  'chick peas',
  'pear',
  'dairy-free spread',
  'dairy-free milk',
  'cake without egg',
  'toast',
])('%s names none', (food) => expect(marks(food)).toEqual([]));

test('a tag marks a food whatever its name says, and a member marks its group but not the reverse', () => {
  expect(marks('toast', LISTED, ['Wheat'])).toEqual(['Wheat']);
  expect(marks('dairy-free spread', LISTED, ['Milk'])).toEqual(['Milk']);
  expect(marks('toast', ['Gluten'], ['Wheat'])).toEqual(['Gluten']);
  expect(marks('toast', ['Wheat'], ['Gluten'])).toEqual([]);
});

test('an allergen in the user’s own words is found by whole words, in any script', () => {
  expect(marks('Mangoes and cherries', ['mango', 'cherry', 'man'])).toEqual(['mango', 'cherry']);
  expect(marks('warm milk', ['milk (baked, ok)'])).toEqual(['milk (baked, ok)']);
  expect(marks('salmon pasta', ['Fish', 'Egg'])).toEqual(['Fish']);
  expect(marks('prawns with cashews', ['Shellfish', 'nuts', 'seeds'])).toEqual(['Shellfish', 'nuts']);
  expect(marks('ゆで卵', ['卵'])).toEqual(['卵']);
  expect(['nước dừa', 'nuoc dua', 'nước dứa'].map((food) => marks(food, ['dừa']).length)).toEqual([1, 1, 0]);
});
