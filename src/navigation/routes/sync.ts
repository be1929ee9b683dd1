import loadLater from '../../components/shell/loadLater';
import type { Routes } from './types';

export default {
  Conflicts: { path: 'conflicts', component: loadLater(() => import('../../screens/sync/ConflictsScreen')) },
} satisfies Routes;
