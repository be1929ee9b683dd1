import { setTimeout as sleep } from 'node:timers/promises';

/** Tries `check` until it stops throwing. It gives up short of a hold's end, so that only a notice can pass it. */
export async function eventually(check) {
  for (let tries = 0; tries < 1000; tries++) {
    try {
      return await check();
    } catch {
      await sleep(15);
    }
  }
  return check();
}
