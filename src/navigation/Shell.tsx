import { reloadAppAsync } from 'expo';
import { hideAsync } from 'expo-splash-screen';
import { useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';

import DialogHost from '../components/shell/DialogHost';
import ToastHost from '../components/shell/ToastHost';
import Trouble from '../components/shell/Trouble';
import OutOfSight from '../components/ui/OutOfSight';
import { useSecondTapGuard } from '../services/device/secondTap';
import { useQuestion } from '../store/dialog';
import { useLaunchPhase } from '../store/startup/launch';
import RootNavigator from './RootNavigator';

/** The screens, with the dialog and toasts above them. They are drawn while the diary opens, which saves that time. */
export default function Shell() {
  // A deferred render pauses often, and a browser starts the database's worker only in such a pause.
  const phase = useDeferredValue(useLaunchPhase(), 'starting');
  const asking = useQuestion() !== null;
  const guard = useSecondTapGuard();
  const waiting = phase === 'starting' || phase === 'opening';

  useEffect(() => {
    if (!waiting) void hideAsync();
  }, [waiting]);

  if (phase === 'starting') return <View className="flex-1 bg-screen" />;
  if (phase !== 'ready' && phase !== 'opening') {
    return <Trouble reason={phase} onRetry={phase === 'unopened' ? reloadAppAsync : undefined} />;
  }
  return (
    <View collapsable={false} className="flex-1" {...guard}>
      <View collapsable={false} className="flex-1" aria-hidden={asking} pointerEvents={waiting ? 'none' : 'auto'}>
        <OutOfSight when={asking}>
          <RootNavigator />
        </OutOfSight>
        <ToastHost />
      </View>
      <DialogHost />
    </View>
  );
}
