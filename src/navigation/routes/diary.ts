import { lazy } from 'react';

import type { Routes } from './types';

export default {
  Settings: { path: 'settings', component: lazy(() => import('../../screens/settings/SettingsScreen')) },
} satisfies Routes;
