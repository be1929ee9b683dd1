import { readdirSync, renameSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

import { fingerprint, markBuilt } from './lib/builds.mjs';
import { inRoot, runExpo } from './lib/run.mjs';

// Built aside and then moved, so that a failed build leaves the last good one in place.
const draft = inRoot('dist', 'web-draft');
const finished = inRoot('dist', 'web');

async function addServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(draft, 'sw.js'),
    globDirectory: draft,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where Expo puts fonts and SQLite.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 20e6,
    navigateFallback: '/index.html',
    // The server draws these pages itself.
    navigateFallbackDenylist: [/^\/(api|admin|r|health|\.well-known)([/?]|$)/],
    // The first visit works offline too. A later release waits until the app asks for it.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

const sources = fingerprint('web');
await runExpo(['export', '--platform', 'web', '--output-dir', draft]);
await addServiceWorker();
const compressible = readdirSync(draft, { recursive: true }).filter((file) => /\.(js|css|html|wasm|ttf)$/.test(file));
await Promise.all(compressible.map((file) => compress(path.join(draft, file))));
rmSync(finished, { recursive: true, force: true });
renameSync(draft, finished);
markBuilt('web', sources);
