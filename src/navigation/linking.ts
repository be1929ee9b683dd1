import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from '../config/routes';
import { stackRoutes, tabRoutes } from './routes/all';

const pathsOf = (routes: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<RootStackParamList> = {
  // The system hands the app only those web links that name its own server.
  prefixes: [createURL('/'), 'https://*.*'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) } },
};
