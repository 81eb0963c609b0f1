export interface SyncState {
  /** False while no account is signed in. */
  enabled: boolean;
  lastSyncedAt: string | null;
  /** A sentence fit to show. */
  lastError: string | null;
  /** How many writes the server has not acknowledged. Two edits of one note are two. */
  pending: number;
  syncing: boolean;
  /** The account that this device's records belong to. It is kept after signing out. */
  email: string | null;
  serverUrl: string | null;
}
