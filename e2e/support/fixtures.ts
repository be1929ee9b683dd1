import { test as base, expect } from '@playwright/test';

import { PHONE } from './browser';
import { startServer } from './server';

export { expect };

const serverWith = (env) => [
  async ({}, use) => {
    const server = await startServer(env);
    await use(server);
    await server.stop();
  },
  { scope: 'worker', timeout: 90_000 },
];

/** `page` is a fresh phone on this worker's `server`; `newPhone()` gives another. An uncaught error fails the test. */
export const test = base.extend({
  server: serverWith({}),
  baseURL: ({ server }, use) => use(server.url),
  context: async ({ context }, use) => {
    const errors = [];
    context.on('weberror', (failure) => errors.push(failure.error().message));
    await use(context);
    expect(errors).toEqual([]);
  },
  newPhone: async ({ browser, baseURL }, use) => {
    const contexts = [];
    await use(async (options = {}) => {
      contexts.push(await browser.newContext({ ...PHONE, baseURL, ...options }));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** `test`, on a server with these settings. */
export const withServer = (env) => test.extend({ server: serverWith(env) });
