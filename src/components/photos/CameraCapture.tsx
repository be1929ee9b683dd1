import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { takePicture } from '../../services/device/camera';
import type { PhotoSource } from '../../services/photos/importPhoto';
import ErrorText from '../ui/ErrorText';
import IconButton from '../ui/IconButton';
import Tap from '../ui/Tap';
import FullScreen from './FullScreen';

interface CameraCaptureProps {
  onDone: (result: PhotoSource | 'failed' | null) => void;
}

export default function CameraCapture({ onDone }: CameraCaptureProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [facing, setFacing] = useState<CameraType>('back');
  const shoot = useAction(
    async () => camera.current && onDone(await takePicture(camera.current)),
    () => t('photos:problem.notTaken'),
  );
  const waiting = !ready || shoot.busy;

  return (
    <FullScreen title={t('photos:camera')} onClose={() => onDone(null)}>
      <CameraView
        // In a browser one view keeps its first camera running, and many phones then refuse the second.
        key={Platform.OS === 'web' ? facing : undefined}
        ref={camera}
        facing={facing}
        onCameraReady={() => setReady(true)}
        onMountError={() => onDone('failed')}
        style={{ flex: 1 }}
      />
      <View className="items-center gap-3 p-5">
        <ErrorText message={shoot.error} />
        <View className="flex-row items-center gap-8 pl-20">
          <Tap
            aria-label={t('photos:shutter')}
            disabled={waiting}
            onPress={shoot.run}
            className="h-18 w-18 rounded-full border-2 border-action p-1"
          >
            <View className={`flex-1 rounded-full ${waiting ? 'bg-line' : 'bg-action'}`} />
          </Tap>
          <IconButton
            filled
            icon="camera-flip-outline"
            label={t('photos:switchCamera')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </View>
    </FullScreen>
  );
}
