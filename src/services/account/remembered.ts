import type { Account } from '../../../domain/api/auth';
import { keepText, loadText } from '../device/lastingText';

export interface Remembered {
  /** The account whose diary opens at launch. */
  current: Account | null;
  /** Every account that has a diary on this device. */
  held: Account[];
}

const KEY = 'accounts';

export const loadAccounts = async (): Promise<Remembered> => ({
  current: null,
  held: [],
  ...(JSON.parse((await loadText(KEY)) ?? '{}') as Partial<Remembered>),
});

async function update(change: (before: Remembered) => Partial<Remembered>): Promise<void> {
  const before = await loadAccounts();
  await keepText(KEY, JSON.stringify({ ...before, ...change(before) }));
}

export const rememberCurrent = (current: Account | null) => update(() => ({ current }));

export const rememberHeld = (account: Account) =>
  update(({ held }) => ({ held: [...held.filter(({ id }) => id !== account.id), account] }));

export const forgetHeld = (isGone: (account: Account) => boolean) =>
  update(({ held }) => ({ held: held.filter((account) => !isGone(account)) }));
