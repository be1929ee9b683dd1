import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { loadAsync } from 'expo-font';

import { NewerDatabaseError } from '../../db/migrations/migrate';
import { loadAccounts } from '../../services/account/remembered';
import { sweepSharedFiles } from '../../services/device/share';
import { claimStorage, startStorage, type StorageObstacle } from '../../services/device/storageClaim';
import { fontFiles } from '../../theme/fonts';
import { loadSettings, settingsChanged } from '../settings';
import { addSlice, store } from '../store';
import { openFirstDiary, startRevoking } from './accounts';
import { startPlatform } from './platform';
import { startSync } from './sync';

type Phase = 'starting' | 'opening' | 'ready' | 'newer' | 'unopened' | StorageObstacle;

const slice = createSlice({
  name: 'launch',
  initialState: 'starting' as Phase,
  reducers: { reached: (_phase, { payload }: PayloadAction<Phase>) => payload },
});

export const useLaunchPhase = addSlice(slice).useValue;

const reach = (phase: Phase) => void store.dispatch(slice.actions.reached(phase));

export async function launch(): Promise<void> {
  try {
    await claimStorage(reach);
    const opening = startStorage().then(openFirstDiary);
    // Its failure is heard below.
    opening.catch(() => undefined);
    const [settings, { current }] = await Promise.all([loadSettings(), loadAccounts()]);
    // A browser that is killed may lose the latest settings, though never the account.
    store.dispatch(settingsChanged({ ...settings, ...(current && { welcomed: true }) }));
    // Without its fonts the app still works, in the system's.
    const fonts = loadAsync(fontFiles).catch(() => undefined);
    await Promise.race([fonts, opening.then(() => fonts)]);
    reach('opening');
    await opening;
  } catch (error) {
    return reach(error instanceof NewerDatabaseError ? 'newer' : 'unopened');
  }
  reach('ready');
  startPlatform();
  startSync();
  startRevoking();
  sweepSharedFiles();
}
