import { Directory, File, Paths } from 'expo-file-system';

import { announcePhoto } from './photoArrivals';

/** The JPEG files of each diary, by the diary's name and the photo's id. */
export interface PhotoFiles {
  read(diary: string, id: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** The whole photo is stored, or none of it. */
  write(diary: string, id: string, bytes: Uint8Array): Promise<void>;
  has(diary: string, id: string): Promise<boolean>;
  list(diary: string): Promise<string[]>;
  remove(diary: string, id: string): Promise<void>;
  /** For showing the photo now. Never store it: iOS moves the app's folder on update. */
  uri(diary: string, id: string): Promise<string | null>;
}

const EXTENSION = '.jpg';
const folderOf = (diary: string) => new Directory(Paths.document, 'photos', diary);
const fileOf = (diary: string, id: string) => new File(folderOf(diary), id + EXTENSION);

export const photoFiles: PhotoFiles = {
  async read(diary, id) {
    const file = fileOf(diary, id);
    return file.exists ? file.bytes() : null;
  },
  async write(diary, id, bytes) {
    const folder = folderOf(diary);
    folder.create({ intermediates: true, idempotent: true });
    const unfinished = new File(folder, 'unfinished');
    unfinished.write(bytes);
    unfinished.moveSync(fileOf(diary, id), { overwrite: true });
    announcePhoto(id);
  },
  has: async (diary, id) => fileOf(diary, id).exists,
  async list(diary) {
    const folder = folderOf(diary);
    const names = folder.exists ? folder.list().map((entry) => entry.name) : [];
    return names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
  },
  async remove(diary, id) {
    const file = fileOf(diary, id);
    if (file.exists) file.delete();
  },
  async uri(diary, id) {
    const file = fileOf(diary, id);
    return file.exists ? file.uri : null;
  },
};
