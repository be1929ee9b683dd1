import type { Routes } from './types';

export default {} satisfies Routes;
