import { Hono } from 'hono';

import { apiRoutes } from '../openapi';
import type { AppEnv } from '../services';

/** Under /api. */
export const authRoutes = apiRoutes();

/** At the site's root. */
export const associationRoutes = new Hono<AppEnv>();
