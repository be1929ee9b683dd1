import { aChild, anEvent } from '../../test/records';
import { typedAllergens } from '../allergens/typed';
import { HOUR } from '../time/calendar';
import { checkEntry } from './check';
import { foodsIn, foodsSoFar, rankFoods, suggestFoods, withFoods } from './foods';
import { mealsToRepeat } from './meals';
import { likelyEnd, likelySpan, sleepsOverlap } from './times';
import { isEdited, newValues, valuesOf } from './values';

const at = (time) => Date.parse(`2027-01-${time}Z`);
const iso = (time) => new Date(at(time)).toISOString();
const child = aChild({ formulaName: 'Amino acid formula' });
const now = at('06T12:00');
const blank = (type, more = {}) => newValues({ type, child, now, zone: 'UTC', ...more });

function check(type, fields, rest = {}) {
  const values = blank(type);
  return checkEntry({ ...values, fields: { ...values.fields, ...fields }, ...rest }, { id: child.id, now });
}
const codes = ({ problems }) => problems.map(({ path, code }) => `${path} ${code}`);

describe('a new form', () => {
  test('opens on the minute that it shows', () => {
    expect(blank('mood', { now: at('06T12:00:59') }).fields.startAt).toBe(iso('06T12:00'));
  });

  test('takes a bottle from the last one, without its note or photos, or else from the child', () => {
    const lastBottle = anEvent(child, 'bottle', {
      productName: 'Juice',
      isFormula: false,
      note: 'Slow',
      photoIds: [child.id],
    });
    expect(blank('bottle', { bottles: [lastBottle] }).fields).toMatchObject({
      productName: 'Juice',
      volumeMl: 120,
      isFormula: false,
      note: '',
      photoIds: [],
    });
    expect(blank('bottle').fields).toMatchObject({ productName: 'Amino acid formula', isFormula: true });
  });

  test('is not edited by what was typed and taken back, but is by a cleared amount', () => {
    const cleared = { volumeMl: { unit: 'ml', text: '' } };
    const symptom = blank('symptom');
    expect(isEdited(symptom, { ...symptom, fields: { ...symptom.fields, symptoms: [] } })).toBe(false);
    expect(isEdited(blank('bottle'), { ...blank('bottle'), typed: cleared })).toBe(false);
    const filled = valuesOf(anEvent(child, 'bottle'));
    expect(isEdited(filled, { ...filled, typed: cleared })).toBe(true);
  });
});

describe('checking', () => {
  test('15 minutes ahead is allowed and 16 is not', () => {
    expect(codes(check('sleep', { startAt: iso('06T12:15') }))).toEqual([]);
    expect(codes(check('sleep', { startAt: iso('06T12:16') }))).toEqual(['startAt inFuture']);
    expect(codes(check('sleep', { endAt: iso('06T12:16') }))).toEqual(['endAt inFuture']);
  });

  test('a time from a fast clock is refused only when it is changed', () => {
    const original = anEvent(child, 'mood', { startAt: iso('06T12:20') });
    const edit = (fields) => checkEntry(valuesOf({ ...original, ...fields }), { id: original.id, now, original });
    expect(codes(edit({ note: 'Giggling' }))).toEqual([]);
    expect(codes(edit({ startAt: iso('06T12:19') }))).toEqual(['startAt inFuture']);
  });

  test('a sleep may last 24 hours and no more', () => {
    expect(codes(check('sleep', { startAt: iso('05T11:00'), endAt: iso('06T11:00') }))).toEqual([]);
    expect(codes(check('sleep', { startAt: iso('05T11:00'), endAt: iso('06T11:01') }))).toEqual(['endAt sleepTooLong']);
  });

  test('growth needs a measure, and a refused one is the only problem told', () => {
    expect(codes(check('growth', {}))).toEqual(['weightKg noMeasure']);
    expect(codes(check('growth', {}, { typed: { headCm: { unit: 'cm', text: '66' } } }))).toEqual([
      'headCm outOfRange',
    ]);
  });

  test('a food that is still in the text field is saved too', () => {
    expect(check('meal', { foods: ['Pear'] }, { typedFood: 'pear, Oats ' }).event.foods).toEqual(['Pear', 'Oats']);
    expect(codes(check('meal', {}, { typedFood: 'x'.repeat(121) }))).toEqual(['foods tooLong']);
  });
});

describe('what was probably meant', () => {
  test('an evening sleep typed after midnight moves to yesterday, with its end if that is still to come', () => {
    const meant = (end) => likelySpan({ start: at('06T21:00'), end }, 'UTC', at('06T07:00'));
    expect(meant(at('06T23:00'))).toEqual({ start: at('05T21:00'), end: at('05T23:00') });
    expect(meant(at('06T05:30'))).toEqual({ start: at('05T21:00'), end: at('06T05:30') });
  });

  test('nothing is offered for a date next week, or for an end that would be in the future', () => {
    expect(likelySpan({ start: at('13T09:00') }, 'UTC', now)).toBeUndefined();
    expect(likelyEnd(at('06T11:00'), at('06T10:00'), 'UTC', now)).toBeUndefined();
  });

  test('an end a day too late comes back to the start’s day', () => {
    expect(likelyEnd(at('05T09:00'), at('06T10:00'), 'UTC', now)).toBe(at('05T10:00'));
  });
});

test('sleeps that only touch do not overlap; a running one lasts until now, and an overdue one not at all', () => {
  const nap = { start: at('06T09:00'), end: at('06T10:00') };
  const others = [
    { start: nap.end, end: now },
    { start: at('06T09:30'), end: now },
    { start: at('06T08:00') },
    { start: now - 30 * HOUR },
  ];
  expect(others.map((other) => sleepsOverlap(nap, other, now))).toEqual([false, true, true, false]);
  expect(sleepsOverlap({ start: now }, { start: at('06T08:00') }, now)).toBe(true);
});

describe('foods', () => {
  test('commas part foods, but not a decimal one', () => {
    expect(withFoods(['Purée'], foodsIn('PURE\u0301E, 1,5% milk;; 米、梨 ,'))).toEqual([
      'Purée',
      '1,5% milk',
      '米',
      '梨',
    ]);
  });

  test.each([
    ['dừa, dứa', ['dừa', 'dứa']],
    ['pâte, pâté', ['pâte', 'pâté']],
    ['Pancake (wheat, egg, milk), yoghurt', ['Pancake (wheat, egg, milk)', 'yoghurt']],
    ['パン【小麦、卵】､りんご', ['パン【小麦、卵】', 'りんご']],
    ['蛋糕（鸡蛋，牛奶）；苹果', ['蛋糕（鸡蛋，牛奶）', '苹果']],
    ['أرز؛ خبز (قمح، سمسم)، تمر', ['أرز', 'خبز (قمح، سمسم)', 'تمر']],
    ['ዳቦ፣ ወተት', ['ዳቦ', 'ወተት']],
  ])('%s is split alike as foods and as allergens', (typed, pieces) => {
    expect(withFoods([], foodsIn(typed))).toEqual(pieces);
    expect(typedAllergens(typed)).toEqual(pieces);
  });

  test('marks are ignored in finding a food, and never in telling two apart', () => {
    const ranked = rankFoods([['dừa'], ['dứa']]);
    expect(suggestFoods(ranked, [], 'dua')).toEqual(['dừa', 'dứa']);
    expect(suggestFoods(ranked, ['Dừa'], 'dua')).toEqual(['dứa']);
    expect(mealsToRepeat([{ foods: ['dừa'] }, { foods: ['dứa'] }])).toHaveLength(2);
  });

  test('a separator finishes a food, so that a suggestion does not replace it', () => {
    expect(foodsSoFar('egg,')).toEqual({ finished: ['egg'], begun: '' });
    expect(foodsSoFar('rice, egg')).toEqual({ finished: ['rice'], begun: 'egg' });
  });

  test('a frequent food comes before one eaten once, and a recent one before an old one', () => {
    const ranked = rankFoods([['Kiwi'], ['oats', 'Pear'], ['Oats'], ['Plum']]);
    expect(ranked).toEqual(['oats', 'Kiwi', 'Pear', 'Plum']);
    expect(suggestFoods(ranked, ['PEAR'], 'p')).toEqual(['Plum']);
  });

  test('a meal is offered once, whatever its order', () => {
    const meals = [['Oats', 'Pear'], [], ['pear', 'oats'], ['Oats']].map((foods) => ({ foods }));
    expect(mealsToRepeat(meals)).toEqual([meals[0], meals[3]]);
  });
});
