import { expect, onTestFinished, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/client';
import { startTestServer, type TestServerOptions } from '../testing/server';

const twice = { max: 2, minutes: 15 };

async function start(options: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  const signIn = (email: string, password: string, forwardedFor = '203.0.113.1') =>
    server.post('/api/auth/sign-in', { email, password }, { 'x-forwarded-for': forwardedFor });
  return { server, signIn, cook: await server.signUp() };
}

test('wrong passwords are limited, even sent together; right ones and neighbours are not', async () => {
  const { server, signIn, cook } = await start({ limits: { wrongPasswordsPerAccount: twice } });
  const { email } = cook.account;
  const together = (password: string) =>
    Promise.all(Array.from({ length: 6 }, async () => (await signIn(email, password)).status));

  expect(await together(TEST_PASSWORD)).toEqual(Array(6).fill(200));
  // Two hashes may run at once, so one guess more than the limit can get through.
  expect([2, 3]).toContain((await together('a guess')).filter((status) => status === 401).length);

  const refused = await signIn(email, TEST_PASSWORD);
  expect(refused.body.message).toBe('Too many wrong passwords. Try again in 15 minutes.');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
  expect(await server.syncStatus(cook.accessToken)).toBe(200);
  expect((await signIn((await server.signUp()).account.email, TEST_PASSWORD)).status).toBe(200);
});

test('a signed-in device cannot guess the password without limit', async () => {
  const { server, cook } = await start({ limits: { wrongPasswordsPerAccount: twice } });
  const statuses = [];
  for (const name of ['delete-account', 'change-password', 'delete-account']) {
    const body = { password: 'a guess', currentPassword: 'a guess', newPassword: 'a new password' };
    statuses.push((await server.post(`/api/auth/${name}`, body, cook.sessionToken)).status);
  }
  expect(statuses).toEqual([403, 403, 429]);
});

test('X-Forwarded-For is ignored unless a proxy is trusted', async () => {
  const { signIn } = await start({ limits: { wrongPasswordsPerAddress: twice } });
  await signIn('a@example.com', 'a guess', '203.0.113.1');
  await signIn('b@example.com', 'a guess', '203.0.113.2');
  expect((await signIn('c@example.com', 'a guess', '203.0.113.3')).status).toBe(429);
});

test.each([[1], [['loopback']]])(
  'behind proxy %j, the address that it appends counts',
  async (trustProxy) => {
    const { signIn } = await start({ trustProxy, limits: { wrongPasswordsPerAddress: twice } });
    await signIn('a@example.com', 'a guess', '198.51.100.1, 203.0.113.1');
    await signIn('b@example.com', 'a guess', '198.51.100.2, 203.0.113.1');
    expect((await signIn('c@example.com', 'a guess', '198.51.100.3, 203.0.113.1')).status).toBe(
      429,
    );
    expect((await signIn('c@example.com', 'a guess', '203.0.113.2')).status).toBe(401);
  },
);

test('sync is limited for each account, and sign-ups for each address', async () => {
  const { server, cook } = await start({
    limits: { syncRequestsPerAccount: twice, signUpsPerAddress: twice },
  });
  const statuses = [];
  for (let count = 0; count < 3; count++) statuses.push(await server.syncStatus(cook.accessToken));
  expect(statuses).toEqual([200, 200, 429]);
  expect(await server.syncStatus((await server.signUp()).accessToken)).toBe(200);
  await expect(server.signUp()).rejects.toThrow('Too many new accounts');
});
