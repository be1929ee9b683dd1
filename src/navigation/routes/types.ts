import type { ComponentType } from 'react';

import type { RootStackParamList, ScreenProps, TabParamList } from '../../config/routes';

/** A feature's screens, each with its URL and deep link. All but the first screens load lazily. */
export type Routes = {
  [Name in keyof RootStackParamList]?: { path: string; alias?: string[]; component: ComponentType<ScreenProps<Name>> };
};

export type TabRoutes = { [Name in keyof TabParamList]?: { path: string; component: ComponentType } };
