import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';

import { Refusal } from './errors';

const KB = 1024;
const MB = 1024 * KB;

const USUAL_LIMIT = 64 * KB;
const LARGER_LIMITS: [path: RegExp, bytes: number][] = [
  [/^\/api\/sync\/push$/, 2 * MB],
  [/^\/api\/photos$/, 8 * MB],
  [/^\/api\/reports\//, 20 * MB],
];

export const LARGEST_BODY = Math.max(...LARGER_LIMITS.map(([, bytes]) => bytes));

export const limitBody = createMiddleware((c, next) => {
  const maxSize = LARGER_LIMITS.find(([path]) => path.test(c.req.path))?.[1] ?? USUAL_LIMIT;
  const onError = () => {
    throw new Refusal(413, 'tooLarge', `The body is larger than ${maxSize / KB} KB.`);
  };
  if (c.req.header('Transfer-Encoding')) return bodyLimit({ maxSize, onError })(c, next);
  // Hono's check opens the body even when its length is given, and an opened body left unread breaks the connection.
  return Number(c.req.header('Content-Length')) > maxSize ? onError() : next();
});
