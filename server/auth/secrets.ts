import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** What the database holds in place of a secret from `newSecret`. */
export const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
