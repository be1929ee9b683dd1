import { act, screen, waitFor, within } from '@testing-library/react-native';

import {
  closed,
  edit,
  openForm,
  pick,
  press,
  save,
  setClock,
  shown,
  storedEvents,
  type,
  valueOf,
} from '../../../test/entryForms';
import { aChild, anEvent } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { takesPress } from '../../services/device/secondTap';
import { moveEntrySheet, removeEntrySheet } from '../../store/entrySheet';
import { deleteRecord } from '../../store/records';

const ada = aChild();
const NOON = '2027-01-06T12:00:00Z';

async function start(now, events = [], child = ada) {
  setClock(now);
  await renderApp('today', { children: [child], events });
}

describe('quick times', () => {
  test('in an edit they count from the entry’s own time, and Now says that it changed the date', async () => {
    const old = anEvent(ada, 'mood', { startAt: '2027-01-02T09:00:00Z' });
    await start(NOON, [old]);
    await edit(old);
    expect(screen.queryByLabelText('15 min ago')).toBeNull();
    await press('15 min earlier');
    expect(screen.queryByText(/changed the date/)).toBeNull();
    await save();
    const [moved] = await storedEvents();
    expect(moved.startAt).toBe('2027-01-02T08:45:00.000Z');

    await edit(moved);
    await press('Now');
    expect(screen.getByText(/changed the date to Wednesday,? 6 January/)).toBeTruthy();
  });

  test('after Yesterday they stay on that day, and after Now they count from now again', async () => {
    await start(NOON);
    await openForm('mood');
    await press('Yesterday');
    await press('30 min earlier');
    expect([shown('Date'), shown('Time')]).toEqual([expect.stringMatching(/5 Jan/), '11:30']);
    await press('Now');
    await press('30 min ago');
    await press('5 min ago');
    expect([shown('Date'), shown('Time')]).toEqual([expect.stringMatching(/6 Jan/), '11:55']);
  });

  test('a step back over midnight says so, and the next still counts from now', async () => {
    await start('2027-01-06T00:10:00Z');
    await openForm('mood');
    await press('30 min ago');
    expect(screen.getByText(/changed the date to Tuesday,? 5 January/)).toBeTruthy();
    await press('15 min ago');
    expect(shown('Time')).toBe('23:55');
  });
});

describe('an odd date', () => {
  test('before the birth is asked about, with the likely year one tap away', async () => {
    await start(NOON, [], aChild({ birthDate: '2026-06-01' }));
    await openForm('growth');
    type('Weight', '7');
    await pick('Date', '2025-12-20');
    await press('Save');
    expect(screen.getByText('That is before Ada was born, on 1 Jun 2026.')).toBeTruthy();
    await press('Keep editing');
    expect([await storedEvents(), valueOf('Weight')]).toEqual([[], '7']);
    await press('Save');
    await press('Use 20 Dec 2026');
    await closed();
    expect(await storedEvents()).toMatchObject([{ startAt: '2026-12-20T12:00:00.000Z', weightKg: 7 }]);
  });

  test('in 1926 can be kept, and an edit that leaves it alone is not asked again', async () => {
    await start(NOON);
    await openForm('mood');
    await press('Happy');
    await pick('Date', '1926-01-03');
    await press('Save');
    expect(screen.getByLabelText('Use 3 Jan 2026')).toBeTruthy();
    await press('Keep 3 Jan 1926');
    await closed();
    await edit((await storedEvents())[0]);
    await press('Fussy');
    await save();
    expect(await storedEvents()).toMatchObject([{ startAt: '1926-01-03T12:00:00.000Z', value: 'fussy' }]);
  });

  test('next December is refused, and last December offered', async () => {
    await start(NOON);
    await openForm('mood');
    await pick('Date', '2027-12-30');
    await press('30 Dec 2026 12:00');
    expect(screen.getByText('7 days ago')).toBeTruthy();
  });
});

test('the Sleep tile opens the running sleep, which can be ended at any time, and still lets another be logged', async () => {
  const running = anEvent(ada, 'sleep', { startAt: '2027-01-06T10:00:00Z' });
  await start(NOON, [running]);
  await openForm('sleep');
  await press('Log a different sleep');
  await waitFor(() => expect(shown('Time')).toBe('12:00'));
  await press('Close');
  await openForm('sleep');
  await pick('End time', '11:20');
  await save();
  expect(await storedEvents()).toMatchObject([{ id: running.id, endAt: '2027-01-06T11:20:00.000Z' }]);
});

test('12 lb 20 oz stays refused, and in pounds, after a switch to kg; 7 lb 4.3 oz reads back', async () => {
  await start(NOON);
  await openForm('growth');
  await press('lb, in');
  type('Weight', '12');
  type('Ounces', '20');
  await press('kg, cm');
  await press('Save');
  expect(screen.getByText(/Ounces must be under 16/)).toBeTruthy();
  type('Ounces', '4.3');
  type('Weight', '7');
  await save();
  await edit((await storedEvents())[0]);
  await press('lb, in');
  expect([valueOf('Weight'), valueOf('Ounces')]).toEqual(['7', '4.3']);
});

describe('drafts', () => {
  const kill = () => act(async () => (moveEntrySheet('closing'), removeEntrySheet()));
  const offers = async (count) =>
    waitFor(() => expect(screen.queryAllByLabelText('Unfinished mood')).toHaveLength(count));

  async function leaveDraft(note) {
    await openForm('mood');
    type('Note', note);
    await kill();
  }

  test('one is replaced neither by a blank form that opened the camera nor by a second draft', async () => {
    await start(NOON);
    await leaveDraft('First');
    await openForm('mood');
    await act(() => screen.UNSAFE_getByProps({ label: 'Photos' }).props.beforeLeave());
    await kill();
    await offers(1);
    await leaveDraft('Second');
    await offers(2);

    await openForm('mood');
    await press('Resume');
    expect(valueOf('Note')).toBe('Second');
    await press('Happy');
    await save();
    await offers(1);
    await press('Unfinished mood');
    await screen.findByLabelText('Save');
    expect(valueOf('Note')).toBe('First');
    await press('Upset');
    await save();
    await offers(0);
    expect((await storedEvents()).map(({ note }) => note)).toEqual(['Second', 'First']);
  });

  test('a change that was taken back leaves none', async () => {
    await start(NOON);
    await leaveDraft('Kept');
    await openForm('mood');
    type('Note', 'Slip');
    type('Note', '');
    await kill();
    await press('Unfinished mood');
    await screen.findByLabelText('Save');
    expect(valueOf('Note')).toBe('Kept');
  });

  test('deleting one has Undo, on Today and in the form', async () => {
    await start(NOON);
    await leaveDraft('Kept');
    await press('Delete draft: Unfinished mood');
    await offers(0);
    await press('Undo');
    await offers(1);
    await openForm('mood');
    await press('Delete draft');
    await press('Undo');
    await press('Resume');
    expect(valueOf('Note')).toBe('Kept');
  });

  test('Today offers an unsaved edit while its entry is there', async () => {
    const mood = anEvent(ada, 'mood', { startAt: '2027-01-02T09:00:00Z' });
    await start(NOON, [mood]);
    await edit(mood);
    type('Note', 'Later');
    await kill();
    await press('Unsaved changes to mood');
    await screen.findByLabelText('Save');
    expect(valueOf('Note')).toBe('Later');
    await kill();
    await screen.findByLabelText('Unsaved changes to mood');
    await act(() => deleteRecord('events', mood));
    await waitFor(() => expect(screen.queryByLabelText('Unsaved changes to mood')).toBeNull());
  });
});

describe('tiles', () => {
  const tiles = () =>
    within(screen.getByLabelText('Quick log'))
      .getAllByRole('button')
      .map(({ props }) => props.accessibilityLabel.replace('Log ', ''));

  test('an adult starts without diapers, bottles and breastfeeds, on Today and under Add', async () => {
    const adult = aChild({ birthDate: '2009-01-06' });
    await start(NOON, [anEvent(adult, 'bottle', { startAt: '2027-01-06T09:00:00Z' })], adult);
    await screen.findByLabelText(/^Bottle, .*120 ml/);
    const expected = ['symptom', 'sleep', 'meal', 'mood', 'growth', 'medicine'];
    expect(tiles()).toEqual(expected);
    expect(screen.queryByLabelText(/Add wet diaper|Repeat last bottle/)).toBeNull();
    await press('Add entry');
    await screen.findByLabelText('Close');
    expect(tiles()).toEqual(expected);
  });

  test('a hidden type’s timer still runs on Today', async () => {
    const child = aChild({ tiles: ['meal', 'diaper'] });
    await start(NOON, [anEvent(child, 'sleep', { startAt: '2027-01-06T10:00:00Z' })], child);
    await screen.findByLabelText('End sleep');
    expect(tiles()).toEqual(['diaper', 'meal']);
  });
});

test('on a phone, a second tap is taken away only from what has appeared in the first one’s place', async () => {
  await start(NOON);
  const { onStartShouldSetResponderCapture: isTakenAway } = screen.UNSAFE_root.find(
    ({ props }) => props.onStartShouldSetResponderCapture,
  ).props;
  const control = {
    getBoundingClientRect: () => ({ left: 0, top: 0, right: 100, bottom: 100 }),
    contains: (view) => view === control,
  };
  const touch = (target, pageX, timestamp) => ({
    target,
    currentTarget: target,
    nativeEvent: { pageX, pageY: 50, timestamp },
  });
  takesPress(touch(control, 90, 0), 'Start');
  const appeared = {};
  expect(isTakenAway(touch(appeared, 85, 200))).toBe(true);
  expect(isTakenAway(touch(control, 85, 200))).toBe(false);
  expect(isTakenAway(touch(appeared, 105, 200))).toBe(false);
  expect(isTakenAway(touch(appeared, 85, 700))).toBe(false);
  expect(takesPress(touch(control, 85, 200), 'Pause')).toBe(false);
  expect(takesPress(touch(control, 85, 200), 'Start')).toBe(true);
});
