import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from '../config/routes';
import { serverUrl } from '../services/device/serverUrl';
import { stackRoutes, tabRoutes } from './routes/all';

const pathsOf = (routes: Record<string, { path: string; alias?: string[] }>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path, alias }]) => [name, { path, alias }]));

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [createURL('/'), serverUrl],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) } },
};
