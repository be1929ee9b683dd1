import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../ui/IconButton';
import FullScreen from './FullScreen';
import Photo from './Photo';

interface PhotoViewerProps {
  ids: string[];
  first: number;
  onClose: () => void;
}

export default function PhotoViewer({ ids, first, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const [steps, setSteps] = useState(first);
  const index = steps % ids.length;
  const id = ids[index];
  if (!id) return null;
  const title = t('photos:numbered', { number: index + 1, total: ids.length });
  return (
    <FullScreen title={title} onClose={onClose}>
      <Photo id={id} label={title} whole roomy className="flex-1" />
      {ids.length > 1 ? (
        <View className="flex-row justify-center gap-6 py-4">
          <IconButton
            filled
            icon="chevron-left"
            label={t('photos:previous')}
            onPress={() => setSteps(index + ids.length - 1)}
          />
          <IconButton filled icon="chevron-right" label={t('photos:next')} onPress={() => setSteps(index + 1)} />
        </View>
      ) : null}
    </FullScreen>
  );
}
