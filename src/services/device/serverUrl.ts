import Constants from 'expo-constants';

/** The computer that serves the app during development also runs the server. */
const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverUrl: string =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`;
