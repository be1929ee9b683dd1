import type { Account } from '../../domain/api/auth';
import type { Diary } from '../db/connection';
import type { Api } from './api/client';

/** An account's calls and its diary come as one, so that no job can send one account's records to another. */
export interface Session {
  account: Account;
  api: Api;
  diary: Diary;
}

let current: Session | null = null;
const listeners = new Set<(session: Session | null) => void>();

/** Null unless signed in with a token that the server has not refused. A job takes it once, at its start. */
export const currentSession = (): Session | null => current;

export function setSession(session: Session | null): void {
  current = session;
  listeners.forEach((listener) => listener(session));
}

export function onSessionChange(listener: (session: Session | null) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
