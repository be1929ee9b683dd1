import type { claimStorage as onPhones } from './storageClaim';

const LOCK = 'diary';
const SQLITE_FOLDER = 'expo-sqlite';
const LONGEST_WAIT_MS = 15_000;
const untilTheTabCloses = () => new Promise<never>(() => {});

/** A page's lock goes with the page, but its SQLite worker, if busy, keeps the files for some seconds more. */
async function untilFilesAreFree(): Promise<void> {
  // With no folder yet, this throws, and a first visit is spared the worker.
  await (await navigator.storage.getDirectory()).getDirectoryHandle(SQLITE_FOLDER);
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
      // Whatever else is wrong with the storage is found, and said, when the diary is opened.
      untilFilesAreFree().then(claimed, () => claimed());
      return untilTheTabCloses();
    };
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onObstacle('otherTab');
      return navigator.locks.request(LOCK, hold);
    });
  });
