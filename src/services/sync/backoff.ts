import { MINUTE } from '../../../domain/time/calendar';
import { ApiError } from '../api/client';

const FIRST_MS = 2000;

/** Doubles with each failure. The random part keeps phones from returning to a server all at once. */
export const backoffMs = (failures: number, mostMs = 5 * MINUTE) =>
  Math.min(mostMs, FIRST_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

/** The wait that the server asked for, or 0. */
export const askedWaitMs = (error: unknown) => (error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0);
