import { DELETE_ALL_KEY } from '@keto/core/records/delete-all';
import type { Reader, Transaction } from '../database';
import type { Device } from '../records/device';
import { readLink, startOver, type Link } from '../records/link';
import { deleteRows } from '../records/rows';

export interface Owner {
  serverUrl: string;
  accountId: string;
  email: string;
}

export interface ForeignRecords {
  previousEmail: string;
  records: number;
}

function isLinkedTo(link: Link, owner: Owner): boolean {
  return link.accountId === owner.accountId && link.serverUrl === owner.serverUrl;
}

/** The records here that belong to another account. Those made before any sign-in belong to none. */
export async function foreignRecords(reader: Reader, owner: Owner): Promise<ForeignRecords | null> {
  const link = await readLink(reader);
  if (link.email === null || isLinkedTo(link, owner)) return null;
  const [row] = await reader.all<{ count: number }>(
    'select count(*) as count from records where value is not null and key <> ?',
    DELETE_ALL_KEY,
  );
  return row?.count ? { previousEmail: link.email, records: row.count } : null;
}

async function clearRecords(transaction: Transaction): Promise<string[]> {
  await transaction.run(
    'update sync_state set server_url = null, account_id = null, email = null, cursor = null, last_synced_at = null',
  );
  return deleteRows(transaction, 'true');
}

/** Signs the device's records in to `owner`, and returns the link's new generation. */
export async function linkAccount(
  { database, store }: Device,
  owner: Owner,
  { clearDevice }: { clearDevice: boolean },
): Promise<number> {
  const { cleared, generation } = await database.write(async (transaction) => {
    const cleared = clearDevice ? await clearRecords(transaction) : [];
    const link = await readLink(transaction);
    if (!isLinkedTo(link, owner)) {
      // Deletions were meant for the records' old home, never for this account.
      await deleteRows(transaction, 'value is null or key = ?', DELETE_ALL_KEY);
      await startOver(transaction);
      await transaction.run('update sync_state set joining = 1, last_synced_at = null');
    }
    await transaction.run(
      'update sync_state set server_url = ?, account_id = ?, email = ?, signed_in = 1, generation = generation + 1',
      owner.serverUrl,
      owner.accountId,
      owner.email,
    );
    return { cleared, generation: link.generation + 1 };
  });
  if (cleared.length > 0) store.announce(cleared);
  return generation;
}

/** Unless they are cleared, the records still belong to the account, and sync again at its next sign-in. */
export async function unlinkAccount(
  { database, store }: Device,
  { clearDevice }: { clearDevice: boolean },
): Promise<void> {
  const cleared = await database.write(async (transaction) => {
    await transaction.run('update sync_state set signed_in = 0, generation = generation + 1');
    return clearDevice ? clearRecords(transaction) : [];
  });
  if (cleared.length > 0) store.announce(cleared);
}
