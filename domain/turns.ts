/** Gives a function that runs each piece of work once the one before it has ended, however that ended. */
export function takeTurns() {
  let queue: Promise<unknown> = Promise.resolve();
  return function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  };
}
