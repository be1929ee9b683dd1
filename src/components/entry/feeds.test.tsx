import { act, screen, waitFor } from '@testing-library/react-native';

import {
  closed,
  edit,
  openForm,
  press,
  resumeAt,
  save,
  setClock,
  storedEvents,
  type,
  valueOf,
} from '../../../test/entryForms';
import { aChild, anEvent } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { moveEntrySheet } from '../../store/entrySheet';
import { changeRecord } from '../../store/records';

const ada = aChild({ allergens: ['Egg', 'Wheat'], formulaName: 'Formula A' });
const ben = aChild({ name: 'Ben' });
const at = (time) => `2027-01-06T${time}:00.000Z`;
const newest = async () => (await storedEvents()).at(-1);
const stored = (fields) => waitFor(async () => expect(await newest()).toMatchObject(fields));
const alertText = () => screen.getByRole('alert').props.children;

async function start(time, events = [], path = 'today') {
  setClock(at(time));
  await renderApp(path, { children: [ada, ben], events }, { childId: ada.id });
}

describe('breastfeed', () => {
  const timed = (since, fields = {}) =>
    anEvent(ada, 'breastfeed', { startAt: at(since), leftSeconds: 0, timer: 'left', timerSince: at(since), ...fields });

  test('a timer switches sides, outlives the app, pauses and ends as one entry; Undo sets it going again', async () => {
    await start('12:00');
    await openForm('breastfeed');
    await press('Start left');
    await screen.findByText('Breastfeed started for Ada');
    await closed();
    await resumeAt(at('12:07'));
    await press('Switch to right');
    await stored({ timer: 'right' });
    expect(screen.queryByLabelText('Undo')).toBeNull();

    const kept = await storedEvents();
    screen.unmount();
    await start('12:10', kept);
    expect(await screen.findByText('3:00')).toBeTruthy();
    await press('Pause');
    await screen.findByText('Breastfeed paused');
    await resumeAt(at('12:20'));
    await press('Resume right');
    await stored({ timer: 'right' });
    await resumeAt(at('12:22'));
    await press('End breastfeed');
    await screen.findByText('Breastfeed of 12 min saved for Ada');
    expect(await storedEvents()).toMatchObject([{ startAt: at('12:00'), leftSeconds: 420, rightSeconds: 300 }]);
    expect(
      screen.getByLabelText(/Breastfeed, 12:00, 12 min, Left 7 min · Right 5 min · Ended on the right/),
    ).toBeTruthy();
    expect(screen.getByText('22 min ago · right')).toBeTruthy();
    await press('Undo');
    await screen.findByLabelText('Timing right');
  });

  test('the tile opens the running one, which follows the other phone and keeps a note', async () => {
    const feed = timed('11:50');
    await start('12:00', [feed]);
    await openForm('breastfeed');
    expect(screen.queryByLabelText('Start left')).toBeNull();
    type('Note', 'Sleepy');
    await act(() => changeRecord('events', feed, { leftSeconds: 360, timer: 'right', timerSince: at('11:56') }));
    await screen.findByLabelText('Timing right');
    await press('End breastfeed');
    await screen.findByText('Breastfeed of 10 min saved for Ada');
    expect(await storedEvents()).toMatchObject([
      { leftSeconds: 360, rightSeconds: 240, lastSide: 'right', note: 'Sleepy' },
    ]);
  });

  test('switching sides in its form is no edit to discard', async () => {
    await start('12:00', [timed('11:50')]);
    await openForm('breastfeed');
    await press('Switch to right');
    await screen.findByLabelText('Timing right');
    await press('Close');
    await closed();
    await stored({ leftSeconds: 600, timer: 'right' });
  });

  test.each([
    ['left running overnight', '02:00', /on the left for over 2 hours/],
    ['from a phone whose clock is ahead', '12:20', /clock that is ahead/],
  ])('a timer %s asks for its minutes', async (_, since, words) => {
    await start('12:00', [timed(since, { rightSeconds: 125 })]);
    await screen.findByText(words);
    expect(screen.queryByLabelText('End breastfeed')).toBeNull();
    await press('Set minutes');
    await screen.findByLabelText('Save');
    expect([valueOf('Left minutes'), valueOf('Right minutes')]).toEqual(['', '2.1']);
    type('Left minutes', '15');
    await save();
    expect(await storedEvents()).toMatchObject([{ leftSeconds: 900, rightSeconds: 125 }]);
    expect(await newest()).not.toHaveProperty('timer');
  });

  test('the form says which side was last, and refuses bad minutes at their field', async () => {
    await start('12:00', [
      anEvent(ada, 'breastfeed', { startAt: at('09:00') }),
      anEvent(ben, 'breastfeed', { startAt: at('11:00'), lastSide: 'right' }),
    ]);
    await openForm('breastfeed');
    expect(screen.getByText('Last side: left, 3 h ago')).toBeTruthy();
    type('Left minutes', '7,5');
    type('Right minutes', '1o');
    await press('Save');
    expect([alertText(), valueOf('Left minutes'), valueOf('Right minutes')]).toEqual([
      'Minutes must be a number from 0 to 360.',
      '7,5',
      '1o',
    ]);
    type('Right minutes', '10');
    await press('Ended on the right');
    await save();
    await stored({ leftSeconds: 450, rightSeconds: 600, lastSide: 'right' });
  });
});

describe('bottle', () => {
  const bottle = (time, fields = {}, child = ada) =>
    anEvent(child, 'bottle', { startAt: at(time), productName: 'Formula A', ...fields });

  test('offers this profile’s products, holds two milks, and repeats both', async () => {
    await start('12:00', [
      bottle('07:00', { productName: 'Expressed', isFormula: false }),
      bottle('08:00'),
      bottle('09:00', { productName: 'Juice' }, ben),
    ]);
    await openForm('bottle');
    expect(screen.queryByLabelText('Juice')).toBeNull();
    await press('Add a second milk');
    await press('Second milk: Expressed');
    await press('Save');
    expect(alertText()).toBe('Second amount must be a whole number from 0 ml to 1000 ml.');
    type('Second amount', '30');
    await save();
    const both = {
      volumeMl: 120,
      isFormula: true,
      secondProductName: 'Expressed',
      secondVolumeMl: 30,
      secondIsFormula: false,
    };
    await stored(both);
    expect(screen.getByLabelText(/150 ml, 120 ml Formula A \+ 30 ml Expressed \(not formula\)/)).toBeTruthy();
    await resumeAt(at('15:00'));
    await press('Repeat last bottle');
    await stored({ ...both, startAt: at('15:00') });

    await edit(await newest());
    await press('Remove the second milk');
    await save();
    expect(Object.keys(await newest()).filter((key) => key.startsWith('second'))).toEqual([]);
  });

  test('after the profile’s formula is changed, it has the new one with the old a tap away', async () => {
    await start('12:00', [bottle('08:00')], `child/${ada.id}`);
    await screen.findByLabelText('Formula');
    type('Formula', 'Formula B');
    await press('Save');
    await screen.findByText('120 ml · Formula B');
    await resumeAt(at('12:05'));
    await openForm('bottle');
    expect(valueOf('Product')).toBe('Formula B');
    await press('Formula A');
    await save();
    await screen.findByText('120 ml · Formula A');
  });

  test('Repeat names a milk that has no product, beside one that has', async () => {
    const second = { secondProductName: 'Expressed', secondVolumeMl: 30, secondIsFormula: false };
    await start('12:00', [bottle('08:00', { productName: undefined, ...second })]);
    expect(await screen.findByText('150 ml · Formula + Expressed')).toBeTruthy();
  });

  test('ounces add up as they were typed, in a bottle and in a day', async () => {
    const fours = ['01', '02', '03', '04', '05', '06'].map((hour) => bottle(`${hour}:00`, { volumeMl: 118 }));
    await start('12:00', fours);
    await openForm('bottle');
    await press('fl oz');
    type('Amount', '1');
    await press('Add a second milk');
    type('Second amount', '2.25');
    expect(screen.getByText('3.25 fl oz in all')).toBeTruthy();
    await save();
    await screen.findByLabelText(/^Bottle, 12:00, 3.25 fl oz/);
    await screen.findByText(/^3.25 fl oz · Formula A/);
    await press('Charts');
    await screen.findByText('6 Jan: 25 fl oz formula, 0 h sleep, 2.25 fl oz other milk or drink');
  });

  test('a product typed over another counts as it does when it is tapped', async () => {
    await start('12:00', [bottle('08:00')]);
    await openForm('bottle');
    type('Product', 'breast milk');
    await save();
    await stored({ productName: 'breast milk', isFormula: false });
    await openForm('bottle');
    type('Product', 'Formula A');
    await save();
    await stored({ productName: 'Formula A', isFormula: true });
  });

  test('0 ml is saved and never offered again', async () => {
    await start('12:00', [bottle('08:00', { volumeMl: 90 })]);
    await openForm('bottle');
    type('Amount', '');
    await press('Less');
    await save();
    await stored({ volumeMl: 0 });
    expect(screen.getByText('90 ml · Formula A')).toBeTruthy();
    await openForm('bottle');
    expect(valueOf('Amount')).toBe('90');
  });

  test('a switch to fl oz changes nothing when the form is discarded, and is remembered when it is saved', async () => {
    await start('12:00', [bottle('08:00')]);
    await openForm('bottle');
    await press('fl oz');
    type('Amount', '5');
    await press('Close');
    await press('Discard');
    await screen.findByText('120 ml · Formula A');
    await openForm('bottle');
    await press('fl oz');
    await save();
    await screen.findByText('4.1 fl oz · Formula A');
  });
});

describe('meal', () => {
  const meal = (time, foods, fields = {}) => anEvent(ada, 'meal', { startAt: at(time), foods, ...fields });

  test('a finished food outlasts a suggestion, and one that is too long stays in the field', async () => {
    await start('12:00', [meal('08:00', ['eggplant'])]);
    await openForm('meal');
    type('Food', 'egg,');
    await press('eggplant');
    const long = 'x'.repeat(121);
    type('Food', long);
    await press('Add food');
    expect([valueOf('Food'), alertText()]).toEqual([long, 'This is too long. The limit is 120 characters.']);
    type('Food', 'dừa, dứa');
    await save();
    await stored({ foods: ['egg', 'eggplant', 'dừa', 'dứa'] });
  });

  test('tags are remembered past any number of meals, and so is their removal; marks block nothing', async () => {
    const tagged = {
      startAt: '2025-01-01T08:00:00Z',
      foodDetails: [{ food: 'toast', amount: '2', allergens: ['Wheat'] }],
    };
    await start('12:00', [
      meal('08:00', ['toast'], tagged),
      ...Array.from({ length: 70 }, () => meal('08:00', ['Rice'], { startAt: '2026-01-01T08:00:00Z' })),
    ]);
    await openForm('meal');
    type('Food', 'Toast, scrambled eggs, eggplant');
    expect(screen.getByText('Listed allergens: Egg, Wheat')).toBeTruthy();
    await press('Add food');
    expect(screen.getAllByText(/^Listed allergen:/).map(({ props }) => props.children)).toEqual([
      'Listed allergen: Wheat',
      'Listed allergen: Egg',
    ]);
    expect(screen.getByText(/no mark can still hold an allergen/)).toBeTruthy();
    await press('Amount and tags of Toast');
    type('Amount', 'x'.repeat(41));
    await press('Save');
    expect(alertText()).toBe('This is too long. The limit is 40 characters.');
    type('Amount', '1 slice');
    await save();
    await press(/Toast \(1 slice; tagged Wheat\), scrambled eggs, eggplant, Listed allergens: Egg, Wheat/);
    await screen.findByText('Listed allergen: Wheat, in Toast');
    expect(screen.getByText(/no mark can still hold an allergen/)).toBeTruthy();

    await edit((await storedEvents())[0]);
    await press('Amount and tags of toast');
    await press('Wheat');
    await save();
    await press('Back');
    await openForm('meal');
    type('Food', 'toast');
    await save();
    expect(await newest()).not.toHaveProperty('foodDetails');
  });

  test('an adult is not asked about a breastfeeding parent', async () => {
    await renderApp('today', { children: [aChild({ birthDate: '1990-01-01' })] });
    await openForm('meal');
    expect(screen.getByLabelText('Food')).toBeTruthy();
    expect(screen.queryByLabelText('Parent’s meal')).toBeNull();
  });

  test('a parent’s meal is labelled, and is neither repeated nor counted as the child’s', async () => {
    await start('12:00', [meal('08:00', ['Pear'])]);
    await openForm('meal');
    await press('Parent’s meal');
    type('Food', 'Latte');
    await save();
    await screen.findByText('Parent’s meal saved for Ada');
    expect(screen.getByLabelText(/^Parent’s meal, 12:00, Latte/)).toBeTruthy();
    expect(screen.getByText('4 h ago')).toBeTruthy();

    await openForm('meal');
    expect([screen.queryByLabelText('Latte'), screen.queryByLabelText('Repeat Latte')]).toEqual([null, null]);
    await press('Repeat Pear');
    await press('Repeat parent’s meal: Latte');
    await save();
    await stored({ foods: ['Latte'], byParent: true });

    await openForm('meal');
    await press('Parent’s meal');
    await press('Repeat Pear');
    await save();
    await stored({ foods: ['Pear'], byParent: true });

    await openForm('meal');
    await press('Repeat parent’s meal: Latte');
    await act(async () => moveEntrySheet('closing'));
    await screen.findByLabelText('Unfinished parent’s meal');
  });
});

test('Charts show both new types, a parent’s meal and the new totals', async () => {
  const on = (kind, time, fields) => anEvent(ada, kind, { startAt: at(time), ...fields });
  const events = [
    on('bottle', '07:00', { secondVolumeMl: 30, secondIsFormula: false }),
    on('breastfeed', '08:00'),
    on('medicine', '09:00'),
    on('meal', '10:00', { byParent: true }),
  ];
  await start('12:00', events, 'charts');
  await screen.findByText('6 Jan: 120 ml formula, 0 h sleep, 30 ml other milk or drink, 10 min breastfeeding');
  expect(
    screen.getByLabelText('6 Jan. Parent’s meal: 10:00. Bottle: 07:00. Medicine: 09:00. Breastfeed: 08:00'),
  ).toBeTruthy();
  expect(screen.getByText('Breastfeeding, minutes')).toBeTruthy();
});

test('Charts tell an adult of no formula', async () => {
  const adult = aChild({ birthDate: '1990-04-02' });
  setClock(at('12:00'));
  await renderApp('charts', { children: [adult], events: [anEvent(adult, 'meal', { startAt: at('08:00') })] });
  await screen.findByText('6 Jan: 0 h sleep');
  expect(screen.queryByText(/formula/i)).toBeNull();
});
