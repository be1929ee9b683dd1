import { aCard, aChild } from '../../test/records';
import { resumed } from './draft';
import { formOf } from './form';

const { id, childId, updatedAt } = aCard(aChild());
const rows = (...names) => names.map((name) => ({ name, note: '' }));
const start = formOf({ title: 'Nursery', allergens: ['Egg', 'Milk'] });
const resume = (mine, theirs, isStored = true) =>
  resumed({ start, values: { ...start, ...mine } }, { ...start, ...theirs }, { id, childId, updatedAt }, isStored);

test('a draft shows what the card has gained since, and what was half typed', () => {
  const theirs = { allergens: rows('Egg', 'Milk', 'Sesame', 'soya'), medication: 'In the bag' };
  expect(resume({ allergens: rows('Egg', 'Soy'), typedAllergen: 'ki' }, theirs)).toMatchObject({
    start: theirs,
    values: { allergens: rows('Egg', 'Sesame', 'soya'), medication: 'In the bag', typedAllergen: 'ki' },
  });
});

test('a draft that clashes with the card still names the copy that it started from', () => {
  expect(resume({ title: 'School' }, { title: 'Gran' })).toEqual({ start, values: { ...start, title: 'School' } });
});

test("a new card's draft keeps its own words, and gains the profile's new allergen", () => {
  const { values } = resume({ title: 'School' }, { title: 'Gran', allergens: rows('Egg', 'Milk', 'Fish') }, false);
  expect(values).toMatchObject({ title: 'School', allergens: rows('Egg', 'Milk', 'Fish') });
});
