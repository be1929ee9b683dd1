import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => path.join(root, ...parts);
export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

export function stop(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a program in the package's folder. If it fails, this process ends too, with the same status. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, { cwd: root, stdio: 'inherit', env: { ...process.env, ...env }, ...options });
  const passOn = (signal) => child.kill(signal);
  process.on('SIGINT', passOn).on('SIGTERM', passOn);
  const status = await new Promise((resolve) => {
    child.on('exit', resolve).on('error', (error) => stop(`Could not run ${program}: ${error.message}`));
  });
  process.off('SIGINT', passOn).off('SIGTERM', passOn);
  if (status !== 0) process.exit(status ?? 1);
}

export const runNode = (script, args = [], options) => run(process.execPath, [script, ...args], options);

/** Runs a dependency's command, wherever npm has put the dependency. */
export function runTool(dependency, args, options) {
  const manifest = createRequire(import.meta.url).resolve(`${dependency}/package.json`);
  const { bin } = readJson(manifest);
  const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
  return runNode(path.join(path.dirname(manifest), script), args, options);
}

/** Expo's command, without its calls to Expo's own services. */
export const runExpo = (args, env) =>
  runTool('expo', args, { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
