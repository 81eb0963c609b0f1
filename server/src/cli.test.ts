import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { version } from '../../package.json';
import { TEST_PASSWORD } from './testing/client';
import { createTestDatabase, DATABASE_KINDS } from './testing/databases';
import { runCommand, spawnServer } from './testing/process';

let folder: string;
let env: { DATA_DIR: string };

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'keto-cli-'));
  env = { DATA_DIR: join(folder, 'data') };
});
afterEach(() => rm(folder, { recursive: true, force: true }));

async function serve(settings: Record<string, string> = env, args: string[] = []) {
  const server = await spawnServer(settings, args);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

function noteRecord(recipeId: string, text: string) {
  const time = new Date().toISOString();
  return { key: `note:${recipeId}`, value: { text }, createdAt: time, updatedAt: time };
}

test('--help and --version answer, even with wrong settings', async () => {
  expect(await runCommand(['--version'], { PORT: 'x' })).toEqual({
    code: 0,
    output: `${version}\n`,
  });
  expect((await runCommand(['--help'], { PORT: 'x' })).output).toContain('reset-password <email>');
});

test.each([
  [['--port', '80'], {}, "Unknown option '--port'"],
  [['start'], {}, 'There is no command "start"'],
  [['backup'], {}, 'Usage: keto-recipe backup <file>'],
  [['backup', 'copy'], {}, 'There is no database at'],
  [['reset-password', 'cook'], {}, 'is not an email address'],
  [[], { PORT: 'x' }, 'PORT must be a number'],
])('%j with %j fails with a message, and writes nothing', async (args, settings, message) => {
  const { code, output } = await runCommand(args, { ...env, ...settings });
  expect(code).toBe(1);
  expect(output).toContain(message);
  expect(output).not.toContain('    at ');
  expect(await readdir(folder)).toEqual([]);
});

test('a port in use, a data folder that is a file and a wrong database are each named', async () => {
  const server = await serve();
  const { port } = new URL(server.url);
  expect(await runCommand([], { ...env, PORT: port })).toMatchObject({
    code: 1,
    output: expect.stringContaining(`Port ${port} is in use`) as string,
  });
  const file = join(env.DATA_DIR, 'auth-secret');
  expect((await runCommand([], { DATA_DIR: file })).output).toContain(`in ${file} (DATA_DIR)`);

  const DATABASE_URL = `postgres://keto:hunter2@127.0.0.1:${port}/keto`;
  await server.stop();
  const { output } = await runCommand([], { DATABASE_URL, AUTH_SECRET: 'x'.repeat(32) });
  expect(output).toContain('Cannot open the database at DATABASE_URL');
  expect(output).not.toContain('hunter2');
});

test('it serves the named folders quietly, keeps private files, and keeps sessions over a restart', async () => {
  const site = join(folder, 'site');
  await mkdir(site);
  await writeFile(join(site, 'index.html'), 'the app');
  await writeFile(join(site, 'catalog.json'), '{}');
  const first = await serve(env, ['--web-dir', site, '--catalog-dir', site]);
  const { accessToken } = await first.signUp();
  expect(await (await fetch(`${first.url}/all`)).text()).toBe('the app');

  const names = await readdir(env.DATA_DIR);
  expect(names).toContain('keto-recipe.sqlite-wal');
  for (const name of ['.', ...names]) {
    expect((await stat(join(env.DATA_DIR, name))).mode & 0o077, name).toBe(0);
  }
  expect(await first.stop('SIGINT')).toEqual({
    code: 0,
    output: `Keto Recipe is at ${first.url}\nAccounts are kept in ${env.DATA_DIR}\n`,
  });
  expect(await (await serve()).syncStatus(accessToken)).toBe(200);
});

test('a request under way is finished before the server stops', async () => {
  const server = await serve();
  const signUp = request(`${server.url}/api/auth/sign-up`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signUp, 'continue');
  const stopped = server.stop();
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 60_000);

  signUp.end(JSON.stringify({ email: 'cook@example.com', password: TEST_PASSWORD }));
  const [response] = (await once(signUp, 'response')) as [IncomingMessage];
  expect(response.resume().statusCode).toBe(200);
  expect((await stopped).code).toBe(0);
});

describe.each(DATABASE_KINDS)('on %s', (kind) => {
  async function emptyDatabase() {
    const stored = await createTestDatabase(kind);
    onTestFinished(() => stored.drop());
    return stored.env;
  }

  test('reset-password works beside the running server, and signs the devices out', async () => {
    const settings = await emptyDatabase();
    const server = await serve(settings);
    const { accessToken } = await server.signUp('cook@example.com');
    expect((await runCommand(['reset-password', 'other@example.com'], settings)).code).toBe(1);

    const { output } = await runCommand(['reset-password', 'Cook@example.com'], settings);
    const password = /New password for cook@example.com: (\S+)/.exec(output)?.[1];
    expect(await server.syncStatus(accessToken)).toBe(401);
    const signIn = await server.post('/api/auth/sign-in', { email: 'cook@example.com', password });
    expect(signIn.status).toBe(200);
  });

  test('a backup of the running server restores its accounts and notes', async () => {
    const [original, replacement] = [await emptyDatabase(), await emptyDatabase()];
    const file = join(folder, 'backup');
    const server = await serve(original);
    const { account, accessToken } = await server.signUp();
    const note = noteRecord('r-0001', 'Use almond flour 🥑');
    await server.post('/api/sync/push', { records: [note] }, accessToken);

    expect((await runCommand(['backup', file], original)).code).toBe(0);
    expect((await stat(file)).mode & 0o077).toBe(0);
    await server.post('/api/sync/push', { records: [noteRecord('r-0002', 'Later')] }, accessToken);
    expect((await runCommand(['backup', file], original)).output).toContain('exists already');
    expect((await runCommand(['restore', file], original)).output).toContain('is in use');

    await writeFile(`${file}.txt`, 'This is a shopping list, and not a backup.');
    expect((await runCommand(['restore', `${file}.txt`], replacement)).output).toContain(
      'Nothing was restored',
    );
    expect((await runCommand(['restore', file], replacement)).code).toBe(0);

    const restored = await serve(replacement);
    const signIn = await restored.post('/api/auth/sign-in', {
      email: account.email,
      password: TEST_PASSWORD,
    });
    const pulled = await fetch(`${restored.url}/api/sync/pull`, {
      headers: { authorization: `Bearer ${String(signIn.body.accessToken)}` },
    });
    expect(await pulled.json()).toMatchObject({ records: [note] });
  });
});
