import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { revokeSpentTokens } from '../../services/account/spentTokens';
import { startCrashReports } from '../../services/crashes/reportError';
import { resumeAccount } from '../account';

/** Runs before the first screen. */
export async function openFirstDiary(): Promise<void> {
  startCrashReports();
  await resumeAccount();
}

/** Runs once, after the diary has opened. Finishes a sign-out that the server has yet to hear of. */
export function startRevoking(): void {
  // The listener is also told how things stand at the start.
  NetInfo.addEventListener(({ isConnected }) => isConnected !== false && void revokeSpentTokens());
  AppState.addEventListener('change', (state) => state === 'active' && void revokeSpentTokens());
}
