import { lazy } from 'react';

import type { Routes } from './types';

export default {
  Children: { path: 'children', component: lazy(() => import('../../screens/children/ChildListScreen')) },
  ChildEditor: { path: 'child/:childId?', component: lazy(() => import('../../screens/children/ChildEditorScreen')) },
  Event: { path: 'entry/:eventId', component: lazy(() => import('../../screens/events/EventScreen')) },
  Settings: { path: 'settings', component: lazy(() => import('../../screens/settings/SettingsScreen')) },
} satisfies Routes;
