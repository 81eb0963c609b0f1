import type { PullReply } from '@keto/core/sync/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/open';
import { formatCursor, START, type Cursor } from './cursor';

type Db = Database['db'];

export interface PullRequest {
  accountId: string;
  since: Cursor;
  limit: number;
}

interface Page {
  head: number;
  epoch: string;
  purged: number;
  /** How far the account got in the cursor's epoch; null if it never had that epoch. */
  reached: number | null;
  count: number;
  last: number | null;
  bodies: string | null;
}

const NEVER_PUSHED: Page = {
  head: 0,
  epoch: '',
  purged: 0,
  reached: null,
  count: 0,
  last: null,
  bodies: null,
};

/** One statement, so that the account's state and its records come from one snapshot. */
async function readPage(db: Db, { accountId, since, limit }: PullRequest): Promise<Page> {
  // Given a bare parameter as its limit, SQLite plans the statement again on every call.
  const { rows } = await sql<Page>`
    select account.head, account.epoch, account.purged, page.count, page.last, page.bodies,
      case when account.epoch = ${since.epoch} then account.head else (
        select past.head from sync_past_epochs past
        where past.account_id = account.account_id and past.epoch = ${since.epoch}
      ) end as reached
    from sync_accounts account, (
      select count(*) as count, max(position) as last, string_agg(body, ',') as bodies
      from (
        select position, body from sync_records
        where account_id = ${accountId} and position > ${since.position}
        order by position limit cast(${limit} as integer)
      ) records
    ) page
    where account.account_id = ${accountId}`.execute(db);
  return rows[0] ?? NEVER_PUSHED;
}

function reasonToRestart(since: Cursor, page: Page): PullReply['restart'] {
  if (since.head === 0) return null;
  if (since.head > (page.reached ?? 0)) return 'restored';
  if (page.purged > Math.max(since.position, since.purged)) return 'expired';
  return null;
}

/** Returns a `PullReply` as JSON text. The stored records are passed through unparsed. */
export async function pull(db: Db, request: PullRequest, now: () => number): Promise<string> {
  const asked = await readPage(db, request);
  const restart = reasonToRestart(request.since, asked);
  const page = restart ? await readPage(db, { ...request, since: START }) : asked;
  const last = page.count === request.limit ? (page.last ?? page.head) : page.head;
  const rest: Omit<PullReply, 'records'> = {
    cursor: formatCursor({
      position: last,
      purged: page.purged,
      head: page.head,
      epoch: page.epoch,
    }),
    more: last < page.head,
    restart,
    serverTime: now(),
  };
  return `{"records":[${page.bodies ?? ''}],${JSON.stringify(rest).slice(1)}`;
}
