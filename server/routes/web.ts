import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

import type { Config } from '../config';
import type { AppEnv } from '../services';

/** Expo names these files by their content, so they never change. */
const HASHED = /^\/(_expo|assets)\//;
const FILE_NAME = /\.\w+$/;

const cacheRules = createMiddleware(async (c, next) => {
  await next();
  if (!c.res.ok) return;
  c.res.headers.set('Cache-Control', HASHED.test(c.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache');
  c.res.headers.set('Vary', 'Accept-Encoding');
});

/** The web build, compressed when it was built. Any other path is one of the app's screens, unless it names a file. */
export function webRoutes({ webDir }: Config) {
  const options = { root: webDir, precompressed: true };
  const page = serveStatic({ ...options, path: 'index.html' });
  return new Hono<AppEnv>().get('*', cacheRules, serveStatic(options), async (c, next) =>
    FILE_NAME.test(c.req.path) || HASHED.test(c.req.path) ? c.notFound() : page(c, next),
  );
}
