import { openDatabaseAsync } from 'expo-sqlite';

import type { claimStorage as onPhones } from './storageClaim';

const LOCK = 'diary';
const SQLITE_FOLDER = 'expo-sqlite';
const RELOADED_TO_WAIT = 'reloaded-to-wait';
const LONGEST_WAIT_MS = 15_000;
const untilTheTabCloses = () => new Promise<never>(() => {});

/** A page's lock goes with the page, but its SQLite worker, if busy, keeps the files for some seconds more. */
async function untilFilesAreFree(): Promise<void> {
  const worker = new Worker('/files-free.js');
  await new Promise((answered) => {
    worker.onmessage = worker.onerror = answered;
    worker.postMessage({ name: SQLITE_FOLDER, mostMs: LONGEST_WAIT_MS });
  });
  worker.terminate();
}

/** SQLite's files can be open in one tab at a time, so a second tab explains itself and waits for its turn. */
export const claimStorage: typeof onPhones = (onObstacle) =>
  new Promise((claimed) => {
    if (!window.isSecureContext) return onObstacle('insecure');
    const hold = () => {
      claimed();
      return untilTheTabCloses();
    };
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onObstacle('otherTab');
      return navigator.locks.request(LOCK, hold);
    });
  });

/**
 * Starts SQLite's worker, which takes the files, without waiting to know which diary is wanted. A worker that fails to
 * take them cannot try again, so the page is loaded once more, and then waits for them first.
 */
export async function startStorage(): Promise<void> {
  const isSecondTry = sessionStorage.getItem(RELOADED_TO_WAIT) !== null;
  sessionStorage.removeItem(RELOADED_TO_WAIT);
  if (isSecondTry) await untilFilesAreFree();
  try {
    await (await openDatabaseAsync(':memory:')).closeAsync();
  } catch (error) {
    if (isSecondTry) throw error;
    sessionStorage.setItem(RELOADED_TO_WAIT, '');
    location.reload();
    await untilTheTabCloses();
  }
}
