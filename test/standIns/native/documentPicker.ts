// expo-document-picker.
import { randomUUID } from 'node:crypto';

import { isAndroid, put, SYSTEM_CACHE } from './disk';
import { phone } from './phone';

/** The user's own file. */
export const ORIGINAL = isAndroid
  ? 'content://com.android.providers.downloads.documents/document/msf%3A27'
  : '/private/var/mobile/Library/Mobile Documents/chosen';

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (!phone.chosenDocument) return { canceled: true, assets: null };
  const { name, bytes } = phone.chosenDocument;
  const original = put(ORIGINAL, bytes);
  const uri = copyToCacheDirectory ? put(`${SYSTEM_CACHE}/DocumentPicker/${randomUUID()}`, bytes) : original;
  return { canceled: false, assets: [{ name, uri, size: bytes.length }] };
}
