import { ofetch } from 'ofetch';
import { z } from 'zod';
import type { Schedule } from './timers';

const TIMEOUT_MS = 15_000;

/** Phones keep the long credential themselves; in a browser it is an HttpOnly cookie. */
export type Credential = 'bearer' | 'cookie';

/** Its message is a sentence fit to show. */
export class RequestError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

interface Call<Reply> {
  path: string;
  reply: z.ZodType<Reply>;
  /** With a body it is a POST. */
  body?: object;
  query?: Record<string, string | number | undefined>;
  token?: string | undefined;
}

export type Request = <Reply>(call: Call<Reply>) => Promise<Reply>;

const refusalSchema = z.object({ code: z.string(), message: z.string() });

function errorFor(status: number, body: unknown): RequestError {
  const refusal = refusalSchema.safeParse(body).data;
  if (refusal) return new RequestError(refusal.code, refusal.message, status);
  if (status >= 500)
    return new RequestError(
      'UNAVAILABLE',
      `The server is having trouble (error ${status}). Try again later.`,
    );
  // No status: a Wi-Fi sign-in page that answers 401 must not end the cook's session.
  return new RequestError(
    'UNEXPECTED_REPLY',
    'The reply did not come from a Keto Recipe server. Check your network and the server address.',
  );
}

export function createRequest(
  serverUrl: string,
  credential: Credential,
  schedule: Schedule,
): Request {
  return async ({ path, reply, body, query, token }) => {
    // ofetch's own time-out ends with the headers, and would wait for ever on a stalled body.
    const timeout = new AbortController();
    const cancelTimeout = schedule(() => timeout.abort(), TIMEOUT_MS);
    const response = await ofetch
      .raw<unknown>(serverUrl + path, {
        method: body ? 'POST' : 'GET',
        body,
        query,
        headers: token ? { authorization: `Bearer ${token}` } : {},
        credentials: credential === 'cookie' ? 'same-origin' : 'omit',
        signal: timeout.signal,
        retry: false,
        ignoreResponseError: true,
      })
      .catch(() => {
        throw timeout.signal.aborted
          ? new RequestError('TIMED_OUT', 'The request timed out: the server did not answer.')
          : new RequestError(
              'UNREACHABLE',
              'The server could not be reached. Check your connection.',
            );
      })
      .finally(cancelTimeout);

    const parsed = response.ok ? reply.safeParse(response._data) : null;
    if (!parsed?.success) throw errorFor(response.status, response._data);
    return parsed.data;
  };
}
