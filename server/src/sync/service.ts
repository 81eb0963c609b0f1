import { randomBytes } from 'node:crypto';
import { isoTime, type SyncRecord } from '@keto/core/records/record';
import { checkRecord } from '@keto/core/records/schema';
import {
  MAX_RECORDS_PER_ACCOUNT,
  MAX_RECORDS_PER_PULL,
  MAX_RECORDS_PER_PUSH,
} from '@keto/core/sync/limits';
import type { PushReply, Refusal, SyncStatus } from '@keto/core/sync/protocol';
import type { Database } from '../database/open';
import { ApiError } from '../http/api-error';
import { parseCursor, START } from './cursor';
import { groupCommit } from './group-commit';
import { pull } from './pull';
import { storePushes, type Push } from './push';

export interface SyncService {
  push(accountId: string, records: unknown[]): Promise<PushReply>;
  /** Returns a `PullReply` as JSON text. */
  pull(accountId: string, since: string | undefined, limit?: number): Promise<string>;
  status(accountId: string): Promise<SyncStatus>;
}

const ACCOUNT_FULL = `This account is full: it holds ${MAX_RECORDS_PER_ACCOUNT.toLocaleString('en')} records. Deleted ones make room after 30 days, and Delete all at once.`;

export async function startSyncService(
  database: Database,
  now: () => number,
): Promise<SyncService> {
  const { db } = database;
  await db
    .updateTable('sync_epoch')
    .set({ epoch: randomBytes(9).toString('base64url') })
    .execute();
  const store = groupCommit((pushes: Push[]) => storePushes(database, pushes, isoTime(now())));

  return {
    async push(accountId, inputs) {
      if (inputs.length > MAX_RECORDS_PER_PUSH) {
        throw new ApiError(
          413,
          'TOO_MANY_RECORDS',
          `Send at most ${MAX_RECORDS_PER_PUSH} records at a time. Nothing was stored.`,
        );
      }
      const refused: Refusal[] = [];
      const indexes = new Map<SyncRecord, number>();
      inputs.forEach((input, index) => {
        const checked = checkRecord(input);
        if ('record' in checked) indexes.set(checked.record, index);
        else refused.push({ index, code: 'INVALID_RECORD', message: checked.problem });
      });
      if (indexes.size === 0) return { refused };

      const withoutRoom = await store({ accountId, records: [...indexes.keys()] });
      if (!withoutRoom) throw new ApiError(401, 'UNAUTHORIZED', 'This account no longer exists.');
      if (withoutRoom.length === inputs.length)
        throw new ApiError(409, 'ACCOUNT_FULL', ACCOUNT_FULL);
      for (const record of withoutRoom) {
        refused.push({
          index: indexes.get(record) ?? 0,
          code: 'ACCOUNT_FULL',
          message: ACCOUNT_FULL,
        });
      }
      return { refused };
    },

    pull: (accountId, since, limit = MAX_RECORDS_PER_PULL) =>
      pull(db, { accountId, since: since ? parseCursor(since) : START, limit }, now),

    async status(accountId) {
      const account = await db
        .selectFrom('sync_accounts')
        .select('record_count')
        .where('account_id', '=', accountId)
        .executeTakeFirst();
      return { enabled: true, records: account?.record_count ?? 0 };
    },
  };
}
