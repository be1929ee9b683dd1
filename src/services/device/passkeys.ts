import { requireOptionalNativeModule } from 'expo';

/** Expo Go lacks the native module, and the library throws on import without it. */
export const passkeysWork = (): boolean =>
  requireOptionalNativeModule<{ isSupported(): boolean }>('ReactNativePasskeys')?.isSupported() ?? false;
