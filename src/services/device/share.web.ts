import { TapNeededError, type OutgoingFile } from '../documents/outgoingFile';

const DOWNLOAD_GRACE_MS = 60_000;

const fileOf = ({ name, mimeType, bytes }: OutgoingFile) => new File([bytes as BlobPart], name, { type: mimeType });

function download(file: File): boolean {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return true;
}

/** Opens the browser's share sheet where it takes such files, and downloads the file elsewhere. */
export async function shareFile(outgoing: OutgoingFile): Promise<boolean> {
  const file = fileOf(outgoing);
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  // Read first, since `share` uses the tap up.
  const tapIsFresh = navigator.userActivation?.isActive;
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    const { name } = error as DOMException;
    // The user closed the sheet, or an earlier one is still open.
    if (name === 'AbortError' || name === 'InvalidStateError') return false;
    if (name === 'NotAllowedError' && tapIsFresh === false) throw new TapNeededError();
    return download(file);
  }
}

/** Unlike a phone's sheet, a browser's says when it was cancelled. */
export const SAVING_IS_CERTAIN = true;

/** On an iPhone or iPad, Save to Files is in the share sheet, as it is in the phone app. */
export async function saveFile(file: OutgoingFile): Promise<boolean> {
  const isIos = 'standalone' in navigator && navigator.maxTouchPoints > 0;
  return isIos ? shareFile(file) : download(fileOf(file));
}

/** A browser keeps no copies. */
export function sweepSharedFiles(): void {}
