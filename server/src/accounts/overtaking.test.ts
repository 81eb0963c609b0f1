import type { Grant } from '@keto/core/accounts/api';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/client';
import { createTestDatabase, DATABASE_KINDS, TEST_SECRET } from '../testing/databases';
import { spawnServer } from '../testing/process';
import { startTestServer } from '../testing/server';
import { createAccounts } from './accounts';

test('a sign-in with the old password leaves no session when a reset overtakes it', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { db } = server.database;
  const { email } = (await server.signUp()).account;
  // Does what a reset in another process does, after the password is checked and before the session is stored.
  await sql`create trigger reset_meanwhile before insert on session begin
    delete from session; update account set password = 'another hash';
  end`.execute(db);

  const { body } = await server.post('/api/auth/sign-in', { email, password: TEST_PASSWORD });
  expect(body.code).toBe('WRONG_CREDENTIALS');
  expect(await db.selectFrom('session').select('id').execute()).toEqual([]);
});

// SQLite has one writer at a time, so nothing can land inside its transactions.
describe.each(DATABASE_KINDS.filter((kind) => kind !== 'sqlite'))('on %s', (kind) => {
  test.each(['reset', 'change'])(
    'a sign-in in the middle of a password %s is ended by it',
    async (way) => {
      const stored = await createTestDatabase(kind);
      const server = await startTestServer({ location: stored.location });
      const other = await spawnServer(stored.env);
      onTestFinished(async () => {
        await Promise.all([server.close(), other.stop()]);
        await stored.drop();
      });
      const { db } = server.database;
      const { account, sessionToken } = await server.signUp();
      const newPassword = 'cream and bacon';
      const token = await createAccounts(server.database, TEST_SECRET).issueResetToken(
        account.email,
      );
      const replacePassword = () =>
        way === 'reset'
          ? server.post('/api/auth/reset-password', { token, newPassword })
          : server.post(
              '/api/auth/change-password',
              { currentPassword: TEST_PASSWORD, newPassword },
              sessionToken,
            );
      const blocked = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

      // The lock holds the replacement after it has ended the sessions, and before it stores the password.
      const { replacing, intruder } = await db.transaction().execute(async (locking) => {
        await sql`select 1 from account for update`.execute(locking);
        const replacing = replacePassword();
        await expect
          .poll(async () => (await blocked.execute(db)).rows, { timeout: 10_000 })
          .toHaveLength(1);
        const credentials = { email: account.email, password: TEST_PASSWORD };
        return {
          replacing,
          intruder: await other.post<Required<Grant>>('/api/auth/sign-in', credentials),
        };
      });

      expect([intruder.status, (await replacing).status]).toEqual([200, 200]);
      expect(await other.syncStatus(intruder.body.accessToken)).toBe(401);
      expect((await other.post('/api/auth/token', {}, intruder.body.sessionToken)).status).toBe(
        401,
      );
    },
  );
});
