import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const storageKey = (name: string) => `content:${name}`;

/** The saved copy, or nothing if there is none that this version of the app can read. */
export const readCached = <Content>(name: string, schema: z.ZodType<Content>): Promise<Content | undefined> =>
  AsyncStorage.getItem(storageKey(name))
    .then((json) => schema.parse(JSON.parse(json ?? 'null')))
    .catch(() => undefined);

export const writeCached = (name: string, content: unknown): Promise<void> =>
  AsyncStorage.setItem(storageKey(name), JSON.stringify(content));
