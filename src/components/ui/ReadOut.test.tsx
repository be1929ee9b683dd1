import { act, render, screen } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { closed, openForm, pick, press, setClock } from '../../../test/entryForms';
import { aChild } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { toast } from '../../services/toast';
import { ask } from '../../store/dialog';
import ErrorText from './ErrorText';
import Notice from './Notice';
import Txt from './Txt';

// Today shows a notice that the test can change, as a sync would from behind.
const mockNews = { text: '', listeners: new Set() };
function MockNews() {
  const subscribe = (listener) => (mockNews.listeners.add(listener), () => mockNews.listeners.delete(listener));
  const text = useSyncExternalStore(subscribe, () => mockNews.text);
  return text ? <Notice message={text} /> : null;
}
jest.mock('../sync/SyncNotice', () => ({ __esModule: true, default: () => <MockNews /> }));

function report(text) {
  mockNews.text = text;
  act(() => mockNews.listeners.forEach((listener) => listener()));
}

let heard;
beforeEach(() => {
  heard = [];
  mockNews.text = '';
  AccessibilityInfo.announceForAccessibility.mockImplementation((words) => heard.push(words));
  AccessibilityInfo.announceForAccessibilityWithOptions.mockImplementation((words) => heard.push(words));
});

test.each([
  ['a notice', (text) => <Notice message={text} />],
  ['a notice of danger', (text) => <Notice tone="danger" message={text} />],
  ['an error', (text) => <ErrorText message={text} />],
  ['a status', (text) => <Txt role="status">{text}</Txt>],
])('%s is read out as it appears and as it changes, once each', async (_kind, draw) => {
  render(draw('Syncing'));
  await screen.findByText('Syncing');
  screen.rerender(draw('Syncing'));
  screen.rerender(draw('Up to date'));
  expect(heard).toEqual(['Syncing', 'Up to date']);
});

test('a live text is read out whole when it changes, and a plain one never', () => {
  const count = (held) => (
    <>
      <Txt>{held}</Txt>
      <Txt aria-live="polite">
        {held} of <Txt variant="strong">5</Txt>
      </Txt>
    </>
  );
  render(count(1));
  screen.rerender(count(2));
  expect(heard).toEqual(['2 of 5']);
});

test('news waits its turn, so that it cuts nothing off', () => {
  render(<Notice message="Offline" />);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Offline', { queue: true });
});

describe('in the app', () => {
  beforeEach(async () => {
    setClock('2027-03-28T12:00:00Z');
    await renderApp('today', { children: [aChild()] });
    await screen.findByLabelText('Log mood');
  });

  test.each([
    ['another tab', () => press('More'), () => press('Today')],
    ['the entry sheet', () => openForm('mood'), () => press('Close').then(closed)],
    ['a question', () => act(async () => void ask({ title: 'Sure?', choices: [] })), () => press('Cancel')],
  ])('behind %s a notice waits, and what has been said is not said again', async (_cover, leave, comeBack) => {
    report('First');
    await leave();
    await comeBack();
    await leave();
    report('Second');
    report('Third');
    expect(heard).toEqual(['First']);
    await comeBack();
    expect(heard).toEqual(['First', 'Third']);
  });

  test('a status inside the sheet is read out, and so is each toast, once', async () => {
    await openForm('mood');
    await pick('Time', '01:30');
    expect(heard).toEqual([expect.stringContaining('01:30')]);
    await act(async () => toast('Saved'));
    await screen.findByText('Saved');
    await act(async () => toast('Saved'));
    expect(heard.slice(1)).toEqual(['Saved', 'Saved']);
  });
});
