import type { Grant } from '@keto/core/accounts/api';
import type { Device } from '../records/device';
import { readLink } from '../records/link';
import type { SyncEngine } from '../sync/engine';
import { createHttpBackend } from '../sync/http-backend';
import { createRequest, type Credential } from '../sync/request';
import type { Schedule } from '../sync/timers';
import { linkAccount, unlinkAccount, type Owner } from './ownership';
import { createSession, SIGN_IN_ENDED, type Session } from './session';

const TOKEN_KEY = 'session-token';

export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface SessionOptions extends Device {
  secureStorage: SecureStorage;
  credential: Credential;
  schedule: Schedule;
  /** Removes what the device holds of a person outside their records, such as unsaved drafts. */
  onCleared?: () => Promise<void>;
}

/** Keeps the saved credential, the records' owner and the engine's backend in step. */
export interface Sessions {
  current(): Session | null;
  resume(): Promise<void>;
  begin(owner: Owner, grant: Grant, choice: { clearDevice: boolean }): Promise<void>;
  /** Forgets the session on this device only. */
  end(choice: { clearDevice: boolean }, notice?: string): Promise<void>;
}

export function createSessions(options: SessionOptions, engine: SyncEngine): Sessions {
  const { database, secureStorage, credential, schedule } = options;
  let current: Session | null = null;

  async function connect(
    { serverUrl, accountId }: Omit<Owner, 'email'>,
    generation: number,
    { accessToken, sessionToken }: Partial<Grant>,
  ): Promise<void> {
    const session: Session = createSession({
      request: createRequest(serverUrl, credential, schedule),
      accountId,
      accessToken,
      sessionToken,
      async saveSessionToken(token) {
        if (session === current) await secureStorage.set(TOKEN_KEY, token);
      },
      async onEnded() {
        if (session === current) await sessions.end({ clearDevice: false }, SIGN_IN_ENDED);
      },
    });
    current = session;
    await engine.connect({ backend: createHttpBackend(session.request), generation });
    engine.nudge();
  }

  const sessions: Sessions = {
    current: () => current,

    async resume() {
      const { signedIn, serverUrl, accountId, generation } = await readLink(database);
      if (!signedIn || !serverUrl || !accountId) return engine.connect(null);
      const sessionToken = credential === 'cookie' ? undefined : await secureStorage.get(TOKEN_KEY);
      // A phone set up from another's backup has the database and not the keychain.
      if (sessionToken === null) return sessions.end({ clearDevice: false }, SIGN_IN_ENDED);
      return connect({ serverUrl, accountId }, generation, { sessionToken });
    },

    async begin(owner, grant, choice) {
      if (grant.sessionToken) await secureStorage.set(TOKEN_KEY, grant.sessionToken);
      await connect(owner, await linkAccount(options, owner, choice), grant);
      if (choice.clearDevice) await options.onCleared?.();
    },

    async end(choice, notice) {
      await unlinkAccount(options, choice);
      current = null;
      await engine.connect(null, notice);
      await secureStorage.remove(TOKEN_KEY);
      if (choice.clearDevice) await options.onCleared?.();
    },
  };
  return sessions;
}
