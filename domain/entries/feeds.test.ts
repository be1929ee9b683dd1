import { aChild, anEvent } from '../../test/records';
import { joinRecords } from '../records/join';
import { HOUR, MINUTE } from '../time/calendar';
import { nextBottle, recentProducts, withFormulaChange } from './bottles';
import { doubtAbout, moveTimer, secondsOn, withTimerStarted } from './breastfeed';
import { checkEntry } from './check';
import { rememberTags, retagged, tagsPath } from './meals';
import { isoOf, newValues, valuesOf } from './values';

const child = aChild({ formulaName: 'Old' });
const now = Date.parse('2027-01-06T12:00:20Z');
const blank = (type) => newValues({ type, child, now, zone: 'UTC' });
const check = (values, more = {}) => checkEntry(values, { id: child.id, now, ...more });
const codes = ({ problems }) => problems.map(({ path, code }) => `${path} ${code}`);

describe('the breastfeed timer', () => {
  const running = moveTimer({}, 'left', now);

  test('adds each stretch to its side, and none while paused', () => {
    const steps = [
      ['right', 5],
      ['paused', 8],
      ['left', 20],
      ['left', 21],
      [undefined, 22],
    ];
    const ended = steps.reduce((feed, [to, minutes]) => moveTimer(feed, to, now + minutes * MINUTE), running);
    expect(ended).toEqual({ leftSeconds: 420, rightSeconds: 180, lastSide: 'left' });
  });

  test('left running overnight, that stretch counts for nothing; left paused, it ends as it stood', () => {
    const morning = now + 9 * HOUR;
    expect([doubtAbout(running, morning), secondsOn('left', running, morning)]).toEqual(['forgotten', 0]);
    const paused = moveTimer(running, 'paused', now + 10 * MINUTE);
    expect(doubtAbout(paused, morning)).toBeUndefined();
    expect(moveTimer(paused, undefined, morning)).toMatchObject({ leftSeconds: 600, lastSide: 'left' });
  });

  test('a slower clock makes no negative time, counts nothing twice, and says so when it is far behind', () => {
    const switched = moveTimer(running, 'right', now - 40_000);
    expect(moveTimer(switched, undefined, now + MINUTE)).toMatchObject({ leftSeconds: 0, rightSeconds: 60 });
    expect(doubtAbout(running, now - 20 * MINUTE)).toBe('otherClock');
  });

  test('starts now, or from a time that was moved back, or on top of typed minutes; never from yesterday', () => {
    const values = blank('breastfeed');
    const started = (change, at = now) =>
      withTimerStarted({ ...values, ...change }, 'right', values.fields.startAt, at);
    const back = (minutes) => ({ fields: { ...values.fields, startAt: isoOf(now - 20_000 - minutes * MINUTE) } });
    const later = now + 25 * MINUTE;
    expect(started({}, later).fields).toMatchObject({ startAt: '2027-01-06T12:25:00.000Z', timerSince: isoOf(later) });
    expect(secondsOn('right', started(back(5)).fields, now)).toBe(320);
    const { event } = check(started({ ...back(5), texts: { leftSeconds: '5' } }));
    expect(event).toMatchObject({ leftSeconds: 300, rightSeconds: 0, timer: 'right', timerSince: isoOf(now) });
    expect(codes(check(started({ texts: { leftSeconds: 'x' } })))).toEqual(['leftSeconds notMinutes']);
    expect(started(back(24 * 60))).toBeUndefined();
  });
});

describe('typed minutes', () => {
  const typed = (texts, values = blank('breastfeed')) => check({ ...values, texts });

  test.each([
    ['7,5', 450],
    ['١٢', 720],
    ['10 min', 600],
    ['360', 21_600],
  ])('%s is %d seconds', (text, seconds) => {
    expect(typed({ rightSeconds: text }).event).toMatchObject({
      leftSeconds: 0,
      rightSeconds: seconds,
      lastSide: 'right',
    });
  });

  test.each(['1o', '-5', '361', '5:30', '1e2'])('%s is refused at its side', (text) => {
    expect(codes(typed({ leftSeconds: '5', rightSeconds: text }))).toEqual(['rightSeconds notMinutes']);
  });

  test('none at all are refused, and no last side is made up for two', () => {
    expect(codes(typed({}))).toEqual(['leftSeconds noMinutes']);
    expect(codes(typed({ leftSeconds: ' ' }))).toEqual(['leftSeconds noMinutes']);
    expect(typed({ leftSeconds: '5', rightSeconds: '6' }).event.lastSide).toBeUndefined();
  });

  test('a side that is not touched keeps its seconds', () => {
    const timed = valuesOf(anEvent(child, 'breastfeed', { startAt: isoOf(now), leftSeconds: 487, rightSeconds: 61 }));
    expect(typed({ rightSeconds: '3' }, timed).event).toMatchObject({ leftSeconds: 487, rightSeconds: 180 });
  });
});

describe('the next bottle', () => {
  const changed = withFormulaChange(child, { ...child, formulaName: 'New' }, now);
  const bottle = (at, fields = {}) =>
    anEvent(child, 'bottle', { startAt: isoOf(at), updatedAt: isoOf(at), productName: 'Old', ...fields });
  const names = (profile, last) => [
    nextBottle(profile, [last]).productName,
    nextBottle(profile, [last]).secondProductName,
  ];

  test('has a newer formula in place of any formula, and leaves other milk alone', () => {
    const mixed = { secondProductName: 'Breast milk', secondVolumeMl: 30, secondIsFormula: false };
    expect(names(changed, bottle(now - 5000, mixed))).toEqual(['New', 'Breast milk']);
    expect(names(changed, bottle(now - HOUR, { updatedAt: isoOf(now + HOUR) }))).toEqual(['New', undefined]);
    expect(names(changed, bottle(now - HOUR, { productName: 'Juice', isFormula: false }))).toEqual([
      'Juice',
      undefined,
    ]);
    expect(recentProducts(changed, [bottle(now - HOUR)]).map(({ productName }) => productName)).toEqual(['New', 'Old']);
  });

  test('keeps a product that was chosen after the change, whatever else the profile gains', () => {
    const edited = withFormulaChange(changed, { ...changed, allergens: ['Soy'] }, now + 2 * HOUR);
    expect(names(edited, bottle(now + HOUR))).toEqual(['Old', undefined]);
  });

  test('leaves out a milk of 0 ml', () => {
    const last = bottle(now, { volumeMl: 0, secondProductName: 'Water', secondVolumeMl: 30, secondIsFormula: false });
    expect(nextBottle(child, [last])).toEqual({ productName: 'Water', volumeMl: 30, isFormula: false });
  });

  test('two phones that make the same change do not clash', () => {
    const later = withFormulaChange(child, { ...child, formulaName: 'New' }, now + 1);
    expect(joinRecords(child, changed, later)).toMatchObject({ mine: later, rival: null });
  });
});

describe('a food’s tags', () => {
  const toast = retagged({ food: 'toast' }, ['Wheat'], [], now);

  test('follow the last change, also one made to an older meal or on a slower clock', () => {
    const removed = retagged(toast, [], [toast], now - HOUR);
    expect(rememberTags([toast, { food: 'Toast', amount: '1' }, removed])).toEqual([removed]);
    expect(rememberTags([{ food: 'Toast', amount: '1' }, toast])).toEqual([toast]);
  });

  test('are saved from text fields that were not finished, or refused there', () => {
    const values = blank('meal');
    const meal = (tags) => ({
      ...values,
      fields: { ...values.fields, foods: ['soup'] },
      typedFood: 'TOAST',
      texts: { [tagsPath('soup')]: tags },
    });
    expect(check(meal('celery'), { tags: [toast] }).event.foodDetails).toMatchObject([
      { food: 'soup', allergens: ['Celery'] },
      { food: 'TOAST', allergens: ['Wheat'] },
    ]);
    expect(codes(check(meal('x'.repeat(61))))[0]).toBe('tags of soup tooLong');
  });

  test('given alike on two phones do not clash', () => {
    const meal = anEvent(child, 'meal', { foods: ['toast'] });
    const tagged = (at) => ({ ...meal, foodDetails: [{ ...toast, taggedAt: isoOf(at) }] });
    expect(joinRecords(meal, tagged(now), tagged(now + 1)).rival).toBeNull();
  });
});
