import type { SyncRecord } from '@keto/core/records/record';
import type { PullReply, PushReply } from '@keto/core/sync/protocol';
import type { Answer, TestClient } from '../../testing/client';

export function note(id: string, text: string, updatedAt = '2027-01-01T00:00:00.000Z'): SyncRecord {
  return { key: `note:${id}`, value: { text }, createdAt: updatedAt, updatedAt };
}

export function push(
  server: TestClient,
  token: string,
  records: unknown[],
): Promise<Answer<PushReply>> {
  return server.post<PushReply>('/api/sync/push', { records }, token);
}

export function get(server: TestClient, token: string, path: string): Promise<Response> {
  return fetch(`${server.url}/api/sync/${path}`, { headers: { authorization: `Bearer ${token}` } });
}

/** Follows the pages to the end. */
export async function pullAll(
  server: TestClient,
  token: string,
  since?: string,
): Promise<PullReply> {
  const response = await get(server, token, since ? `pull?since=${since}` : 'pull');
  if (!response.ok) throw new Error(`Pull answered ${response.status}: ${await response.text()}`);
  const page = (await response.json()) as PullReply;
  if (!page.more) return page;
  const rest = await pullAll(server, token, page.cursor);
  return {
    ...rest,
    restart: page.restart ?? rest.restart,
    records: [...page.records, ...rest.records],
  };
}
