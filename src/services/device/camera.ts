import { Camera, CameraView } from 'expo-camera';

import type { PhotoSource } from '../photos/importPhoto';

export type CameraAccess = 'granted' | 'denied' | 'missing';

/** Asks the first time, and afterwards gives the answer that stands. */
export async function askForCamera(): Promise<CameraAccess> {
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

export const takePicture = (camera: CameraView): Promise<PhotoSource> => camera.takePictureAsync({ quality: 0.9 });
