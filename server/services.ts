import type { Logger } from 'pino';

import type { Config } from './config';
import type { Db } from './db/schema';
import type { WaitingRoom } from './sync/waitingRoom';

/** What the server runs on. Each is also on a request's `c.var`. */
export interface Services {
  config: Config;
  db: Db;
  log: Logger;
  now: () => number;
  waiting: WaitingRoom;
}

export interface AppEnv {
  Variables: Services;
}
