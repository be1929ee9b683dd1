import { Suspense, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Holds a screen's place while its code loads. */
export default function ScreenFrame({ children }: PropsWithChildren) {
  return <Suspense fallback={<View className="flex-1 bg-screen" />}>{children}</Suspense>;
}
