import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

/** The system's picker hands over only what is chosen, so the app asks for no access to the library. */
export async function chooseFromLibrary(limit: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets ?? [];
}

/** What was chosen if Android closed the app while its picker was open. It is given once. */
export async function interruptedChoice(): Promise<ImagePickerAsset[]> {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}
