import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import type { Config } from './config';
import { loadSamples } from './content/samples';
import { openDatabase } from './db/open';
import { createLog } from './log';
import { createServices } from './services';
import { startSweeps } from './sweeps';

const SHUTDOWN_GRACE_MS = 10_000;

/** Migrates and listens. Gives a way to stop, which lets the requests under way finish. */
export async function startServer(config: Config): Promise<() => Promise<void>> {
  const log = createLog(config);
  const db = await openDatabase(config, log);
  const services = createServices(config, db, log);
  if (config.sampleContent) await loadSamples(services);
  const server = createServer(getRequestListener(createApp(services).fetch));
  await once(server.listen(config.port, config.host), 'listening');
  const stopSweeps = startSweeps(services);

  return async () => {
    const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
    const closeAll = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(closeIdle);
    clearTimeout(closeAll);
    await stopSweeps();
    await db.destroy();
    log.info('stopped');
  };
}
