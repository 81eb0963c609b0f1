import type { Grant } from '@keto/core/accounts/api';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/client';
import { createTestDatabase, DATABASE_KINDS, type TestDatabase } from '../testing/databases';
import { spawnServer, type ServerProcess } from '../testing/process';
import { startTestServer, type TestServer } from '../testing/server';
import { ACCESS_TOKEN_SECONDS } from './access-tokens';

describe.each(DATABASE_KINDS)('accounts on %s', (kind) => {
  let stored: TestDatabase;
  let server: TestServer;
  let other: ServerProcess;
  let clockAhead = 0;

  beforeAll(async () => {
    stored = await createTestDatabase(kind);
    server = await startTestServer({
      location: stored.location,
      now: () => Date.now() + clockAhead,
    });
    other = await spawnServer(stored.env);
  });
  afterAll(async () => {
    await server.close();
    await other.stop();
    await stored.drop();
  });

  const signIn = (email: string, password = TEST_PASSWORD) =>
    server.post<Required<Grant>>('/api/auth/sign-in', { email, password });

  test('an account is created, and signs in however its address is typed', async () => {
    const created = await server.signUp('Cook@Example.com');
    const { status, body, headers } = await signIn('  COOK@example.com ');
    expect(status).toBe(200);
    expect(body.account).toEqual({ id: created.account.id, email: 'cook@example.com' });
    expect(headers.get('set-cookie')).toBeNull();
    expect(headers.get('cache-control')).toBe('no-store');
    expect(await other.syncStatus(body.accessToken)).toBe(200);
  });

  test('two instances asked for the same address make one account', async () => {
    const body = { email: 'twice@example.com', password: TEST_PASSWORD };
    const answers = await Promise.all(
      [server, other].map((one) => one.post('/api/auth/sign-up', body)),
    );
    expect(answers.map((answer) => answer.body.code).sort()).toEqual(['EMAIL_TAKEN', undefined]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { account } = await server.signUp();
    const wrong = await signIn(account.email, 'not the password');
    expect(wrong).toMatchObject({ status: 401, body: { code: 'WRONG_CREDENTIALS' } });
    expect((await signIn('nobody@example.com')).body).toEqual(wrong.body);
  });

  test('a password of emoji that is too long is refused in words, wherever it is given', async () => {
    const { account, sessionToken } = await server.signUp();
    const long = '🥑'.repeat(65);
    for (const [name, body] of [
      ['sign-up', { email: 'long@example.com', password: long }],
      ['sign-in', { email: account.email, password: long }],
      ['change-password', { currentPassword: TEST_PASSWORD, newPassword: long }],
    ] as const) {
      expect(await server.post(`/api/auth/${name}`, body, sessionToken)).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining('at most 128 characters') },
      });
    }
  });

  test('an expired access token is refused, and the session gets a new one', async () => {
    const { accessToken, sessionToken } = await server.signUp();
    clockAhead += ACCESS_TOKEN_SECONDS * 1000;
    expect(await server.syncStatus(accessToken)).toBe(401);
    const { body } = await server.post<Grant>('/api/auth/token', {}, sessionToken);
    expect(await server.syncStatus(body.accessToken)).toBe(200);
  });

  test('a session in use is extended, and one that has run out is refused', async () => {
    const { account, sessionToken } = await server.signUp();
    const { db } = server.database;
    const expireIn = (days: number) =>
      db
        .updateTable('session')
        .set({ expiresAt: new Date(Date.now() + days * 86_400_000).toISOString() })
        .where('userId', '=', account.id)
        .execute();

    await expireIn(2);
    await server.post('/api/auth/token', {}, sessionToken);
    const row = await db
      .selectFrom('session')
      .select('expiresAt')
      .where('userId', '=', account.id)
      .executeTakeFirstOrThrow();
    expect(new Date(row.expiresAt).getTime()).toBeGreaterThan(Date.now() + 360 * 86_400_000);

    await expireIn(-1);
    expect((await server.post('/api/auth/token', {}, sessionToken)).body.code).toBe('SIGNED_OUT');
  });

  test('no token works altered, unsigned or in the place of the other', async () => {
    const { accessToken, sessionToken } = await server.signUp();
    const [sessionId, expiry, signature] = accessToken.split('.');
    for (const token of [
      `${sessionId}.${expiry}0.${signature}`,
      `${sessionId}`,
      sessionToken,
      '..',
    ]) {
      expect(await server.syncStatus(token)).toBe(401);
    }
    const asStored = sessionToken.split('.')[0];
    for (const token of [asStored, `${asStored}.${signature}`, accessToken]) {
      expect((await server.post('/api/auth/token', {}, token)).status).toBe(401);
    }
  });

  test('signing out stops both tokens at once on every instance, and only those', async () => {
    const phone = await server.signUp();
    const tablet = (await signIn(phone.account.email)).body;
    expect(await other.syncStatus(phone.accessToken)).toBe(200);

    expect((await server.post('/api/auth/sign-out', {}, phone.sessionToken)).status).toBe(200);
    for (const one of [server, other]) {
      expect(await one.syncStatus(phone.accessToken)).toBe(401);
      expect((await one.post('/api/auth/token', {}, phone.sessionToken)).status).toBe(401);
      expect(await one.syncStatus(tablet.accessToken)).toBe(200);
    }
    expect((await server.post('/api/auth/sign-out', {}, phone.sessionToken)).status).toBe(200);
  });

  test('changing the password needs the old one, and signs out the other devices', async () => {
    const phone = await server.signUp();
    const tablet = (await signIn(phone.account.email)).body;
    const change = (currentPassword: string) =>
      server.post<Grant>(
        '/api/auth/change-password',
        { currentPassword, newPassword: 'crème fraîche 🥑' },
        phone.sessionToken,
      );

    expect(await change('a guess')).toMatchObject({
      status: 403,
      body: { code: 'WRONG_PASSWORD' },
    });
    expect(await other.syncStatus(tablet.accessToken)).toBe(200);

    const renewed = (await change(TEST_PASSWORD)).body;
    expect(await other.syncStatus(tablet.accessToken)).toBe(401);
    expect(await other.syncStatus(renewed.accessToken)).toBe(200);
    expect((await other.post('/api/auth/token', {}, renewed.sessionToken)).status).toBe(200);
    expect((await signIn(phone.account.email)).status).toBe(401);
    expect((await signIn(phone.account.email, 'crème fraîche 🥑')).status).toBe(200);
  });

  test('deleting an account needs its password, and frees its address', async () => {
    const { account, accessToken, sessionToken } = await server.signUp();
    const remove = async (body: object) =>
      (await server.post('/api/auth/delete-account', body, sessionToken)).status;

    expect(await remove({})).toBe(400);
    expect(await remove({ password: '' })).toBe(400);
    expect(await remove({ password: 'a guess' })).toBe(403);
    expect(await other.syncStatus(accessToken)).toBe(200);

    expect(await remove({ password: TEST_PASSWORD })).toBe(200);
    expect(await other.syncStatus(accessToken)).toBe(401);
    expect((await signIn(account.email)).status).toBe(401);
    expect((await server.signUp(account.email)).account.id).not.toBe(account.id);
  });
});

test('an account that the database cannot store is the server’s fault, and is logged', async () => {
  const lines: string[] = [];
  const server = await startTestServer({ log: (line) => lines.push(line) });
  onTestFinished(() => server.close());
  await sql`create trigger full_disk before insert on user begin select raise(abort, 'full'); end`.execute(
    server.database.db,
  );

  const answer = await server.post('/api/auth/sign-up', {
    email: 'cook@example.com',
    password: TEST_PASSWORD,
  });
  expect(answer).toMatchObject({ status: 500, body: { code: 'SERVER_ERROR' } });
  expect(lines.join()).toContain('FAILED_TO_CREATE_USER');
});
