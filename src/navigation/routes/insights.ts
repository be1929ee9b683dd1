import { lazy } from 'react';

import type { Routes, TabRoutes } from './types';

export const insightTabs = {
  History: { path: 'history', component: lazy(() => import('../../screens/history/HistoryScreen')) },
  Charts: { path: 'charts', component: lazy(() => import('../../screens/charts/ChartsScreen')) },
} satisfies TabRoutes;

export default {
  Growth: { path: 'growth', component: lazy(() => import('../../screens/growth/GrowthScreen')) },
  Reports: { path: 'reports', component: lazy(() => import('../../screens/reports/ReportsScreen')) },
  Report: { path: 'reports/:reportId', component: lazy(() => import('../../screens/reports/ReportScreen')) },
} satisfies Routes;
