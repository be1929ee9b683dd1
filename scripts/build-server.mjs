import { build } from 'esbuild';
import { rmSync } from 'node:fs';

import { fingerprint, markBuilt } from './lib/builds.mjs';
import { inRoot, root } from './lib/run.mjs';

const sources = fingerprint('server');
rmSync(inRoot('dist', 'server'), { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: ['server/main.ts'],
  outdir: 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  // What the server loads with import() stays out of memory until it is needed.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  minifyWhitespace: true,
  minifySyntax: true,
  jsx: 'automatic',
  jsxImportSource: 'hono/jsx',
  tsconfigRaw: {},
  external: ['better-sqlite3', 'pg-native'],
  // The CommonJS dependencies in the bundle call require().
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
markBuilt('server', sources);
