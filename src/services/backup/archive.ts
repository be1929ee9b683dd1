import JSZip from 'jszip';

import {
  BACKUP_LIMITS,
  BackupRefused,
  checkSize,
  photoPath,
  photosNamedIn,
  readDiaryFile,
  writeDiaryFile,
  type DiaryFile,
} from '../../../domain/backup/diaryFile';
import { eventsCsv } from '../../../domain/backup/eventsCsv';

export interface Backup {
  records: DiaryFile;
  readPhoto(id: string): Promise<Uint8Array | null>;
}

/** Room for a photo's two entries in the zip's own tables. */
const ENTRY_BYTES = 200;

const startsWith = (bytes: Uint8Array, ...start: number[]) => start.every((byte, index) => bytes[index] === byte);

const isJpeg = (bytes: Uint8Array) => startsWith(bytes, 0xff, 0xd8, 0xff);

/** `leftOut` counts photos that are not on this device, are damaged, or would make the zip too large to restore. */
export async function packBackup({ records, readPhoto }: Backup): Promise<{ bytes: Uint8Array; leftOut: number }> {
  const zip = new JSZip();
  let room = BACKUP_LIMITS.archiveBytes;
  for (const [name, text] of [
    ['diary.json', writeDiaryFile(records)],
    ['events.csv', eventsCsv(records)],
  ] as const) {
    const bytes = new TextEncoder().encode(text);
    zip.file(name, bytes, { compression: 'DEFLATE', compressionOptions: { level: 1 } });
    room -= bytes.length + ENTRY_BYTES;
  }
  zip.folder('photos');
  let leftOut = 0;
  for (const id of photosNamedIn(records)) {
    const photo = await readPhoto(id).catch(() => null);
    if (photo && isJpeg(photo) && (room -= photo.length + ENTRY_BYTES) > 0) zip.file(photoPath(id), photo);
    else leftOut++;
  }
  return { bytes: await zip.generateAsync({ type: 'uint8array' }), leftOut };
}

/** JSZip has no public field for the size that an entry says it unpacks to. */
const unpackedSize = (entry: object) =>
  (entry as { _data?: { uncompressedSize?: number } })._data?.uncompressedSize ?? 0;

const openZip = (bytes: Uint8Array, checkCRC32: boolean) =>
  JSZip.loadAsync(bytes, { checkCRC32 }).catch(() => Promise.reject(new BackupRefused({ reason: 'damaged' })));

/** Checks the whole of an exported zip, or of a bare `diary.json`. */
export async function unpackBackup(bytes: Uint8Array): Promise<Backup> {
  if (!startsWith(bytes, 0x50, 0x4b)) return { records: readDiaryFile(bytes), readPhoto: async () => null };

  const listing = await openZip(bytes, false);
  // A zip that was unpacked and packed again has its files in a folder.
  const [diary] = listing.file(/(^|\/)diary\.json$/);
  if (!diary) throw new BackupRefused({ reason: 'noDiaryInside' });
  checkSize(unpackedSize(diary), BACKUP_LIMITS.diaryBytes);
  checkSize(
    Object.values(listing.files).reduce((sum, entry) => sum + unpackedSize(entry), 0),
    BACKUP_LIMITS.archiveBytes,
  );

  const zip = await openZip(bytes, true);
  const folder = diary.name.slice(0, -'diary.json'.length);
  return {
    records: readDiaryFile(await diary.async('uint8array')),
    async readPhoto(id) {
      const photo = await zip.file(folder + photoPath(id))?.async('uint8array');
      if (photo && !isJpeg(photo)) throw new BackupRefused({ reason: 'notAPhoto', file: photoPath(id) });
      return photo ?? null;
    },
  };
}
