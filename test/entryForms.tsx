// Drives the entry sheet inside the whole app, on a phone whose clock and zone the test sets.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { selectRecords } from '../src/db/records';
import { currentDiary } from '../src/services/currentDiary';
import { openEntry } from '../src/store/entrySheet';
import { androidDialog } from './standIns/androidPickers';

export const setClock = (iso) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(iso));

/** The app comes back to the front at this time. */
export async function resumeAt(iso) {
  setClock(iso);
  const { calls, results } = AppState.addEventListener.mock;
  const isLive = (index) => results[index].value.remove.mock.calls.length === 0;
  const listeners = calls.filter(([event], index) => event === 'change' && isLive(index));
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
}

export const press = async (name) => {
  const control = await screen.findByLabelText(name);
  await act(async () => void fireEvent.press(control));
};
export const type = (name, text) => fireEvent.changeText(screen.getAllByLabelText(name).at(-1), text);
export const valueOf = (name) => screen.getByLabelText(name).props.value;
export const shown = (name) => screen.getByLabelText(name).props.accessibilityValue.text;

export async function openForm(noun) {
  await press(`Log ${noun}`);
  await screen.findByLabelText('Save');
}

export async function edit(event) {
  await act(async () => openEntry({ childId: event.childId, event }));
  await screen.findByLabelText('Save');
}

export const closed = () => waitFor(() => expect(screen.queryByLabelText('Save')).toBeNull());

export async function save() {
  await press('Save');
  await closed();
}

export const storedEvents = () => currentDiary().read((sql) => selectRecords(sql, 'events', 'ORDER BY rowid'));

/** Picks `2027-01-06` or `03:10` in the platform's picker, and gives what that picker was opened with. */
export async function pick(name, value) {
  const mode = value.includes(':') ? 'time' : 'date';
  const timestamp = Date.parse(mode === 'time' ? `2000-01-01T${value}Z` : `${value}T12:00Z`);
  if (Platform.OS === 'android') {
    const open = androidDialog(mode).mockResolvedValue({ action: `${mode}SetAction`, timestamp });
    await press(name);
    return open.mock.lastCall[0];
  }
  await press(name);
  const wheels = screen.UNSAFE_getByProps({ displayIOS: 'spinner' });
  const opened = { value: wheels.props.date, timeZoneName: wheels.props.timeZoneName };
  act(() => wheels.props.onChange({ nativeEvent: { timestamp } }));
  await press('Done');
  return opened;
}
