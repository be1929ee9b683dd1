import type { z } from 'zod';

import { DEVICE_NAME_HEADER } from '../../../domain/api/devices';
import { errorBodySchema } from '../../../domain/api/errors';
import { PAGE_LIMITS } from '../../../domain/api/sync';
import { TIMEOUT_MS, travelMs } from '../../../domain/api/timeLimits';

/** A compressed answer does not give its length. The largest is a page of records. */
const UNKNOWN_LENGTH = PAGE_LIMITS.characters / 2;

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
  /** How this device is listed in the account. */
  deviceName?: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthorized?: () => void;
  fetch?: (url: string, init: RequestInit) => Promise<Response> | Response;
  timeoutMs?: number;
}

type Query = Record<string, string | number | null | undefined>;

interface CallOptions {
  /** Added to the time limit, for a form's files or for an answer that the server holds back. */
  extraMs?: number;
  signal?: AbortSignal;
}

/** Paths are those under `/api`, such as `/sync/pull`. Every failure is an `ApiError`. */
export interface Api {
  get<Answer>(path: string, answer: z.ZodType<Answer>, query?: Query, options?: CallOptions): Promise<Answer>;
  /** Sends `FormData` as multipart, and anything else as JSON. */
  post<Answer>(path: string, answer: z.ZodType<Answer>, body: object, options?: CallOptions): Promise<Answer>;
  delete(path: string, query?: Query): Promise<void>;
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

/** At least the text's length in UTF-8. */
const mostBytesOf = (text: string) => text.length + 2 * text.replace(/[ -~]+/g, '').length;

export function createApi(options: ApiOptions): Api {
  const { baseUrl, token, deviceName, onUnauthorized, fetch: send = fetch, timeoutMs = TIMEOUT_MS } = options;

  async function call<Result>(
    method: string,
    path: string,
    read: (reply: Response) => Promise<Result>,
    { body, extraMs = 0, signal }: CallOptions & { body?: object } = {},
  ) {
    const json = body && !(body instanceof FormData) ? JSON.stringify(body) : '';
    const abort = new AbortController();
    const hangUp = () => abort.abort();

    // The limit covers reading the body too, and not every fetch gives that up when aborted.
    const started = performance.now();
    let limitMs = timeoutMs;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let expire = () => {};
    const deadline = new Promise<never>((_, reject) => {
      expire = () => {
        reject(new ApiError(0, 'timeout'));
        hangUp();
      };
    });
    function allow(moreMs: number) {
      limitMs += moreMs;
      clearTimeout(timer);
      if (!abort.signal.aborted) timer = setTimeout(expire, started + limitMs - performance.now());
    }

    async function exchange() {
      allow(extraMs + travelMs(mostBytesOf(json)));
      const response = await send(`${baseUrl}/api${path}`, {
        method,
        signal: abort.signal,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(deviceName && { [DEVICE_NAME_HEADER]: encodeURIComponent(deviceName) }),
          ...(json && { 'Content-Type': 'application/json' }),
        },
        body: json || (body as FormData | undefined),
      });
      if (response.status === 401) onUnauthorized?.();
      if (!response.ok) throw await refusalOf(response);
      allow(travelMs(Number(response.headers.get('Content-Length')) || UNKNOWN_LENGTH));
      return read(response);
    }

    signal?.addEventListener('abort', hangUp);
    try {
      return await Promise.race([exchange(), deadline]);
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError(0, 'unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', hangUp);
    }
  }

  return {
    get: (path, answer, query, more) => call('GET', withQuery(path, query), parsedAs(answer), more),
    post: (path, answer, body, more) => call('POST', path, parsedAs(answer), { ...more, body }),
    delete: (path, query) => call('DELETE', withQuery(path, query), async () => undefined),
    bytes: (path) => call('GET', path, async (response) => new Uint8Array(await response.arrayBuffer())),
  };
}
