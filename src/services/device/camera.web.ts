import type { CameraView } from 'expo-camera';

import type { PhotoSource } from '../photos/importPhoto';
import type { CameraAccess } from './camera';

/** Asks the browser itself, since expo-camera reports a camera that is in use as denied. */
export async function askForCamera(): Promise<CameraAccess> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    return (error as DOMException).name === 'NotAllowedError' ? 'denied' : 'missing';
  }
}

/** A browser's camera says that it is ready before it has a frame to give. */
export async function takePicture(camera: CameraView): Promise<PhotoSource> {
  for (let tries = 30; ; tries--) {
    try {
      return await camera.takePictureAsync({ imageType: 'jpg', quality: 0.95 });
    } catch (error) {
      if (tries === 0) throw error;
      await new Promise((later) => setTimeout(later, 100));
    }
  }
}
