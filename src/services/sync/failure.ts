import { ApiError } from '../api/client';

export type SyncFailure = 'unreachable' | 'server' | 'device';

export function failureOf(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'device';
  return error.code === 'unreachable' || error.code === 'timeout' ? 'unreachable' : 'server';
}
