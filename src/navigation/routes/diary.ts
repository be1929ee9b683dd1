import loadLater from '../../components/shell/loadLater';
import type { Routes } from './types';

export default {
  Children: { path: 'children', component: loadLater(() => import('../../screens/children/ChildListScreen')) },
  ChildEditor: {
    path: 'child/:childId?',
    component: loadLater(() => import('../../screens/children/ChildEditorScreen')),
  },
  Event: { path: 'entry/:eventId', component: loadLater(() => import('../../screens/events/EventScreen')) },
  Settings: { path: 'settings', component: loadLater(() => import('../../screens/settings/SettingsScreen')) },
} satisfies Routes;
