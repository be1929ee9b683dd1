import { createHash } from 'node:crypto';
import { accessSync, constants, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { inRoot, root, runNode, stop } from './run.mjs';

const SHARED = ['domain', 'package.json', 'tsconfig.json'];

/** What each build in dist/ is made from. */
const SOURCES = {
  server: [...SHARED, 'server', 'scripts/build-server.mjs'],
  web: [
    ...SHARED,
    ...['src', 'assets', 'public', 'App.tsx', 'index.ts', 'global.css', 'scripts/build-web.mjs', 'scripts/metro'],
    ...['app.config.js', 'babel.config.js', 'metro.config.js', 'tailwind.config.ts'],
  ],
};

const filesIn = (entry) =>
  statSync(inRoot(entry)).isDirectory()
    ? readdirSync(inRoot(entry)).flatMap((name) => filesIn(path.posix.join(entry, name)))
    : [entry];

/** By content, since packing and cloning both reset a file's time. Take it before building. */
export function fingerprint(build) {
  const hash = createHash('sha256');
  const files = SOURCES[build].flatMap(filesIn).filter((file) => !/\.test\.tsx?$/.test(file));
  for (const file of files.sort()) hash.update(file).update(readFileSync(inRoot(file)));
  // Expo writes these settings into the app.
  const settings = Object.entries(process.env).filter(([name]) => build === 'web' && name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

const stampOf = (build) => inRoot('dist', `${build}.stamp`);

export const markBuilt = (build, sources) => writeFileSync(stampOf(build), sources);

const isFresh = (build) =>
  existsSync(inRoot('dist', build)) &&
  existsSync(stampOf(build)) &&
  readFileSync(stampOf(build), 'utf8') === fingerprint(build);

/** Builds the server and the web app where they are missing or older than their sources. */
export async function buildStale() {
  for (const build of Object.keys(SOURCES).filter((each) => !isFresh(each))) {
    try {
      accessSync(root, constants.W_OK);
    } catch {
      stop(`The app has to be built in ${root}. Run this once as the user who installed it.`);
    }
    console.log(build === 'web' ? 'Building the web app. This takes a minute or two.' : 'Building the server.');
    await runNode(inRoot('scripts', `build-${build}.mjs`));
  }
}
