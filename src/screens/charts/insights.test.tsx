import { act, fireEvent, screen } from '@testing-library/react-native';

import { aChild, anEvent } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { aReport } from '../../../test/reports';
import { openFile } from '../../../test/standIns/native/madeFiles';
import { phone, savedFiles } from '../../../test/standIns/native/phone';

// The chart library leaves timers running.
beforeEach(() =>
  jest.useFakeTimers({
    now: Date.parse('2026-05-10T12:00:00Z'),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  }),
);
afterEach(() => jest.clearAllTimers());

const child = aChild({ birthDate: '2026-01-01' });
const diary = {
  children: [child],
  events: [
    anEvent(child, 'sleep', { startAt: '2026-05-07T21:00:00+01:00', endAt: '2026-05-08T05:30:00+01:00' }),
    anEvent(child, 'bottle', { startAt: '2026-05-08T09:00:00Z', note: 'Café au lait' }),
    anEvent(child, 'growth', { startAt: '2026-05-08T10:00:00Z', atVisit: true }),
  ],
};

async function layOut(name) {
  const plot = await screen.findByRole('img', { name });
  await act(async () => fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 320, height: 180 } } }));
}

test('History lists a night on both days, and searches', async () => {
  await renderApp('history', diary);
  expect(await screen.findAllByRole('button', { name: /^Sleep,/ })).toHaveLength(2);
  fireEvent.changeText(screen.getByLabelText('Search'), 'kiwi');
  expect(await screen.findByText('No entries match.')).toBeTruthy();
});

test('Charts gives totals as text and draws their bars', async () => {
  await renderApp('charts', diary);
  expect(await screen.findByText(/: 120 ml formula, 5\.5 h sleep$/)).toBeTruthy();
  await layOut(/^Formula, ml/);
  expect(screen.getByText('100')).toBeTruthy();
});

test('Growth plots pounds over age', async () => {
  await renderApp('growth', diary, { units: 'imperial' });
  await layOut('Weight chart: one measurement, 12 lb');
  expect(screen.getByText('11.5')).toBeTruthy();
  expect(screen.getByText('Age in months')).toBeTruthy();
});

test('Reports shows its history, and makes, saves and shares a PDF without an account', async () => {
  await renderApp('reports', {
    ...diary,
    reports: [aReport(child, { status: 'sending', sentTo: 'clinic@example.com' })],
  });
  expect(await screen.findByText(/^Failed to send to clinic@example\.com/)).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Generate PDF' }));
  expect(await screen.findByText(/^PDF ready, with 3 entries/)).toBeTruthy();
  expect(screen.getByText(/^E-mail needs an account/)).toBeTruthy();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save to Files' })));
  const [saved] = savedFiles();
  expect(saved.name).toMatch(/2026.*\.pdf$/);
  expect(openFile('pdf', saved.bytes)).toMatchObject({
    margins: [36, 36, 36, 36],
    text: expect.stringContaining('Café au lait'),
  });
  phone.shared = [];
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share' })));
  expect(phone.shared).toMatchObject([{ name: saved.name, mimeType: 'application/pdf', bytes: saved.bytes }]);
});
