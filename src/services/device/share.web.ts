import type { OutgoingFile } from '../documents/outgoingFile';

const DOWNLOAD_GRACE_MS = 60_000;

const fileOf = ({ name, mimeType, bytes }: OutgoingFile) => new File([bytes as BlobPart], name, { type: mimeType });

export async function saveFile(file: OutgoingFile): Promise<boolean> {
  const href = URL.createObjectURL(fileOf(file));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return true;
}

/** Opens the browser's share sheet where it takes such files, and downloads the file elsewhere. */
export async function shareFile(file: OutgoingFile): Promise<boolean> {
  const files = [fileOf(file)];
  if (!navigator.canShare?.({ files })) return saveFile(file);
  try {
    await navigator.share({ files });
    return true;
  } catch (error) {
    // A browser refuses the sheet once the tap is a few seconds old.
    return (error as DOMException).name === 'AbortError' ? false : saveFile(file);
  }
}

/** A browser keeps no copies. */
export function sweepSharedFiles(): void {}
