import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';

import { ApiError } from '../api/client';
import { withoutDiaryText } from './withoutDiaryText';

export function startSentry(dsn: string) {
  init({
    dsn,
    // Sentry would ask its native half, which is turned off below.
    release: Constants.expoConfig?.version,
    beforeSend: withoutDiaryText,
    // Breadcrumbs hold console text, addresses and the labels of what was pressed.
    maxBreadcrumbs: 0,
    // The native SDKs send their own reports, which would not pass through `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
  return (error: unknown, source: string) => {
    const call = error instanceof ApiError && { status: error.status, code: error.code };
    captureException(error, { tags: { source, ...call } });
  };
}
