import loadLater from '../../components/shell/loadLater';
import TodayScreen from '../../screens/today/TodayScreen';
import accounts from './accounts';
import cards from './cards';
import content from './content';
import diary from './diary';
import insights, { insightTabs } from './insights';
import sync from './sync';
import type { Routes, TabRoutes } from './types';

export const tabRoutes: TabRoutes = {
  Today: { path: 'today', component: TodayScreen },
  ...insightTabs,
  More: { path: 'more', component: loadLater(() => import('../../screens/more/MoreScreen')) },
};

export const stackRoutes: Routes = { ...accounts, ...diary, ...cards, ...insights, ...content, ...sync };
