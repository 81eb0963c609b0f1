import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import type { Database } from '../database/open';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

declare module 'fastify' {
  interface FastifyRequest {
    /** Whose request this is. Set on the routes that need an access token. */
    accountId: string;
  }
}

export interface AccessTokens {
  issue(sessionId: string): string;
  /** Null for a token that is forged or expired, or whose session has ended. */
  accountOf(token: string): Promise<string | null>;
}

/** A token is `<session id>.<expiry>.<signature>`, and is worth nothing without its session's row. */
export function createAccessTokens(
  { db }: Database,
  secret: string,
  now: () => number,
): AccessTokens {
  const key = createSecretKey(createHmac('sha256', secret).update('access token').digest());
  const lookUp = db.selectFrom('session').select('userId').where('id', '=', '').compile();

  function tokenFor(sessionId: string, expiry: string): string {
    const claim = `${sessionId}.${expiry}`;
    return `${claim}.${createHmac('sha256', key).update(claim).digest('base64url')}`;
  }

  return {
    issue: (sessionId) => tokenFor(sessionId, String(now() + ACCESS_TOKEN_SECONDS * 1000)),

    async accountOf(token) {
      const [sessionId = '', expiry = ''] = token.split('.');
      const given = Buffer.from(token);
      const expected = Buffer.from(tokenFor(sessionId, expiry));
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
      if (Number(expiry) <= now()) return null;
      const { rows } = await db.executeQuery<{ userId: string }>({
        ...lookUp,
        parameters: [sessionId],
      });
      return rows[0]?.userId ?? null;
    },
  };
}
