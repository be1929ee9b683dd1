import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import type { Config } from '../config';
import type { AppEnv } from '../services';

/** The web build. Any other path is one of the app's screens. */
export const webRoutes = ({ webDir }: Config) =>
  new Hono<AppEnv>().get('*', serveStatic({ root: webDir }), serveStatic({ root: webDir, path: 'index.html' }));
