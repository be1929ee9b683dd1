// Phones only: the cache folder that holds a file while another app reads it.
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

/** Reads a library's temporary file and deletes it. */
export async function takeBytes(file: File): Promise<Uint8Array> {
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** For `catch`: Expo reports a dialog that the user closed as an error with a code. */
export const ignoring =
  (code: string) =>
  (error: { code?: string }): undefined => {
    if (error.code !== code) throw error;
  };
