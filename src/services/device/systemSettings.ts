import { openSettings } from 'expo-linking';

/** Opens the app's page in the phone's Settings. Null where there is no such page to open. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
