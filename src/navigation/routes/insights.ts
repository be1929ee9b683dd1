import type { Routes, TabRoutes } from './types';

export const insightTabs = {} satisfies TabRoutes;

export default {} satisfies Routes;
