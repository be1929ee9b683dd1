import fc from 'fast-check';

import { aCard, aChild } from '../../test/records';
import { ALLERGENS } from '../allergens/catalogue';
import { cardSchema } from '../records/card';
import { cureFor, marksOf, withBothCopies } from './marks';

const child = aChild({ allergens: ['Peanut'] });
const marks = (card, present = {}) =>
  marksOf(aCard(child, card), { child, weight: null, today: '2027-01-06', ...present });

test('an allergen that the child has and the card lacks is marked, whatever its spelling', () => {
  const later = { child: { allergens: ['peanuts', 'Sesame', 'QUINOA'] } };
  expect(marks({ allergens: ['Peanut', 'Egg', 'Quinoa'] }, later)).toEqual([
    { kind: 'allergens', missing: ['Sesame'] },
  ]);
});

test('a group on the card does not stand in for a food that the child has by name', () => {
  const present = { child: { allergens: ['Cashew'] } };
  expect(marks({ allergens: ['Tree nuts'] }, present)).toEqual([{ kind: 'allergens', missing: ['Cashew'] }]);
});

test.each([
  [{ kg: 6, on: '2026-12-02' }, true],
  [{ kg: 5.5, on: '2026-12-01' }, true],
  [{ kg: 5.44, on: '2026-12-01' }, false],
  [{ kg: 5, on: '2026-11-01' }, false],
])('the latest weight %j marks a card that shows 5.44 kg on 1 December: %s', (weight, isMarked) => {
  expect(marks({ weightKg: 5.44, weighedOn: '2026-12-01' }, { weight })).toEqual(
    isMarked ? [{ kind: 'weight', latest: weight }] : [],
  );
});

test('a card that shows no weight or formula is not marked about them', () => {
  expect(marks({}, { weight: { kg: 6, on: '2027-01-01' }, child: { ...child, formulaName: 'Amino B' } })).toEqual([]);
});

test('a formula that changed or stopped is marked', () => {
  const on = (formulaName) => marks({ formulaName: 'Amino A' }, { child: { ...child, formulaName } });
  expect(on('amino a')).toEqual([]);
  expect(on('Amino B')).toEqual([{ kind: 'formula', current: 'Amino B' }]);
  expect(on(undefined)).toEqual([{ kind: 'formula', current: undefined }]);
});

test('a review is due from the day after its date', () => {
  expect(marks({ reviewOn: '2027-01-06' })).toEqual([]);
  expect(marks({ reviewOn: '2027-01-05' })).toEqual([{ kind: 'review', due: '2027-01-05' }]);
});

const allergens = fc.uniqueArray(fc.constantFrom(...ALLERGENS), { minLength: 1, maxLength: 30, size: 'max' });

test('a cure clears its mark, keeps the card valid and removes no allergen', () => {
  fc.assert(
    fc.property(
      allergens,
      allergens,
      fc.option(fc.constant('Amino B'), { nil: undefined }),
      (shown, had, formulaName) => {
        const card = aCard(child, { allergens: shown, weightKg: 5, weighedOn: '2026-01-01', formulaName: 'Amino A' });
        const present = {
          child: { allergens: had, formulaName },
          weight: { kg: 6, on: '2026-06-01' },
          today: '2027-01-06',
        };
        const cured = Object.assign({}, card, ...marksOf(card, present).map((mark) => cureFor(card, mark)));
        const fits = new Set([...shown, ...had]).size <= 30;
        expect(marksOf(cardSchema.parse(cured), present).map(({ kind }) => kind)).toEqual(fits ? [] : ['allergens']);
        expect(cured.allergens.slice(0, shown.length)).toEqual(shown);
      },
    ),
    { seed: 4 },
  );
});

test('a card in conflict shows every allergen of both copies', () => {
  fc.assert(
    fc.property(allergens, allergens, (mine, theirs) => {
      const shown = withBothCopies(aCard(child, { allergens: mine }), aCard(child, { allergens: theirs }));
      expect(shown.allergens).toEqual([...new Set([...mine, ...theirs])]);
    }),
    { seed: 4 },
  );
});

test('a card in conflict drops a note that its copies disagree on', () => {
  const notes = [
    { allergen: 'Egg', note: 'Baked is fine' },
    { allergen: 'Soy', note: 'Oil too' },
  ];
  const noted = aCard(child, { allergens: ['Egg', 'Soy'], allergenNotes: notes });
  expect(withBothCopies(noted, aCard(child, { allergens: ['Egg'] })).allergenNotes).toEqual([notes[1]]);
});
