import type { claimStorage as onPhones } from './storageClaim';

const LOCK = 'diary';
const untilTheTabCloses = () => new Promise<never>(() => {});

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
