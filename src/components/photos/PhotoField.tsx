import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PHOTO_RULES } from '../../../domain/photoSize';
import { usePhotoIntake, type PhotoIntakeOptions } from '../../hooks/usePhotoIntake';
import { openSystemSettings } from '../../services/device/systemSettings';
import loadLater from '../shell/loadLater';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Notice from '../ui/Notice';
import Txt from '../ui/Txt';
import PhotoGallery from './PhotoGallery';

const CameraCapture = loadLater(() => import('./CameraCapture'));

interface PhotoFieldProps extends PhotoIntakeOptions {
  label: string;
}

export default function PhotoField({ label, ...options }: PhotoFieldProps) {
  const { ids, onChange, max } = options;
  const { t } = useTranslation();
  const intake = usePhotoIntake(options);
  const limits = { max, megabytes: PHOTO_RULES.sourceMegabytes, megapixels: PHOTO_RULES.sourceMegapixels };
  const howToAllow = t(openSystemSettings ? 'photos:allowInSettings' : 'photos:allowInBrowser');
  const count = max > 1 && ids.length > 0 ? t('photos:held', { held: ids.length, max }) : '';

  return (
    <View role="group" aria-label={label} className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Txt variant="label" tone="muted">
          {label}
        </Txt>
        <Txt variant="caption" tone="muted" aria-live="polite">
          {intake.adding ? t('photos:adding') : count}
        </Txt>
      </View>
      <PhotoGallery ids={ids} onRemove={(removed) => onChange(ids.filter((id) => id !== removed))} />
      {intake.hasRoom ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('photos:take')}
            icon="camera-outline"
            disabled={intake.adding}
            onPress={intake.openCamera}
            className="max-w-full grow"
          />
          <Button
            label={t('photos:choose')}
            icon="image-outline"
            busy={intake.adding}
            onPress={intake.choose}
            className="max-w-full grow"
          />
        </View>
      ) : null}
      {intake.hasInterrupted ? (
        <Notice message={t('photos:interrupted')}>
          <Button label={t('photos:addInterrupted')} onPress={() => intake.settleInterrupted(true)} />
          <Button label={t('common:dismiss')} kind="quiet" onPress={() => intake.settleInterrupted(false)} />
        </Notice>
      ) : null}
      {intake.denied ? (
        <Notice tone="danger" message={`${t(`photos:denied.${intake.denied}`)} ${howToAllow}`}>
          {openSystemSettings && <Button label={t('photos:openSettings')} onPress={openSystemSettings} />}
        </Notice>
      ) : null}
      <ErrorText message={intake.problem && t(`photos:problem.${intake.problem}`, limits)} />
      {intake.cameraOpen ? <CameraCapture onDone={intake.closeCamera} /> : null}
    </View>
  );
}
