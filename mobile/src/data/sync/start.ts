import { createAccount, type Account } from '../account/account';
import { createSessions, type SecureStorage, type SessionOptions } from '../account/sessions';
import type { Device } from '../records/device';
import { createSyncEngine, type Sync } from './engine';
import type { Credential } from './request';
import { realSchedule, type Schedule } from './timers';

export interface SyncOptions extends Device {
  secureStorage: SecureStorage;
  credential: Credential;
  defaultServerUrl: string | null;
  schedule?: Schedule;
  onCleared?: SessionOptions['onCleared'];
}

/** Picks up the saved sign-in and begins a sync, without waiting for the network. */
export async function startSync({
  schedule = realSchedule,
  ...rest
}: SyncOptions): Promise<{ sync: Sync; account: Account }> {
  const options = { ...rest, schedule };
  const engine = createSyncEngine(options);
  const sessions = createSessions(options, engine);
  await sessions.resume();
  return { sync: engine, account: createAccount(options, engine, sessions) };
}
