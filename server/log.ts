import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config';

/** An error's message can quote a row, an address or a password, so only its type, code and frames are logged. */
function describeError(error: Error & { code?: unknown }) {
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length) ?? '';
  return { type: error.name, code: error.code, stack: frames.split('\n').filter((line) => /^\s+at /.test(line)) };
}

/** One JSON object a line. Log errors as `{ err }`, and never a body, query, header or address. */
export const createLog = ({ logLevel }: Config, destination?: DestinationStream): Logger =>
  pino({ level: logLevel, base: null, serializers: { err: describeError } }, destination);
