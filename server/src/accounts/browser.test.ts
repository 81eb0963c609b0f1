import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/client';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
  email = (await server.signUp()).account.email;
});
afterAll(() => server.close());

function send(name: string, headers: Record<string, string>, payload: object | string = {}) {
  return server.app.inject({ method: 'POST', url: `/api/auth/${name}`, headers, payload });
}

async function signInAt(origin: string) {
  const page = { host: new URL(origin).host, origin };
  const reply = await send('sign-in', page, {
    email,
    password: TEST_PASSWORD,
    credential: 'cookie',
  });
  const cookie = String(reply.headers['set-cookie']).split(';')[0] ?? '';
  return { reply, page: { ...page, cookie } };
}

test.each([
  'http://localhost:3000',
  'http://127.0.0.1:3000',
  'http://192.168.1.20:3000',
  'https://keto.example.com',
])('a page at %s keeps its session in a cookie that scripts cannot read', async (origin) => {
  const { reply, page } = await signInAt(origin);
  expect(reply.json()).not.toHaveProperty('sessionToken');
  expect(reply.cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict', path: '/api/auth' }]);
  expect(reply.cookies[0]?.secure ?? false).toBe(origin.startsWith('https:'));

  const refreshed = await send('token', page);
  expect(refreshed.json()).not.toHaveProperty('sessionToken');
  expect(await server.syncStatus(refreshed.json<{ accessToken: string }>().accessToken)).toBe(200);

  expect((await send('sign-out', page)).cookies).toMatchObject([{ value: '', maxAge: 0 }]);
  expect((await send('token', page)).statusCode).toBe(401);
});

test('another origin can neither use the cookie nor sign a browser in', async () => {
  const { page } = await signInAt('http://localhost:3000');
  const elsewhere: Record<string, string>[] = [
    { origin: 'http://localhost:4000', 'sec-fetch-site': 'same-site' },
    { origin: 'https://other.example', 'sec-fetch-site': 'cross-site' },
    { origin: 'http://other.example' },
    { origin: 'null' },
  ];
  for (const headers of elsewhere) {
    expect((await send('sign-out', { ...page, ...headers })).statusCode).toBe(403);
    const signIn = await send(
      'sign-in',
      { ...page, ...headers },
      { email, password: TEST_PASSWORD },
    );
    expect(signIn.statusCode).toBe(403);
  }
  expect((await send('sign-out', { ...page, 'content-type': 'text/plain' }, '{}')).statusCode).toBe(
    415,
  );
  expect((await send('token', page)).statusCode).toBe(200);
});

test('a proxy that rewrites Host does not lock the page out', async () => {
  const { page } = await signInAt('https://keto.example.com');
  const proxied = { ...page, host: '127.0.0.1:3000', 'sec-fetch-site': 'same-origin' };
  expect((await send('token', proxied)).statusCode).toBe(200);
});

test('the cookie alone does not open sync', async () => {
  const { page } = await signInAt('http://localhost:3000');
  expect((await server.app.inject({ url: '/api/sync/status', headers: page })).statusCode).toBe(
    401,
  );
});
