import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { AFTER_LAUNCH_MS } from '../../config/launch';
import type { Diary } from '../../db/connection';
import { reportError } from '../../services/crashes/reportError';
import { currentDiary, onDiarySwitch } from '../../services/currentDiary';
import { currentSession, onSessionChange } from '../../services/currentSession';
import { purgeDiary } from '../../services/sync/purge';
import { setInFront, syncSession, wakeSync } from '../sync';

// A purge that was cut short by a change of account is simply done next time.
const purge = (diary: Diary) =>
  purgeDiary(diary, Date.now()).catch((error: unknown) => diary === currentDiary() && reportError(error, 'purge'));

/** Runs once, after the diary has opened. */
export function startSync(): void {
  setInFront(AppState.currentState !== 'background');
  syncSession(currentSession());
  onSessionChange(syncSession);
  setTimeout(() => purge(currentDiary()), AFTER_LAUNCH_MS);
  onDiarySwitch(purge);

  AppState.addEventListener('change', (state) => {
    if (state === 'background') setInFront(false);
    if (state !== 'active') return;
    setInFront(true);
    void purge(currentDiary());
  });

  // A request that is held on one network is not answered on the next.
  let network: string | undefined;
  NetInfo.addEventListener(({ isConnected, type }) => {
    if (isConnected && network !== undefined && network !== type) wakeSync();
    network = isConnected === false ? 'none' : type;
  });
}
