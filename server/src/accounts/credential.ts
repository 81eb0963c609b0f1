import { parse, serialize } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

export const SESSION_COOKIE = 'keto_session';
export const SESSION_SECONDS = 365 * 24 * 60 * 60;

/** A signed session token and the way that it travels. */
export interface Credential {
  kind: 'bearer' | 'cookie';
  sessionToken: string;
}

export function bearerOf(request: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function credentialOf(request: FastifyRequest): Credential | null {
  const bearer = bearerOf(request);
  if (bearer) return { kind: 'bearer', sessionToken: bearer };
  const cookie = parse(request.headers.cookie ?? '')[SESSION_COOKIE];
  return cookie ? { kind: 'cookie', sessionToken: cookie } : null;
}

/** Stores the session in the browser, or with `null` removes it. */
export function setSessionCookie(reply: FastifyReply, sessionToken: string | null): void {
  const { protocol, headers } = reply.request;
  reply.header(
    'set-cookie',
    serialize(SESSION_COOKIE, sessionToken ?? '', {
      path: '/api/auth',
      httpOnly: true,
      sameSite: 'strict',
      // Origin reveals HTTPS even behind a proxy that is not trusted.
      secure: protocol === 'https' || headers.origin?.startsWith('https:'),
      maxAge: sessionToken ? SESSION_SECONDS : 0,
    }),
  );
}
