import {
  pullReplySchema,
  pushReplySchema,
  statusSchema,
  type SyncBackend,
} from '@keto/core/sync/protocol';
import { RequestError, type Request } from './request';

/** Few enough that a page of the longest notes arrives within the time-out on a slow connection. */
const PAGE_SIZE = 200;

/** `request` adds the account's access token. */
export function createHttpBackend(request: Request): SyncBackend {
  return {
    async push(records) {
      try {
        return await request({ path: '/api/sync/push', body: { records }, reply: pushReplySchema });
      } catch (error) {
        if (!(error instanceof RequestError) || error.code !== 'ACCOUNT_FULL') throw error;
        // Later batches may hold edits and deletions, which a full account still takes.
        const { code, message } = error;
        return { refused: records.map((_, index) => ({ index, code, message })) };
      }
    },
    pull: (since) =>
      request({
        path: '/api/sync/pull',
        query: { since: since ?? undefined, limit: PAGE_SIZE },
        reply: pullReplySchema,
      }),
    status: () => request({ path: '/api/sync/status', reply: statusSchema }),
  };
}
