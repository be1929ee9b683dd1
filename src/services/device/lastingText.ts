import AsyncStorage from '@react-native-async-storage/async-storage';

// Small texts that must never fall behind the diary: once a write resolves, it outlasts a crash.

export const loadText = (key: string): Promise<string | null> => AsyncStorage.getItem(key);

export const keepText = (key: string, text: string | null): Promise<void> =>
  text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);
