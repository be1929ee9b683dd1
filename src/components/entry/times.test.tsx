import { screen } from '@testing-library/react-native';

import { edit, openForm, press, save, setClock, shown, storedEvents } from '../../../test/entryForms';
import { aChild, anEvent } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

const ada = aChild();

async function start(now, events = [], child = ada) {
  setClock(now);
  await renderApp('today', { children: [child], events });
}

describe('quick times', () => {
  test('in an edit they count from the entry’s own time, and Now says that it changed the date', async () => {
    const old = anEvent(ada, 'mood', { startAt: '2027-01-02T09:00:00Z' });
    await start('2027-01-06T12:00:00Z', [old]);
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
    await start('2027-01-06T12:00:00Z');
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
