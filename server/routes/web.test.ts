import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { startStandIn } from '../../test/standIns/server';

const folder = mkdtempSync(join(tmpdir(), 'diary-web-'));
const WEB_DIR = join(folder, 'web');
let server;

beforeAll(async () => {
  mkdirSync(join(WEB_DIR, '_expo'), { recursive: true });
  writeFileSync(join(folder, 'beside.txt'), 'private');
  writeFileSync(join(WEB_DIR, 'index.html'), 'the page');
  writeFileSync(join(WEB_DIR, 'sw.js'), 'the worker');
  writeFileSync(join(WEB_DIR, '_expo/index-1.js'), 'the code');
  writeFileSync(join(WEB_DIR, '_expo/index-1.js.br'), brotliCompressSync('the code'));
  server = await startStandIn({ WEB_DIR });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

async function get(path, headers) {
  const response = await server.request(path, { headers });
  return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
}

test('a file named by its content is cached for good, and compressed for a browser that can read it', async () => {
  const cached = { text: 'the code', 'cache-control': expect.stringContaining('immutable'), vary: 'Accept-Encoding' };
  expect(await get('/_expo/index-1.js', { 'Accept-Encoding': 'gzip, br' })).toMatchObject({
    ...cached,
    'content-encoding': 'br',
  });
  const plain = await get('/_expo/index-1.js', { 'Accept-Encoding': 'identity' });
  expect(plain).toMatchObject(cached);
  expect(plain).not.toHaveProperty('content-encoding');
});

test.each([
  ['/', 'the page'],
  ['/today', 'the page'],
  ['/cards/1/edit', 'the page'],
  ['/sw.js', 'the worker'],
])('%s is asked for again each time, so that a new release is seen', async (path, text) => {
  expect(await get(path)).toMatchObject({ status: 200, text, 'cache-control': 'no-cache' });
});

test.each(['/_expo/index-0.js', '/_expo/gone', '/..%2fbeside.txt', '/%2e%2e/beside.txt'])(
  '%s is not found, and that is not cached',
  async (path) => {
    expect(await get(path)).toMatchObject({ status: 404, 'cache-control': 'no-store' });
  },
);

test.each(['/today', '/health', '/api/nothing'])('%s has the security headers', async (path) => {
  const answer = await get(path);
  expect(answer['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(answer).toMatchObject({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'DENY' });
  expect(answer).not.toHaveProperty('strict-transport-security');
});

test('an HTTPS site insists on HTTPS, and its page may reach the crash reporter', async () => {
  const EXPO_PUBLIC_SENTRY_DSN = 'https://key@crashes.example.org/1';
  const secure = await startStandIn({ WEB_DIR, PUBLIC_URL: 'https://diary.example.org', EXPO_PUBLIC_SENTRY_DSN });
  const { headers } = await secure.request('/', { method: 'HEAD' });
  await secure.close();
  expect(headers.get('strict-transport-security')).toMatch(/^max-age=/);
  expect(headers.get('content-security-policy')).toMatch(/connect-src [^;]* https:\/\/crashes\.example\.org;/);
});
