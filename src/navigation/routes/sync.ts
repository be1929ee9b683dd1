import { lazy } from 'react';

import type { Routes } from './types';

export default {
  Conflicts: { path: 'conflicts', component: lazy(() => import('../../screens/sync/ConflictsScreen')) },
} satisfies Routes;
