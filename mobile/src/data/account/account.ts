import {
  changePasswordSchema,
  deleteAccountSchema,
  grantSchema,
  requestPasswordResetSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@keto/core/accounts/api';
import type { z } from 'zod';
import type { SyncEngine } from '../sync/engine';
import { createRequest, RequestError, type Request } from '../sync/request';
import { foreignRecords, type ForeignRecords } from './ownership';
import { parseServerAddress } from './server-address';
import { emptySchema, revokeSession, SIGN_IN_ENDED, type Session } from './session';
import type { SessionOptions, Sessions } from './sessions';

interface Credentials {
  email: string;
  password: string;
}

/** The records on this device are another account's. Nothing is sent until it is answered. */
export interface OwnershipQuestion extends ForeignRecords {
  answer(choice: 'bring' | 'clear' | 'cancel'): Promise<void>;
}

/** Every method rejects with an Error whose message is a sentence fit to show. */
export interface Account {
  create(credentials: Credentials): Promise<OwnershipQuestion | null>;
  signIn(credentials: Credentials): Promise<OwnershipQuestion | null>;
  /** Works offline too. The sync state's `pending` says how many changes are unsent. */
  signOut(choice: { clearDevice: boolean }): Promise<void>;
  changePassword(passwords: { currentPassword: string; newPassword: string }): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  resetPassword(form: { token: string; newPassword: string }): Promise<void>;
  deleteAccount(form: { password: string; clearDevice: boolean }): Promise<void>;
  /** Signs out of the present server, unless the address is the same. */
  changeServer(address: string): Promise<void>;
}

function checked<Form>(schema: z.ZodType<Form>, input: unknown): Form {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new RequestError(
    'INVALID_REQUEST',
    result.error.issues[0]?.message ?? result.error.message,
  );
}

export function createAccount(
  options: SessionOptions,
  engine: SyncEngine,
  sessions: Sessions,
): Account {
  const { database, credential, schedule } = options;
  /** In a browser, a late reply to a sign-out would remove the next sign-in's cookie. */
  let revoking: Promise<unknown> = Promise.resolve();

  function server(): { serverUrl: string; request: Request } {
    const { serverUrl } = engine.state();
    if (!serverUrl) throw new RequestError('NO_SERVER', 'Set the address of your server first.');
    return { serverUrl, request: createRequest(serverUrl, credential, schedule) };
  }

  function session(): Session {
    const current = sessions.current();
    if (!current) throw new RequestError('SIGNED_OUT', SIGN_IN_ENDED);
    return current;
  }

  /** If the server cannot be told, the session there expires unused. */
  async function revoke(call: Promise<unknown> | undefined): Promise<void> {
    revoking = call?.catch(() => undefined) ?? revoking;
    await revoking;
  }

  async function signOut(choice: { clearDevice: boolean }): Promise<void> {
    const leaving = sessions.current();
    await sessions.end(choice);
    await revoke(leaving?.revoke());
  }

  async function enter(
    name: 'sign-up' | 'sign-in',
    body: object,
  ): Promise<OwnershipQuestion | null> {
    if (sessions.current()) throw new RequestError('SIGNED_IN', 'Sign out of this account first.');
    const { serverUrl, request } = server();
    await revoking;
    const grant = await request({ path: `/api/auth/${name}`, body, reply: grantSchema });
    const owner = { serverUrl, accountId: grant.account.id, email: grant.account.email };
    const foreign = await foreignRecords(database, owner);
    if (!foreign) {
      await sessions.begin(owner, grant, { clearDevice: false });
      return null;
    }
    return {
      ...foreign,
      answer: (choice) =>
        choice === 'cancel'
          ? revoke(revokeSession(request, grant.sessionToken))
          : sessions.begin(owner, grant, { clearDevice: choice === 'clear' }),
    };
  }

  return {
    create: async (form) => enter('sign-up', checked(signUpSchema, { ...form, credential })),
    signIn: async (form) => enter('sign-in', checked(signInSchema, { ...form, credential })),
    signOut,
    changePassword: async (form) => session().changePassword(checked(changePasswordSchema, form)),

    async requestPasswordReset(email) {
      const body = checked(requestPasswordResetSchema, { email });
      await server().request({
        path: '/api/auth/request-password-reset',
        body,
        reply: emptySchema,
      });
    },

    async resetPassword(form) {
      const body = checked(resetPasswordSchema, form);
      await server().request({ path: '/api/auth/reset-password', body, reply: emptySchema });
    },

    async deleteAccount({ password, clearDevice }) {
      await session().deleteAccount(checked(deleteAccountSchema, { password }));
      await sessions.end({ clearDevice });
    },

    async changeServer(address) {
      const serverUrl = parseServerAddress(address);
      if (serverUrl === engine.state().serverUrl) return;
      await database.write((transaction) =>
        transaction.run('update sync_state set chosen_server_url = ?', serverUrl),
      );
      await signOut({ clearDevice: false });
    },
  };
}
