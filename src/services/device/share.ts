import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { OutgoingFile } from '../documents/outgoingFile';
import { ignoring, outbox, stageFile } from './outbox';

let sheetIsOpen = false;

/**
 * Offers a file to other apps. False means that it certainly went nowhere. True does not mean that it was sent,
 * since phones report a cancelled sheet as a success.
 */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<boolean> {
  // Android throws on a second call.
  if (sheetIsOpen) return false;
  sheetIsOpen = true;
  try {
    await shareAsync(stageFile(name, bytes).uri, { mimeType, dialogTitle: name });
    return true;
  } finally {
    sheetIsOpen = false;
  }
}

/** Whether true from `saveFile` means that the file was kept. */
export const SAVING_IS_CERTAIN = Platform.OS !== 'ios';

/** Lets the user keep a file, and answers as `shareFile` does. On iOS, Save to Files is in the share sheet. */
export async function saveFile(file: OutgoingFile): Promise<boolean> {
  if (Platform.OS === 'ios') return shareFile(file);
  const folder = await Directory.pickDirectoryAsync().catch(ignoring('ERR_PICKER_CANCELLED'));
  folder?.createFile(file.name, file.mimeType).write(file.bytes);
  return folder !== undefined;
}

/** For launch. A file cannot be deleted when its sheet closes, since the other app may still be reading it. */
export function sweepSharedFiles(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}
