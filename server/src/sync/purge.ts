import { setImmediate } from 'node:timers/promises';
import { isoTime } from '@keto/core/records/record';
import { TOMBSTONE_LIFE_MS } from '@keto/core/sync/limits';
import type { Database } from '../database/open';
import { lockAccounts } from './ledger-queries';

function purgeAccount(db: Database['db'], accountId: string, before: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const account = (await lockAccounts(transaction, [accountId])).get(accountId)?.before;
    if (!account) return;
    const gone = await transaction
      .deleteFrom('sync_records')
      .where('account_id', '=', accountId)
      .where('deleted_at', '<', before)
      .returning('position')
      .execute();
    await transaction
      .updateTable('sync_accounts')
      .set({
        purged: gone.reduce((highest, { position }) => Math.max(highest, position), account.purged),
        record_count: account.record_count - gone.length,
      })
      .where('account_id', '=', accountId)
      .execute();
  });
}

/** Removes old tombstones an account at a time, so that requests are served in between. */
export async function purgeTombstones(db: Database['db'], now: number): Promise<void> {
  const before = isoTime(now - TOMBSTONE_LIFE_MS);
  const accounts = await db
    .selectFrom('sync_records')
    .select('account_id')
    .distinct()
    .where('deleted_at', '<', before)
    .execute();
  for (const { account_id } of accounts) {
    await purgeAccount(db, account_id, before);
    await setImmediate();
  }
}
