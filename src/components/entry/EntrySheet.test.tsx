import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import {
  closed,
  edit,
  openForm,
  pick,
  press,
  resumeAt,
  save,
  setClock,
  shown,
  storedEvents,
  type,
  valueOf,
} from '../../../test/entryForms';
import { aChild, anEvent } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { androidDialog } from '../../../test/standIns/androidPickers';
import { phoneRegion } from '../../../test/standIns/expoLocalization';
import { sqliteHooks } from '../../../test/standIns/expoSqlite';
import { changeRecord, deleteRecord } from '../../store/records';
import { moveEntrySheet } from '../../store/entrySheet';
import { changeSettings } from '../../store/store';

const ada = aChild();
const ben = aChild({ name: 'Ben' });
const BRITAIN = { ...phoneRegion };
const on6th = (time) => `2027-01-06T${time}:00.000Z`;
const on5th = (time) => `2027-01-05T${time}:00.000Z`;

async function start(now, events = [], settings = {}) {
  setClock(now);
  await renderApp('today', { children: [ada, ben], events }, { childId: ada.id, ...settings });
}

const newest = async () => (await storedEvents()).at(-1);
const killTheForm = () => act(async () => moveEntrySheet('closing'));

afterEach(() => {
  Object.assign(phoneRegion, BRITAIN);
  sqliteHooks.before = async () => {};
});

describe('the time', () => {
  test('a repeated hour keeps its instant through a save and an edit, and a pick means the latest', async () => {
    phoneRegion.timeZone = 'America/Chicago';
    await start('2026-11-01T07:06:00Z');
    await openForm('diaper');
    await press('Wet');
    await save();
    await resumeAt('2026-11-01T07:30:00Z');
    await edit(await newest());
    type('Note', 'Leaked');
    await save();
    expect(await storedEvents()).toMatchObject([{ startAt: '2026-11-01T07:06:00.000Z', note: 'Leaked' }]);

    await openForm('diaper');
    await pick('Time', '01:20');
    expect(screen.getByText('10 min ago')).toBeTruthy();
  });

  test('a skipped hour moves forward and says so', async () => {
    phoneRegion.timeZone = 'Europe/Berlin';
    await start('2026-03-29T08:00:00Z');
    await openForm('mood');
    await pick('Time', '02:30');
    expect(shown('Time')).toBe('03:30');
    expect(screen.getByText(/clocks skipped 02:30/)).toBeTruthy();
  });

  test('at 12:00, 12:15 saves; 12:16 is refused and keeps what was typed', async () => {
    await start(on6th('12:00'));
    await openForm('bottle');
    type('Amount', '90');
    await pick('Time', '12:15');
    await save();
    await openForm('bottle');
    type('Amount', '75');
    await pick('Time', '12:16');
    await press('Save');
    expect(screen.getByText(/in the future/).props.role).toBe('alert');
    expect([shown('Time'), valueOf('Amount')]).toEqual(['12:16', '75']);
    expect(await storedEvents()).toMatchObject([{ startAt: on6th('12:15') }]);
  });

  test('after a night in the background, Today, the form and the picker are on the new day', async () => {
    await start(on5th('23:00'));
    await resumeAt(on6th('07:30'));
    expect(screen.getByText(/Wednesday,? 6 January/)).toBeTruthy();
    await openForm('symptom');
    expect([shown('Date'), shown('Time')]).toEqual([expect.stringMatching(/6 Jan/), '07:30']);
    expect(new Date((await pick('Date', '2027-01-06')).value).toISOString()).toMatch(/^2027-01-06/);
  });

  test('an open form keeps its time and shows its age; opened again, it has the new time', async () => {
    await start(on6th('02:10'), [anEvent(ada, 'bottle', { startAt: on5th('22:00') })]);
    await openForm('bottle');
    await resumeAt(on6th('02:35'));
    expect([shown('Time'), screen.getAllByText('25 min ago').length]).toEqual(['02:10', 1]);
    await save();
    expect((await newest()).startAt).toBe(on6th('02:10'));

    await openForm('bottle');
    await press('Close');
    await closed();
    setClock(on6th('02:55'));
    await openForm('bottle');
    expect(shown('Time')).toBe('02:55');
    await press('60 min ago');
    expect(shown('Time')).toBe('01:55');
    await press('Now');
    expect(shown('Time')).toBe('02:55');
  });

  test('23:40 picked at 00:20 is refused, with one tap to make it yesterday; the toast names the day', async () => {
    await start(on6th('00:20'));
    await openForm('mood');
    await press('Upset');
    await pick('Time', '23:40');
    await press('Yesterday 23:40');
    await save();
    expect((await newest()).startAt).toBe(on5th('23:40'));
    expect(screen.getByText(/^Mood saved for Ada on Tue,? 5 Jan$/)).toBeTruthy();
  });

  test('after travel, an edit keeps the entry’s zone and names it, and a new form has the phone’s', async () => {
    const bottle = anEvent(ada, 'bottle', { startAt: on6th('00:30'), timeZone: 'America/New_York' });
    phoneRegion.timeZone = 'Europe/Rome';
    await start(on6th('12:00'), [bottle]);
    await edit(bottle);
    expect([shown('Date'), shown('Time')]).toEqual([expect.stringMatching(/5 Jan/), '19:30']);
    expect(screen.getByText('New York time')).toBeTruthy();
    await pick('Time', '19:00');
    await save();
    expect(await newest()).toMatchObject({ startAt: on6th('00:00'), timeZone: 'America/New_York' });
    await openForm('bottle');
    expect(shown('Time')).toBe('13:00');
  });
});

describe('the picker', () => {
  test('opens on the digits that the form shows, in the phone’s 24-hour style', async () => {
    Object.assign(phoneRegion, { regionCode: 'DE', timeZone: 'Europe/Berlin' });
    await start('2026-04-03T13:05:00Z');
    await openForm('mood');
    expect([shown('Date'), shown('Time')]).toEqual([expect.stringMatching(/3 Apr/), '15:05']);
    const opened = await pick('Time', '15:00');
    expect([new Date(opened.value).toISOString().slice(11, 16), opened.timeZoneName]).toEqual(['15:05', 'UTC']);
    if (Platform.OS === 'android') expect(opened.is24Hour).toBe(true);
  });

  test('is not opened again by a render, changes nothing when dismissed, and uses no deprecated callback', async () => {
    const warn = jest.spyOn(console, 'warn');
    await start(on6th('12:00'));
    await openForm('mood');
    if (Platform.OS === 'android') {
      const open = androidDialog('date').mockClear().mockResolvedValue({ action: 'dismissedAction' });
      await press('Date');
      await resumeAt(on6th('12:01'));
      expect(open).toHaveBeenCalledTimes(1);
      expect(new Date(open.mock.lastCall[0].minimumDate).getUTCFullYear()).toBe(1900);
    } else {
      await press('Date');
      const wheels = () => screen.UNSAFE_getByProps({ displayIOS: 'spinner' });
      act(() => wheels().props.onChange({ nativeEvent: { timestamp: Date.parse(on5th('12:00')) } }));
      await resumeAt(on6th('12:01'));
      expect(wheels().props.date).toBe(Date.parse(on5th('12:00')));
      await press('Cancel');
    }
    expect(shown('Date')).toMatch(/6 Jan/);
    expect(warn.mock.calls.join()).not.toMatch(/onChange/);
  });
});

describe('sleep', () => {
  test('ends when it is said to, not when it is saved, and an overlap is pointed out and kept', async () => {
    await start(on6th('16:00'), [anEvent(ada, 'sleep', { startAt: on6th('13:30'), endAt: on6th('14:30') })]);
    await openForm('sleep');
    await pick('Time', '13:00');
    await pick('End time', '14:10');
    expect(await screen.findByText(/overlaps the sleep from 13:30/)).toBeTruthy();
    await save();
    expect(await storedEvents()).toMatchObject([{}, { startAt: on6th('13:00'), endAt: on6th('14:10') }]);
  });

  test('21:00 to 05:30 on one date is refused; one tap ends it next day, 9.5 hours on as the clocks go back', async () => {
    phoneRegion.timeZone = 'Europe/Berlin';
    await start('2026-10-25T08:00:00Z');
    await openForm('sleep');
    await press('Yesterday');
    await pick('Time', '21:00');
    await pick('End time', '05:30');
    await press('Save');
    expect(screen.getByText('The end is before the start.')).toBeTruthy();
    expect(await storedEvents()).toEqual([]);
    await press('Ends next day');
    expect(screen.getByText('Slept 9 h 30 min')).toBeTruthy();
    await save();
    expect(await newest()).toMatchObject({ startAt: '2026-10-24T19:00:00.000Z', endAt: '2026-10-25T04:30:00.000Z' });
  });

  test('an end is picked from the start’s day, not from now', async () => {
    await start(on6th('20:00'));
    await openForm('sleep');
    await press('Yesterday');
    await pick('Time', '13:00');
    expect(new Date((await pick('End time', '14:00')).value).getUTCHours()).toBe(13);
    expect(screen.getByText('Slept 1 h')).toBeTruthy();
  });

  test('runs on Today across a restart, and one tap ends that same record', async () => {
    await start(on6th('19:30'));
    await openForm('sleep');
    await save();
    const kept = await storedEvents();
    screen.unmount();
    await start(on6th('21:00'), kept);
    expect(await screen.findByText('Asleep for 1 h 30 min')).toBeTruthy();
    await press('End sleep');
    await screen.findByText('Sleep of 1 h 30 min saved for Ada');
    expect(await storedEvents()).toMatchObject([{ id: kept[0].id, endAt: on6th('21:00') }]);
  });

  test('left running for 30 hours, it asks when it ended', async () => {
    await start(on6th('20:00'), [anEvent(ada, 'sleep', { startAt: on5th('14:00') })]);
    await press('Set end');
    await screen.findByText(/counts for nothing until it has an end/);
    await pick('End time', '15:30');
    await save();
    expect(await storedEvents()).toMatchObject([{ endAt: on5th('15:30') }]);
  });
});

describe('amounts', () => {
  test('Acceptance check 7: 12 lb in imperial mode is stored as 5.44 kg, and reads back as typed', async () => {
    await start(on6th('12:00'), [anEvent(ada, 'growth', { startAt: on5th('09:00'), weightKg: 3.3 })], {
      units: 'imperial',
    });
    await openForm('growth');
    expect(await screen.findByText(/Last time 7 lb 4.5 oz, 5 Jan 2027/)).toBeTruthy();
    type('Weight', '12');
    await press('At a medical visit');
    await save();
    expect(await newest()).toMatchObject({ weightKg: 5.44, atVisit: true });
    await edit(await newest());
    expect([valueOf('Weight'), valueOf('Ounces')]).toEqual(['12', '']);
  });

  test('3520 kg is refused with the range, and 3.52 kg is one tap away', async () => {
    await start(on6th('12:00'));
    await openForm('growth');
    type('Weight', '3520');
    await press('Save');
    expect(screen.getByText('Weight must be a number from 0.3 kg to 150 kg.')).toBeTruthy();
    await press('Use 3.52 kg');
    await save();
    expect((await newest()).weightKg).toBe(3.52);
  });

  test('a bad volume names the field and range, and 120 typed under the wrong unit is mended by the switch', async () => {
    await start(on6th('12:00'));
    await openForm('bottle');
    await press('Save');
    for (const text of ['', '12o', '-5', '1001']) {
      type('Amount', text);
      expect(screen.getByText('Amount must be a whole number from 0 ml to 1000 ml.')).toBeTruthy();
    }
    await press('fl oz');
    type('Amount', '120');
    expect(screen.getByText('Amount must be a number from 0 fl oz to 33.8 fl oz.')).toBeTruthy();
    await press('ml');
    await press('More');
    await save();
    expect(await storedEvents()).toMatchObject([{ volumeMl: 130 }]);
  });

  test('an older bottle is edited as it is, and its untouched amount survives imperial units', async () => {
    const older = anEvent(ada, 'bottle', { startAt: '2027-01-06T08:00:31Z', volumeMl: 90 });
    await start(on6th('12:00'), [older, anEvent(ada, 'bottle', { startAt: on6th('11:00') })]);
    await edit(older);
    expect([valueOf('Amount'), shown('Time')]).toEqual(['90', '08:00']);
    await press('fl oz');
    expect(valueOf('Amount')).toBe('3');
    type('Note', 'Warm');
    await save();
    expect((await storedEvents())[0]).toEqual({ ...older, note: 'Warm', updatedAt: on6th('12:00') });
    await openForm('bottle');
    expect(valueOf('Amount')).toBe('4.1');
  });
});

describe('what a form starts from', () => {
  test('a bottle starts from this child’s last, and an observation from nothing', async () => {
    await start(on6th('12:00'), [
      anEvent(ada, 'bottle', { startAt: on6th('08:00'), productName: 'Formula A' }),
      anEvent(ada, 'diaper', { startAt: on6th('08:00'), kind: 'dirty', stool: 'loose' }),
      anEvent(ada, 'bottle', { startAt: '2027-06-01T08:00:00Z', volumeMl: 60 }),
      anEvent(ben, 'bottle', { startAt: on6th('11:00'), productName: 'Juice', volumeMl: 200, isFormula: false }),
    ]);
    expect(await screen.findByText('120 ml · Formula A')).toBeTruthy();
    await openForm('bottle');
    expect([valueOf('Product'), valueOf('Amount')]).toEqual(['Formula A', '120']);
    await press('Close');
    await openForm('diaper');
    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
    expect(screen.queryByLabelText('Loose')).toBeNull();
    await press('Dirty');
    await press('Blood');
    await press('Wet');
    await save();
    expect(await newest()).not.toHaveProperty('stool');
  });

  test('a symptom offers the last bottle: never a sibling’s, a deleted or a later one', async () => {
    await start(on6th('14:40'), [
      anEvent(ada, 'bottle', { startAt: on6th('14:00'), productName: 'Formula A' }),
      anEvent(ben, 'meal', { startAt: on6th('14:10') }),
      anEvent(ada, 'meal', { startAt: on6th('14:20'), deleted: true }),
      anEvent(ada, 'bottle', { startAt: on6th('14:50') }),
    ]);
    await openForm('symptom');
    expect(await screen.findByText('40 min before')).toBeTruthy();
    expect(screen.queryByLabelText('Same time as last meal')).toBeNull();
    for (const name of ['Formula A', 'Same time as last bottle', 'Hives', 'Rash', 'Severity 5']) await press(name);
    expect(screen.getByText(/emergency services/)).toBeTruthy();
    await save();
    expect(await newest()).toMatchObject({
      startAt: on6th('14:00'),
      symptoms: ['rash', 'hives'],
      severity: 5,
      suspectedFood: 'Formula A',
    });
  });

  test('a symptom names the last meal and its time, and leaves out a bottle before it', async () => {
    await start(on6th('14:40'), [
      anEvent(ada, 'bottle', { startAt: on6th('09:00') }),
      anEvent(ada, 'meal', { startAt: on6th('12:15'), foods: ['Egg', 'Toast'] }),
    ]);
    await openForm('symptom');
    expect(await screen.findByText('12:15 · Egg, Toast')).toBeTruthy();
    expect(screen.queryByLabelText('Same time as last bottle')).toBeNull();
    await press('Same time as last meal');
    expect(shown('Time')).toBe('12:15');
  });

  test('a meal takes a suggestion, and a food that was typed and never added', async () => {
    await start(on6th('12:00'), [anEvent(ada, 'meal', { startAt: on5th('12:00'), foods: ['Pear', 'Oats'] })]);
    await openForm('meal');
    type('Food', 'Rice, pe');
    expect(screen.queryByLabelText('Oats')).toBeNull();
    await press('Pear');
    type('Food', 'Egg');
    await save();
    expect((await newest()).foods).toEqual(['Rice', 'Pear', 'Egg']);
  });
});

describe('drafts', () => {
  async function leaveADraft() {
    await start(on5th('22:00'));
    await openForm('symptom');
    await press('Cough');
    await killTheForm();
    await resumeAt(on6th('07:00'));
    await openForm('symptom');
  }

  test('last night’s is offered beside an empty form, and is gone once saved', async () => {
    await leaveADraft();
    expect([shown('Time'), screen.queryAllByRole('checkbox', { checked: true })]).toEqual(['07:00', []]);
    expect(screen.getByText(/unfinished entry from Yesterday 22:00/)).toBeTruthy();
    await press('Resume');
    await press('Severity 1');
    await save();
    expect(await storedEvents()).toMatchObject([{ startAt: on5th('22:00'), symptoms: ['cough'] }]);
    await openForm('symptom');
    expect(screen.queryByLabelText('Resume')).toBeNull();
  });

  test('it outlasts a new entry, is not offered for a sibling, and can be deleted', async () => {
    await leaveADraft();
    await press('Rash');
    await press('Severity 2');
    await save();
    act(() => changeSettings({ childId: ben.id }));
    await openForm('symptom');
    expect(screen.queryByLabelText('Resume')).toBeNull();
    await press('Close');
    act(() => changeSettings({ childId: ada.id }));
    await openForm('symptom');
    expect(screen.getByText(/unfinished entry from Yesterday 22:00/)).toBeTruthy();
    await press('Delete draft');
    await killTheForm();
    await openForm('symptom');
    expect(screen.queryByLabelText('Resume')).toBeNull();
  });

  test('Back asks before it drops an edited form, and a discarded one leaves no draft', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await start(on6th('12:00'));
    await openForm('mood');
    expect(screen.queryByLabelText('Log mood')).toBeNull();
    const [, back] = listen.mock.lastCall;
    await press('Happy');
    await act(async () => expect(back()).toBe(true));
    await press('Keep editing');
    expect(screen.getByRole('radio', { checked: true }).props.accessibilityLabel).toBe('Happy');
    await press('Close');
    await press('Discard');
    await openForm('mood');
    expect(screen.queryByLabelText('Resume')).toBeNull();
  });
});

describe('saving', () => {
  test.each([
    ['Save', 30],
    ['Repeat last bottle', 30],
    ['Repeat last bottle', 0],
  ])('three taps on %s, with %d ms for each statement, make one entry and one toast', async (name, ms) => {
    await start(on6th('12:00'), [anEvent(ada, 'bottle', { startAt: on6th('08:00'), note: 'Slow' })]);
    if (name === 'Save') await openForm('bottle');
    const control = await screen.findByLabelText(name);
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
    const clock = jest.spyOn(performance, 'now');
    if (ms) sqliteHooks.before = () => new Promise((resolve) => setTimeout(resolve, ms));
    for (const at of [0, 150, 300]) {
      clock.mockReturnValue(at);
      await act(async () => void fireEvent.press(control));
    }
    clock.mockRestore();
    await screen.findByText(/saved for Ada/);
    expect(await storedEvents()).toMatchObject([{}, { startAt: on6th('12:00'), volumeMl: 120, note: '' }]);
    expect(announce.mock.calls.filter(([text]) => /saved/.test(text))).toHaveLength(1);
  });

  test('a failed write leaves the form open and full, says so, and can be tried again', async () => {
    await start(on6th('12:00'));
    await openForm('bottle');
    type('Amount', '150');
    sqliteHooks.before = async (statement) => {
      if (statement.includes('INSERT INTO events')) throw new Error('database or disk is full');
    };
    await press('Save');
    expect((await screen.findByText(/could not be saved/)).props.role).toBe('alert');
    expect(valueOf('Amount')).toBe('150');
    sqliteHooks.before = async () => {};
    await save();
    expect(await storedEvents()).toMatchObject([{ volumeMl: 150 }]);
  });

  test('an edit changes only what was touched, also of an entry that changed meanwhile, and Undo is whole', async () => {
    const meal = anEvent(ada, 'meal', { startAt: on6th('12:20'), photoIds: [randomUUID()] });
    await start(on6th('12:00'), [meal]);
    await edit(meal);
    await act(() => changeRecord('events', meal, { foods: ['Rice', 'Peas'] }));
    type('Note', 'From the phone with the slow clock');
    await save();
    expect(await newest()).toMatchObject({
      startAt: meal.startAt,
      foods: ['Rice', 'Peas'],
      note: expect.stringMatching(/slow/),
    });
    await press('Undo');
    await waitFor(async () =>
      expect(await newest()).toMatchObject({ foods: ['Rice', 'Peas'], note: '', photoIds: meal.photoIds }),
    );
  });

  test('an entry deleted with its photos comes back whole', async () => {
    const diaper = anEvent(ada, 'diaper', {
      startAt: on6th('08:00'),
      note: 'Red',
      photoIds: [randomUUID(), randomUUID()],
    });
    await start(on6th('12:00'), [diaper]);
    await act(async () => (await deleteRecord('events', diaper)).undo());
    expect(await storedEvents()).toEqual([{ ...diaper, updatedAt: expect.any(String) }]);
  });
});
