import { t } from '../i18n/i18n';
import { NoPasskeyError } from '../services/account/calls';
import { ApiError } from '../services/api/client';
import { DeviceFullError, DIARIES_PER_DEVICE } from './account';

const EXPLAINED = [
  'unreachable',
  'timeout',
  'wrongCode',
  'mailFailed',
  'addressRefused',
  'passkeyUnknown',
  'passkeyRefused',
  'tooManyPasskeys',
  'signedOut',
] as const;

/** Why signing in, or a change to the account, did not work. */
export function accountFailureText(error: unknown): string {
  if (error instanceof NoPasskeyError) return t('account:failed.noPasskey');
  if (error instanceof DeviceFullError) return t('account:failed.deviceFull', { limit: DIARIES_PER_DEVICE });
  if (!(error instanceof ApiError)) return t('account:failed.device');
  if (error.status === 429) {
    return t('account:failed.tooOften', { count: Math.ceil((error.retryAfterMs ?? 1) / 60_000) });
  }
  return t(`account:failed.${EXPLAINED.find((code) => code === error.code) ?? 'server'}`);
}
