import type { Logger } from 'pino';

import type { Config } from './config';
import type { Db } from './db/schema';

/** What the server runs on. Each is also on a request's `c.var`. */
export interface Services {
  config: Config;
  db: Db;
  log: Logger;
  now: () => number;
}

export interface AppEnv {
  Variables: Services;
}

export const createServices = (config: Config, db: Db, log: Logger, now = Date.now): Services => ({
  config,
  db,
  log,
  now,
});
