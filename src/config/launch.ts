/** Work that nobody is waiting for keeps out of the first screen's way for this long. */
export const AFTER_LAUNCH_MS = 400;
