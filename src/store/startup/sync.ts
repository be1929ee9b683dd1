/** Runs once, after the diary has opened. */
export function startSync(): void {}
