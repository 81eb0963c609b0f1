import { DELETE_ALL_KEY, isDeletedByAll } from '@keto/core/records/delete-all';
import { MAX_RECORDS_PER_ACCOUNT } from '@keto/core/sync/limits';
import { merge } from '@keto/core/sync/merge';
import { entryOf, recordOf, type Entry } from './entry';
import type { AccountRow } from './tables';

/** One account's part of a transaction, worked out in memory while its row is locked. */
export interface Ledger {
  /** As it was when locked. */
  before: Readonly<AccountRow>;
  account: AccountRow;
  /** The records read so far, as they now stand. */
  known: Map<string, Entry>;
  /** The keys to write, with their new positions. */
  positions: Map<string, number>;
  /** Earlier versions that conflicts have made, still to be entered. */
  earlier: Entry[];
}

export function openLedger(before: AccountRow, epoch: string): Ledger {
  return {
    before,
    account: { ...before, epoch },
    known: new Map(),
    positions: new Map(),
    earlier: [],
  };
}

function mergeEntries(
  stored: Entry | undefined,
  pushed: Entry,
): { winner: Entry; earlier: Entry | null } {
  if (!stored) return { winner: pushed, earlier: null };
  const theirs = recordOf(pushed);
  const { winner, earlier } = merge(recordOf(stored), theirs);
  return { winner: winner === theirs ? pushed : stored, earlier: earlier && entryOf(earlier) };
}

/** Returns false, having changed nothing, when the account has no room for the record. */
export function enter(ledger: Ledger, entry: Entry): boolean {
  const { account, known } = ledger;
  if (isDeletedByAll(entry, account.deleted_all_at)) return true;

  const stored = known.get(entry.key);
  const { winner, earlier } = mergeEntries(stored, entry);
  const isDeleteAll = entry.key === DELETE_ALL_KEY;
  const isFull = account.record_count + ledger.earlier.length >= MAX_RECORDS_PER_ACCOUNT;
  if (isFull && (!stored || earlier) && !isDeleteAll) return false;

  if (!stored) account.record_count++;
  if (earlier) ledger.earlier.push(earlier);
  if (isDeleteAll) account.deleted_all_at = winner.updatedAt;
  known.set(entry.key, winner);
  // Also when the stored version won: the sender learns the outcome from its next pull.
  ledger.positions.set(entry.key, ++account.head);
  return true;
}
