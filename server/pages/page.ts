import { createHash } from 'node:crypto';

import type { Context } from 'hono';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { STYLE } from './style';

/** Markup from the `html` tag, which escapes every value that it is given. */
export type Html = ReturnType<typeof html>;

export const APP_NAME = 'Food Allergy Diary';

/** These pages have no script, so none may run. */
const POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  'img-src https: data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const STYLE_ELEMENT = raw(`<style>${STYLE}</style>`);

/** Under a stricter referrer policy, browsers would hide a form's Origin from the check against CSRF. */
export const page = (c: Context, title: string, body: Html, status: ContentfulStatusCode = 200) =>
  c.html(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="referrer" content="same-origin" />
          <title>${title} · ${APP_NAME}</title>
          <link rel="icon" href="data:," />
          ${STYLE_ELEMENT}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
    status,
    { 'Content-Security-Policy': POLICY, 'Cache-Control': 'no-store' },
  );
