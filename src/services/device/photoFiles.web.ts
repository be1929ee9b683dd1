import { createStore, del, get, keys, set } from 'idb-keyval';

import { announcePhoto } from './photoArrivals';
import type { PhotoFiles } from './photoFiles';

const blobs = createStore('photos', 'files');
const keyOf = (diary: string, id: string) => `${diary}/${id}`;
const blobOf = (diary: string, id: string) => get<Blob>(keyOf(diary, id), blobs);

// A stored blob stays on disk, so keeping its address costs no memory, and lets the browser reuse the decoded picture.
const addresses = new Map<string, string>();

function forgetAddress(key: string): void {
  const address = addresses.get(key);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(key);
}

export const photoFiles: PhotoFiles = {
  async read(diary, id) {
    const blob = await blobOf(diary, id);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  async write(diary, id, bytes) {
    await set(keyOf(diary, id), new Blob([bytes.slice()], { type: 'image/jpeg' }), blobs);
    forgetAddress(keyOf(diary, id));
    announcePhoto(id);
  },
  has: async (diary, id) => (await blobOf(diary, id)) !== undefined,
  async list(diary) {
    const prefix = keyOf(diary, '');
    return (await keys<string>(blobs)).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },
  async remove(diary, id) {
    await del(keyOf(diary, id), blobs);
    forgetAddress(keyOf(diary, id));
  },
  async uri(diary, id) {
    const key = keyOf(diary, id);
    const blob = addresses.has(key) ? undefined : await blobOf(diary, id);
    if (blob && !addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
    return addresses.get(key) ?? null;
  },
};
