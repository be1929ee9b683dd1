import { useEffect, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Not a native modal, since iOS shows no share sheet or picker while one of those is closing. */
export default function Overlay({ label, onDismiss, children }: OverlayProps) {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => listener.remove();
  }, [onDismiss]);
  return (
    <View role="dialog" aria-modal aria-label={label} className="absolute inset-0">
      {children}
    </View>
  );
}
