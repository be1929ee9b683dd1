import { Hono } from 'hono';

import type { AppEnv } from '../services';

/** Under /admin. */
export const adminRoutes = new Hono<AppEnv>();
