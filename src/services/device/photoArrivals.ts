const listeners = new Set<(id: string) => void>();

/** Tells of each photo file once it is written, whether by the camera, sync or a restore. */
export function onPhotoArrival(listener: (id: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const announcePhoto = (id: string): void => listeners.forEach((listener) => listener(id));
