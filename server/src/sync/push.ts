import type { SyncRecord } from '@keto/core/records/record';
import type { Database } from '../database/open';
import { enter, type Ledger } from './ledger';
import { lockAccounts, readRecords, saveLedgers } from './ledger-queries';

export interface Push {
  accountId: string;
  records: SyncRecord[];
}

/** The records for which there was no room, or null if the account no longer exists. */
export type PushOutcome = SyncRecord[] | null;

async function enterAll(
  db: Database['db'],
  ledgers: Map<string, Ledger>,
  pushes: Push[],
): Promise<PushOutcome[]> {
  await readRecords(db, ledgers, pushes);
  return pushes.map(({ accountId, records }) => {
    const ledger = ledgers.get(accountId);
    return ledger ? records.filter((record) => !enter(ledger, record)) : null;
  });
}

/** Stores any number of pushes in one transaction. */
export function storePushes(
  { db, kind }: Database,
  pushes: Push[],
  now: string,
): Promise<PushOutcome[]> {
  return db.transaction().execute(async (transaction) => {
    const ledgers = await lockAccounts(
      transaction,
      pushes.map(({ accountId }) => accountId),
    );
    const outcomes = await enterAll(transaction, ledgers, pushes);
    const conflicts = [...ledgers].map(([accountId, { earlier }]) => ({
      accountId,
      records: earlier.splice(0),
    }));
    await enterAll(transaction, ledgers, conflicts);
    await saveLedgers({ db: transaction, kind }, [...ledgers.values()], now);
    return outcomes;
  });
}
