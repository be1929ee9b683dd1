import { Hono } from 'hono';

import { apiRoutes } from '../openapi';
import type { AppEnv } from '../services';

/** Under /api. */
export const contentRoutes = apiRoutes();

/** At the site's root. */
export const publicPages = new Hono<AppEnv>();
