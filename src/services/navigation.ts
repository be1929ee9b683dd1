import type { NavigationContainerRef } from '@react-navigation/native';
import { createRef } from 'react';

import type { RootStackParamList } from '../config/routes';

/** For what stands outside every screen, such as a toast. */
export const rootNavigation = createRef<NavigationContainerRef<RootStackParamList>>();
