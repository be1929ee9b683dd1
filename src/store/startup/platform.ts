/** Runs once, after the diary has opened. */
export function startPlatform(): void {}
