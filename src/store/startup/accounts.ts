import { startCrashReports } from '../../services/crashes/reportError';
import { resumeAccount } from '../account';

/** Runs before the first screen. */
export async function openFirstDiary(): Promise<void> {
  startCrashReports();
  await resumeAccount();
}
