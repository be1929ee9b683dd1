// Jest lays nothing out. These tests send what a phone sends, and check what the app asks of its layout in return.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openForm } from '../../../test/entryForms';
import { aChild } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const KEYBOARD = 336;

async function moveKeyboard(way, covered) {
  // Android has no event before the keyboard moves, and leaves the navigation bar out of its height.
  const [events, height] = Platform.OS === 'ios' ? [['Will', 'Did'], covered] : [['Did'], covered - INSETS.bottom];
  const endCoordinates = { screenX: 0, screenY: WINDOW.height - covered, width: WINDOW.width, height };
  for (const when of events) {
    await act(async () => DeviceEventEmitter.emit(`keyboard${when}${way}`, { endCoordinates, duration: 0 }));
  }
}

const layOut = (view, layout) => act(async () => view.props.onLayout({ nativeEvent: { layout }, persist() {} }));
const styleOf = (view) => StyleSheet.flatten(view.props.style);
const hostOf = (view) => view.find(({ type }) => typeof type === 'string');
const around = (view, matches) => (matches(view.parent) ? view.parent : around(view.parent, matches));
const frameOf = (view) => hostOf(around(view, ({ type }) => type === KeyboardAvoidingView));
const scrollerOf = (view) => around(view, ({ type }) => type === ScrollView);

beforeEach(() => useSafeAreaInsets.mockReturnValue(INSETS));
afterEach(() => moveKeyboard('Hide', 0));

test.each([
  ['the sheet', 'today', 'dialog'],
  ['a screen', 'child', 'main'],
])('%s ends at the keyboard, with no gap for the home bar beneath it', async (_frame, path, role) => {
  await renderApp(path, { children: [aChild()] });
  if (role === 'dialog') await openForm('diaper');
  const content = around(
    await screen.findByLabelText('Save'),
    ({ type, props }) => type === 'View' && props.role === role,
  );
  const frame = frameOf(content);
  const gaps = () => [styleOf(frame).paddingBottom, styleOf(content).paddingBottom];
  await layOut(frame, WINDOW);

  await moveKeyboard('Show', KEYBOARD);
  expect(gaps()).toEqual([KEYBOARD, 0]);
  await moveKeyboard('Hide', 0);
  expect(gaps()).toEqual([0, INSETS.bottom]);
});

test.each([
  ['the sheet', 'today', 'Note'],
  ['a screen', 'child', 'Name'],
])('%s scrolls to the focused field once the layout has made room for the keyboard', async (_frame, path, label) => {
  await renderApp(path, { children: [aChild()] });
  if (path === 'today') await openForm('diaper');
  const input = await screen.findByLabelText(label);
  const scroller = scrollerOf(input);
  const { scrollTo, measureLayout } = scroller.instance;
  measureLayout.mockImplementation((_content, answer) => answer(20, 400, 350, 80));
  await layOut(scroller, { height: 600 });
  scrollTo.mockClear();

  fireEvent(input, 'focus');
  await moveKeyboard('Show', KEYBOARD);
  expect(scrollTo).not.toHaveBeenCalled();
  await layOut(scroller, { height: 300 });
  // Its end, a row of suggestions and a margin are in sight.
  expect(scrollTo.mock.calls).toEqual([[{ y: 400 + 80 + 88 + 16 - 300, animated: false }]]);

  fireEvent(input, 'blur');
  await layOut(scroller, { height: 200 });
  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('a note that is taller than the room left, with only its edge in sight, is scrolled to fill it', async () => {
  await renderApp('today', { children: [aChild()] });
  await openForm('diaper');
  const input = await screen.findByLabelText('Note');
  const scroller = scrollerOf(input);
  const { scrollTo, measureLayout } = scroller.instance;
  measureLayout.mockImplementation((_content, answer) => answer(20, 65, 350, 80));
  await layOut(scroller, { height: 300 });
  fireEvent(input, 'focus');
  scrollTo.mockClear();

  await moveKeyboard('Show', KEYBOARD);
  await layOut(scroller, { height: 70 });
  expect(scrollTo.mock.calls).toEqual([[{ y: 65, animated: false }]]);
});

test('a form’s main action leaves the scrolling content while the keyboard is up', async () => {
  await renderApp('sign-in');
  const content = within(scrollerOf(await screen.findByLabelText('E-mail')));
  await moveKeyboard('Show', KEYBOARD);
  expect(content.queryByLabelText('Send code')).toBeNull();
  await act(async () => fireEvent.press(screen.getByLabelText('Send code')));
  expect(content.getByText(/Enter an e-mail address/)).toBeVisible();
  await moveKeyboard('Hide', 0);
  expect(content.getByLabelText('Send code')).toBeVisible();
});

test('the sheet puts away a keyboard that was up before it, which it could not make room for', async () => {
  await renderApp('today', { children: [aChild()] });
  await screen.findByLabelText('Log diaper');
  await moveKeyboard('Show', KEYBOARD);
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await openForm('diaper');
  expect(dismiss).toHaveBeenCalled();
});
