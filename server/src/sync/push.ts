import { isoTime } from '@keto/core/records/record';
import type { Database } from '../database/open';
import type { Entry } from './entry';
import { groupCommit } from './group-commit';
import { enter, type Ledger } from './ledger';
import { lockAccounts, readRecords, saveLedgers } from './ledger-queries';

export interface Push {
  accountId: string;
  entries: Entry[];
}

/** The places of the entries for which there was no room, or null if the account no longer exists. */
export type PushOutcome = number[] | null;

/** Resolves once the push is on the disk. */
export type StorePush = (push: Push) => Promise<PushOutcome>;

async function enterAll(
  db: Database['db'],
  ledgers: Map<string, Ledger>,
  pushes: Push[],
): Promise<PushOutcome[]> {
  await readRecords(db, ledgers, pushes);
  return pushes.map(({ accountId, entries }) => {
    const ledger = ledgers.get(accountId);
    if (!ledger) return null;
    const withoutRoom: number[] = [];
    entries.forEach((entry, place) => enter(ledger, entry) || withoutRoom.push(place));
    return withoutRoom;
  });
}

function storeTogether(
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
      entries: earlier.splice(0),
    }));
    await enterAll(transaction, ledgers, conflicts);
    await saveLedgers({ db: transaction, kind }, [...ledgers.values()], now);
    return outcomes;
  });
}

/** Pushes that arrive together are stored in one transaction. */
export function pushStore(database: Database, now: () => number): StorePush {
  return groupCommit((pushes: Push[]) => storeTogether(database, pushes, isoTime(now())));
}
