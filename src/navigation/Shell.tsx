import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';

import DialogHost from '../components/shell/DialogHost';
import ToastHost from '../components/shell/ToastHost';
import Trouble from '../components/shell/Trouble';
import { useQuestion } from '../store/dialog';
import { useLaunchPhase } from '../store/startup/launch';
import { fontFiles } from '../theme/fonts';
import RootNavigator from './RootNavigator';

/** The screens, with the dialog and toasts above them, once the diary is open. */
export default function Shell() {
  const phase = useLaunchPhase();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const asking = useQuestion() !== null;
  const waiting = phase === 'opening' || !(fontsLoaded || fontError);

  useEffect(() => {
    if (!waiting) void hideAsync();
  }, [waiting]);

  if (waiting) return <View className="flex-1 bg-screen" />;
  if (phase !== 'ready') return <Trouble reason={phase} onRetry={phase === 'unopened' ? reloadAppAsync : undefined} />;
  return (
    <>
      <View className="flex-1" aria-hidden={asking}>
        <RootNavigator />
        <ToastHost />
      </View>
      <DialogHost />
    </>
  );
}
