/** How long the app waits for a call that carries little. */
export const TIMEOUT_MS = 15_000;

/** What the slowest link that is served, 64 kbit/s, carries in a second. */
const BYTES_A_SECOND = 8000;

/** The time that a body is given to travel, on top of the call's own. */
export const travelMs = (bytes: number): number => Math.floor(bytes / BYTES_A_SECOND) * 1000;

/** The longest that the server holds a wait for news. Proxies commonly cut a silent request at 30 or 60 s. */
export const HOLD_MS = 25_000;
