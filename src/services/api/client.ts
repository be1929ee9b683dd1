import type { z } from 'zod';

import { errorBodySchema } from '../../../domain/api/errors';

export const TIMEOUT_MS = 15_000;

/** A call that failed. `status` is 0 when no usable answer came, and `code` is then `unreachable` or `timeout`. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string = code,
    /** The wait that the server asked for. */
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }

  /** The same call may succeed later. */
  get retriable(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export interface ApiOptions {
  /** The server's address, without `/api`. */
  baseUrl: string;
  token?: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthorized?: () => void;
  fetch?: (url: string, init: RequestInit) => Promise<Response> | Response;
  timeoutMs?: number;
}

type Query = Record<string, string | number | null | undefined>;

/** Paths are those under `/api`, such as `/sync/pull`. Every failure is an `ApiError`. */
export interface Api {
  get<Answer>(path: string, answer: z.ZodType<Answer>, query?: Query): Promise<Answer>;
  /** Sends `FormData` as multipart, and anything else as JSON. */
  post<Answer>(path: string, answer: z.ZodType<Answer>, body: object): Promise<Answer>;
  delete(path: string): Promise<void>;
  bytes(path: string): Promise<Uint8Array>;
}

async function refusalOf(response: Response): Promise<ApiError> {
  // A proxy's error page is not JSON.
  const error = errorBodySchema.safeParse(await response.json().catch(() => null)).data?.error;
  const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || undefined;
  return new ApiError(response.status, error?.code ?? `http${response.status}`, error?.message, retryAfterMs);
}

function withQuery(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) => (value == null ? [] : [[name, String(value)]]));
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path;
}

const parsedAs =
  <Answer>(answer: z.ZodType<Answer>) =>
  async (response: Response) => {
    const parsed = answer.safeParse(await response.json());
    if (!parsed.success) throw new ApiError(0, 'unreadable', 'The answer is not what this version of the app expects');
    return parsed.data;
  };

export function createApi(options: ApiOptions): Api {
  const { baseUrl, token, onUnauthorized, fetch: send = fetch, timeoutMs = TIMEOUT_MS } = options;

  async function call<Result>(method: string, path: string, read: (reply: Response) => Promise<Result>, body?: object) {
    const isJson = body && !(body instanceof FormData);
    const abort = new AbortController();

    async function exchange() {
      const response = await send(`${baseUrl}/api${path}`, {
        method,
        signal: abort.signal,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isJson && { 'Content-Type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      if (response.status === 401) onUnauthorized?.();
      if (!response.ok) throw await refusalOf(response);
      return read(response);
    }

    // The limit covers reading the body too, and not every fetch gives that up when aborted.
    let timer: ReturnType<typeof setTimeout> | undefined;
    const deadline = new Promise<never>((_, reject) => {
      timer = setTimeout(() => {
        reject(new ApiError(0, 'timeout'));
        abort.abort();
      }, timeoutMs);
    });
    try {
      return await Promise.race([exchange(), deadline]);
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError(0, 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    get: (path, answer, query) => call('GET', withQuery(path, query), parsedAs(answer)),
    post: (path, answer, body) => call('POST', path, parsedAs(answer), body),
    delete: (path) => call('DELETE', path, async () => undefined),
    bytes: (path) => call('GET', path, async (response) => new Uint8Array(await response.arrayBuffer())),
  };
}
