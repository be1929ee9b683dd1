import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { discardTemporary } from './outbox';

/** Lets the user choose any file. Its size can be checked before it is read, once. Null when cancelled. */
export async function pickFile(): Promise<Pick<Blob, 'size' | 'arrayBuffer'> | null> {
  // Expo Go on Android cannot read the picker's copy, so there the file is read where it is.
  const copied = Platform.OS === 'ios';
  const asset = (await getDocumentAsync({ base64: false, copyToCacheDirectory: copied })).assets?.[0];
  if (!asset) return null;
  // A browser gives the file itself.
  if (asset.file) return asset.file;
  const file = new File(asset.uri);
  return { size: file.size, arrayBuffer: () => file.arrayBuffer().finally(() => copied && discardTemporary(file.uri)) };
}
