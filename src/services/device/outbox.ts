// Phones only: files in the cache. The outbox is the folder that holds one while another app reads it.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export const outbox = () => new Directory(Paths.cache, 'outbox');

/** Each file has a folder of its own, so that a later one of the same name cannot replace it while it is read. */
export function stageFile(name: string, bytes: Uint8Array): File {
  const folder = new Directory(outbox(), randomUUID());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  return file;
}

/** Deletes a file that a library left in the cache. */
export function discardTemporary(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It has gone already, or lies outside the folder that Expo Go allows. The system clears caches in time.
  }
}

/** For `catch`: Expo reports a dialog that the user closed as an error with a code. */
export const ignoring =
  (code: string) =>
  (error: { code?: string }): undefined => {
    if (error.code !== code) throw error;
  };
