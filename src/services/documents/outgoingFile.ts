export interface OutgoingFile {
  /** With its extension, which decides the type on phones. Make it with `safeFileName`. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}
