import { homedir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildStale } from './builds.mjs';
import { installMissing, isCheckout } from './install.mjs';
import { inRoot } from './run.mjs';

function userDataFolder() {
  if (process.platform === 'win32') return process.env.LOCALAPPDATA;
  if (process.platform === 'darwin') return path.join(homedir(), 'Library', 'Application Support');
  return process.env.XDG_DATA_HOME || path.join(homedir(), '.local', 'share');
}

/** An installed package is replaced by its next release, so its data lives elsewhere. */
export const defaultDataDir = isCheckout ? inRoot('data') : path.join(userDataFolder(), 'food-allergy-diary');

/** npm passes a stop signal only to the shell that it started, and Debian's dies without passing it on. */
function stopWithNpm() {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 500).unref();
}

/** Installs and builds what is needed, then runs the server in this process. The environment wins over `defaults`. */
export async function serve(defaults = {}) {
  if (['start', 'demo', 'phone'].includes(process.env.npm_lifecycle_event)) stopWithNpm();
  await installMissing({ dev: false });
  await buildStale();
  const settings = { DATA_DIR: defaultDataDir, WEB_DIR: inRoot('dist', 'web'), ...defaults };
  for (const [name, value] of Object.entries(settings)) process.env[name] ||= value;
  await import(pathToFileURL(inRoot('dist', 'server', 'main.mjs')).href);
}
