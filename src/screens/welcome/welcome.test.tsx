import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { renderApp } from '../../../test/renderApp';
import { keychain } from '../../../test/standIns/secureStore';
import { signOut } from '../../store/account';

const mockPasskeys = { installed: true, isSupported: () => true, get: jest.fn(), create: jest.fn() };
jest.mock('expo-secure-store', () => require('../../../test/standIns/secureStore'));
jest.mock('react-native-passkeys', () => mockPasskeys);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'ReactNativePasskeys' && mockPasskeys.installed ? mockPasskeys : null,
}));

const GRANT = { token: 'the-token', account: { id: randomUUID(), email: 'parent@example.com' } };
const CHALLENGE = { challenge: 'abc', rpId: 'diary.example.com', timeout: 1000, userVerification: 'required' };

/** Answers the two sign-in routes. Sync is unreachable, so a sign-in ends on saying so. */
const calls = jest.fn(async (url, { body }) => {
  if (!url.includes('/auth/')) throw new TypeError('Network request failed');
  const { code, credential } = JSON.parse(body ?? '{}');
  const answer = code || credential ? GRANT : url.endsWith('/passkey') ? CHALLENGE : { delivery: 'mail' };
  return { ok: true, status: 200, headers: new Headers(), json: async () => answer };
});

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

beforeEach(() => {
  globalThis.fetch = calls;
  mockPasskeys.installed = true;
});
afterEach(() => act(() => signOut({ erase: true })));

test('a code signs in, and the token goes to the keychain alone', async () => {
  await renderApp('welcome');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'Parent@example.com ');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123 456');
  await press('Sign in');
  await screen.findByText('Your diary could not be fetched');

  expect([...keychain.values()]).toEqual([
    { value: GRANT.token, options: { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' } },
  ]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(GRANT.token);
  expect(screen.getByRole('button', { name: 'Add a passkey' })).toBeTruthy();
});

test("a passkey signs in with the server's challenge, after a cancelled try", async () => {
  mockPasskeys.get.mockRejectedValueOnce(new Error('UserCancelled')).mockResolvedValueOnce({ id: 'key' });
  await renderApp('welcome');
  await press('Use a passkey');
  await screen.findByText(/^No passkey was used/);
  await press('Use a passkey');
  await screen.findByText('Your diary could not be fetched');
  expect(mockPasskeys.get).toHaveBeenLastCalledWith(CHALLENGE);
  expect(calls.mock.calls.map(([, { body }]) => body)).toContain('{"credential":{"id":"key"}}');
});

test('without the native module, as in Expo Go, e-mail alone is offered', async () => {
  mockPasskeys.installed = false;
  await renderApp('welcome');
  expect(screen.getByRole('button', { name: 'Send code' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
});
