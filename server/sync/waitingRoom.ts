import { EventEmitter } from 'node:events';

import { HOLD_MS } from '../../domain/api/timeLimits';
import type { Hearer } from '../db/notices';
import { Refusal } from '../errors';

export const WAITS_PER_ACCOUNT = 20;

const EVERYONE = Symbol('everyone');

interface Wait {
  accountId: string;
  deviceId: string;
  /** Says that the caller has hung up. */
  signal: AbortSignal;
  /** Asked at the start, after each notice about the account or the device, and at the end. */
  hasNews: () => Promise<boolean>;
}

/** The requests that this server is holding. They keep no database connection while they wait. */
export interface WaitingRoom extends Hearer {
  /** True as soon as there is news, and false when the time is up. */
  wait(wait: Wait): Promise<boolean>;
  count(accountId: string): number;
  /** Turns away those who wait, and all who come later. */
  close(): void;
}

export function createWaitingRoom(holdMs = HOLD_MS): WaitingRoom {
  const notices = new EventEmitter().setMaxListeners(0);
  const count = (accountId: string) => notices.listenerCount(accountId);
  let closed = false;

  async function wait({ accountId, deviceId, signal, hasNews }: Wait): Promise<boolean> {
    if (count(accountId) >= WAITS_PER_ACCOUNT) {
      throw new Refusal(429, 'tooOften', `An account has at most ${WAITS_PER_ACCOUNT} devices waiting.`, {
        headers: { 'Retry-After': String(Math.ceil(holdMs / 1000)) },
      });
    }
    let resume = () => {};
    let over = false;
    const wake = () => resume();
    const end = () => {
      over = true;
      resume();
    };
    const topics = [accountId, deviceId, EVERYONE];
    const timer = setTimeout(end, holdMs);
    signal.addEventListener('abort', end);
    for (const topic of topics) notices.on(topic, wake);
    try {
      while (!signal.aborted) {
        if (closed) throw new Refusal(503, 'stopping', 'The server is stopping.');
        // Made before the read, so that a commit during the read is not missed.
        const woken = new Promise<void>((resolve) => (resume = resolve));
        if (await hasNews()) return true;
        if (over) break;
        await woken;
      }
      return false;
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      for (const topic of topics) notices.off(topic, wake);
    }
  }

  return {
    wait,
    count,
    hear: (id) => void notices.emit(id),
    hearAll: () => void notices.emit(EVERYONE),
    close() {
      closed = true;
      notices.emit(EVERYONE);
    },
  };
}
