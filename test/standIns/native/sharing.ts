// expo-sharing.
import { allowedPath, isAndroid, read, refusal } from './disk';
import { phone } from './phone';

const TYPES = { pdf: 'application/pdf', png: 'image/png', zip: 'application/zip' };

let sheetIsOpen = false;

export async function shareAsync(uri, options = {}) {
  if (sheetIsOpen) {
    if (isAndroid) throw refusal('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
    // iOS presents nothing, and never answers.
    return new Promise(() => {});
  }
  if (!uri.startsWith('file:')) throw refusal('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
  const path = allowedPath(uri);
  const name = path.split('/').at(-1);
  // iOS goes by the extension alone.
  const mimeType = (isAndroid && options.mimeType) || TYPES[name.split('.').at(-1)];
  phone.shared.push({ name, mimeType, bytes: read(path), path });
  sheetIsOpen = true;
  await phone.sheetCloses;
  sheetIsOpen = false;
}
