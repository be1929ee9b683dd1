/** A file for `FormData`. A phone's Blob cannot be made from bytes, but Expo's fetch sends whatever has `bytes()`. */
export const formFile = (name: string, type: string, bytes: Uint8Array<ArrayBuffer>): Blob =>
  ({ name, type, bytes: async () => bytes }) as unknown as Blob;
