import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../ui/IconButton';
import Txt from '../ui/Txt';

interface FullScreenProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app, the entry sheet included. */
export default function FullScreen({ title, onClose, children }: FullScreenProps) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <View
        className="flex-1 bg-deep"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className="flex-row items-center gap-2 py-2 pl-5 pr-2">
          <Txt variant="title" heading={2} aria-live="polite" className="flex-1">
            {title}
          </Txt>
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Modal>
  );
}
