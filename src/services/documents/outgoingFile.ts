export interface OutgoingFile {
  /** With its extension, which decides the type on phones. Make it with `safeFileName`. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A browser opens its share sheet only within a moment of a tap, and making the file took longer. */
export class TapNeededError extends Error {}
