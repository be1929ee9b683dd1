import { Camera, CameraView } from 'expo-camera';

import type { PhotoSource } from '../photos/importPhoto';
import type { CameraAccess } from './camera';

export async function askForCamera(): Promise<CameraAccess> {
  if (!(await CameraView.isAvailableAsync())) return 'missing';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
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
