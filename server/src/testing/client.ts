import { randomUUID } from 'node:crypto';
import type { Grant } from '@keto/core/accounts/api';

export const TEST_PASSWORD = 'butter and eggs';

export interface Answer<Body> {
  status: number;
  body: Body;
  headers: Headers;
}

export interface TestClient {
  url: string;
  /** Sends JSON as a phone does: no Origin and no cookies. A string is a bearer token. */
  post<Body = Record<string, unknown>>(
    path: string,
    body: unknown,
    tokenOrHeaders?: string | Record<string, string>,
  ): Promise<Answer<Body>>;
  signUp(email?: string): Promise<Required<Grant>>;
  /** The HTTP status that sync answers to this access token. */
  syncStatus(accessToken: string): Promise<number>;
}

export function clientFor(url: string): TestClient {
  const client: TestClient = {
    url,

    async post<Body>(path: string, body: unknown, extra: string | Record<string, string> = {}) {
      const response = await fetch(url + path, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(typeof extra === 'string' ? { authorization: `Bearer ${extra}` } : extra),
        },
        body: JSON.stringify(body),
      });
      const { status, headers } = response;
      return { status, headers, body: (await response.json()) as Body };
    },

    async signUp(email = `${randomUUID()}@example.com`) {
      const { status, body } = await client.post<Required<Grant>>('/api/auth/sign-up', {
        email,
        password: TEST_PASSWORD,
      });
      if (status !== 200) throw new Error(`Sign-up answered ${status}: ${JSON.stringify(body)}`);
      return body;
    },

    async syncStatus(accessToken) {
      const response = await fetch(`${url}/api/sync/status`, {
        headers: { authorization: `Bearer ${accessToken}` },
      });
      await response.arrayBuffer();
      return response.status;
    },
  };
  return client;
}
