import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Lets the user choose any file. Its size can be checked before it is read. Null when cancelled. */
export async function pickFile(): Promise<Pick<Blob, 'size' | 'arrayBuffer'> | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  // A browser gives the file itself, and a phone the place of its copy.
  return asset ? (asset.file ?? new File(asset.uri)) : null;
}
