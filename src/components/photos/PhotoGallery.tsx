import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../ui/Icon';
import Tap from '../ui/Tap';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';

interface PhotoGalleryProps {
  ids: string[];
  /** In a form: the photos are small, and each can be removed. */
  onRemove?: (id: string) => void;
}

/** A record's photos. A tap shows one at full size. */
export default function PhotoGallery({ ids, onRemove }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [viewed, setViewed] = useState<number | null>(null);
  if (ids.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {ids.map((id, index) => {
        const place = { number: index + 1, total: ids.length };
        return (
          <View key={id} className={onRemove ? 'w-[104px]' : 'grow basis-2/5'}>
            <Tap aria-label={t('photos:view', place)} onPress={() => setViewed(index)} className="rounded-entry">
              <Photo
                id={id}
                label={t('photos:numbered', place)}
                roomy
                className={`w-full rounded-entry ${onRemove ? 'min-h-[104px]' : 'aspect-[4/3]'}`}
              />
            </Tap>
            {onRemove ? (
              <Tap
                aria-label={t('photos:remove', place)}
                onPress={() => onRemove(id)}
                className="absolute right-0 top-0 h-12 w-12 items-end rounded-entry p-1.5"
              >
                <View className="rounded-full bg-deep/80 p-1">
                  <Icon name="close" tone="ink" />
                </View>
              </Tap>
            ) : null}
          </View>
        );
      })}
      {viewed === null ? null : <PhotoViewer ids={ids} first={viewed} onClose={() => setViewed(null)} />}
    </View>
  );
}
