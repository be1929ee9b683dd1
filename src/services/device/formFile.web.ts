export const formFile = (name: string, type: string, bytes: Uint8Array<ArrayBuffer>): Blob =>
  new File([bytes], name, { type });
