import { createMiddleware } from 'hono/factory';

import type { Config } from './config';
import type { AppEnv } from './services';

function headersFor({ publicUrl, sentryOrigin }: Config): Record<string, string> {
  const policy = [
    "default-src 'self'",
    // SQLite is WebAssembly.
    "script-src 'self' 'wasm-unsafe-eval'",
    // React Native for Web, Leaflet and the documents all write styles into the page.
    "style-src 'self' 'unsafe-inline'",
    // A recipe's picture is an editor's link to another site.
    "img-src 'self' data: blob: https:",
    "font-src 'self' data:",
    `connect-src 'self' data: blob:${sentryOrigin ? ` ${sentryOrigin}` : ''}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  return {
    'Content-Security-Policy': policy.join('; '),
    'Cache-Control': 'no-store',
    'Cross-Origin-Opener-Policy': 'same-origin',
    'Cross-Origin-Resource-Policy': 'same-origin',
    'Permissions-Policy': 'camera=(self), geolocation=(self), microphone=()',
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
    'X-Frame-Options': 'DENY',
    ...(publicUrl.startsWith('https:') && { 'Strict-Transport-Security': 'max-age=15552000' }),
  };
}

/** Gives every answer the headers that its route has not set itself. */
export const securityHeaders = createMiddleware<AppEnv>(async (c, next) => {
  await next();
  for (const [name, value] of Object.entries(headersFor(c.var.config))) {
    if (!c.res.headers.has(name)) c.res.headers.set(name, value);
  }
});
