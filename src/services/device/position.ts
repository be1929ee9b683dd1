import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Point } from '../../../domain/content/schemas';

export type Position = Point | 'denied' | 'unavailable';

/** Indoors, a phone can wait for a fix without end. */
const PATIENCE_MS = 10_000;

/** Asks for permission if it may, then for where the device is. */
export async function findPosition(): Promise<Position> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const fix = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), PATIENCE_MS))),
    ]);
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
