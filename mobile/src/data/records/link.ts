import type { Reader, Transaction } from '../database';

/** Whose records this device holds, and how far it has synced them. */
export interface Link {
  /** Null until the first sign-in; kept after signing out. */
  serverUrl: string | null;
  accountId: string | null;
  email: string | null;
  signedIn: 0 | 1;
  /** Set until the first full pull from an account that the records have just joined. */
  joining: 0 | 1;
  /** Rises whenever a reply that is still on its way must be dropped. */
  generation: number;
  cursor: string | null;
  /** The server's clock minus this device's, in milliseconds. */
  clockOffset: number;
  lastSyncedAt: string | null;
  /** The address set in Settings, if any. */
  chosenServerUrl: string | null;
}

export async function readLink(reader: Reader): Promise<Link> {
  const [link] = await reader.all<Link>(
    `select server_url as serverUrl, account_id as accountId, email, signed_in as signedIn, joining,
       generation, cursor, clock_offset as clockOffset, last_synced_at as lastSyncedAt,
       chosen_server_url as chosenServerUrl
     from sync_state`,
  );
  if (!link) throw new Error('The database on this device is damaged: it has no sync state.');
  return link;
}

/** Starts again from an empty cursor, offering the server everything that this device holds. */
export async function startOver(transaction: Transaction): Promise<void> {
  await transaction.script(`
    update records set state = 'unsent' where state in ('synced', 'unconfirmed');
    update sync_state set cursor = null;`);
}
