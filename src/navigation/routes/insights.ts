import loadLater from '../../components/shell/loadLater';
import HistoryScreen from '../../screens/history/HistoryScreen';
import type { Routes, TabRoutes } from './types';

const chartScreen = (name: 'ChartsScreen' | 'GrowthScreen') =>
  loadLater(async () => ({ default: (await import('../../screens/charts/chartScreens'))[name] }));

export const insightTabs = {
  History: { path: 'history', component: HistoryScreen },
  Charts: { path: 'charts', component: chartScreen('ChartsScreen') },
} satisfies TabRoutes;

export default {
  Growth: { path: 'growth', component: chartScreen('GrowthScreen') },
  Reports: { path: 'reports', component: loadLater(() => import('../../screens/reports/ReportsScreen')) },
  Report: { path: 'reports/:reportId', component: loadLater(() => import('../../screens/reports/ReportScreen')) },
} satisfies Routes;
