import { ApiError } from '../api/client';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '1.2.3' } } }));

// The SDK starts an interval as it loads, which would keep Jest from ending.
jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
const { addBreadcrumb, close, getClient } = require('@sentry/react-native');
const { startSentry } = require('./sentry');

const SECRET = 'Imogen had hives after peanut';
const sent = jest.fn();
let report;

beforeAll(() => {
  // In development the SDK would ask Metro about each frame.
  globalThis.__DEV__ = false;
  globalThis.fetch = sent;
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(() => undefined);
  jest.spyOn(ErrorUtils, 'setGlobalHandler');
  report = startSentry('http://key@127.0.0.1:1/1');
});
beforeEach(() => sent.mockReset().mockResolvedValue({ status: 200, headers: new Headers() }));
afterAll(() => close());

async function lastReport() {
  await getClient().flush(5000);
  const { body } = sent.mock.calls.at(-1)[1];
  expect(body).not.toMatch(/Imogen|hives|peanut/);
  return JSON.parse(body.split('\n').at(-1));
}

test('a failed sync is reported by its status and code, with no message, cause or breadcrumb', async () => {
  addBreadcrumb({ category: 'console', message: SECRET });
  report(Object.assign(new ApiError(500, 'serverFault', SECRET), { cause: new Error(SECRET) }), 'sync');
  const { tags, exception, release } = await lastReport();
  expect(release).toBe('1.2.3');
  expect(tags).toMatchObject({ source: 'sync', status: '500', code: 'serverFault' });
  expect(exception.values[0].type).toBe('ApiError');
  expect(exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
});

test('an unhandled error is reported, and a note that looks like a stack is not', async () => {
  const [handle] = ErrorUtils.setGlobalHandler.mock.calls.at(-1);
  const lines = [
    "at Imogen's nursery (hives:10:30)",
    'at hives (https://example.org/rash:10:30)',
    'Imogen@nap/cot:1:30',
  ];
  await handle(new TypeError(['Bad note', ...lines, SECRET].join('\n    ')), false);
  expect(await lastReport()).toMatchObject({
    tags: { source: 'unhandled' },
    exception: { values: [{ type: 'TypeError' }] },
  });
});

test('a thrown record is reported without its fields', async () => {
  report({ note: SECRET, name: 'Imogen' }, 'render');
  expect((await lastReport()).tags.source).toBe('render');
});

test('an unreachable Sentry is silent', async () => {
  const complaints = jest.spyOn(console, 'error');
  sent.mockRejectedValue(new TypeError('Network request failed'));
  report(new RangeError(SECRET), 'sync');
  await lastReport();
  expect(complaints).not.toHaveBeenCalled();
});
