// The browser tests, then every test that starts a server, on PostgreSQL. Arguments go to Playwright, and then only it runs.
import { buildStale } from './lib/builds.mjs';
import { installMissing } from './lib/install.mjs';
import { startPostgres } from './lib/postgres.mjs';
import { requirePrograms } from './lib/programs.mjs';
import { runTool } from './lib/run.mjs';

const args = process.argv.slice(2);
const withPostgres = args.length === 0;

requirePrograms([
  'chromium',
  'firefox-esr',
  'WebKitWebDriver',
  'Xvfb',
  'pdftotext',
  'tesseract',
  ...(withPostgres ? ['initdb'] : []),
]);
await installMissing({ dev: true });
await buildStale();
const env = withPostgres ? { TEST_DATABASE_URL: process.env.TEST_DATABASE_URL || (await startPostgres()) } : {};
await runTool('@playwright/test', ['test', ...args], { env });
if (withPostgres)
  await runTool('jest', ['--selectProjects', 'node', '--findRelatedTests', 'test/standIns/database.ts'], { env });
