import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/server';
import { precompress } from './precompress';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/entry-${HASH}.js`;
const WASM = `/assets/__node_modules/@scope/sqlite/wa-sqlite.${HASH}.wasm`;
const PAGE = '<!doctype html><title>Keto Recipe</title>';
const FILES = {
  'catalog/catalog.json': '{"catalogVersion":1}',
  'catalog/catalog-version.json': '{"catalogVersion":1}',
  'catalog/photos/r-0001.webp': 'a picture',
  'web/index.html': PAGE,
  'web/service-worker.js': 'self.skipWaiting();',
  'web/.env': 'private',
  [`web${SCRIPT}`]: 'console.log("butter");'.repeat(100),
  [`web${WASM}`]: 'wasm',
  'outside.txt': 'private',
};

let folder: string;
let server: TestServer;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), '.keto-files-'));
  for (const [path, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), content);
  }
  const folders = { catalogDir: join(folder, 'catalog'), webDir: join(folder, 'web') };
  await Promise.all(Object.values(folders).map(precompress));
  server = await startTestServer({ folders });
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const get = (url: string, headers: Record<string, string> = {}) =>
  server.app.inject({ url, headers });

test.each([
  ['/', 'text/html', 'no-cache'],
  ['/service-worker.js', 'javascript', 'no-cache'],
  ['/catalog.json?v=1', 'application/json', 'no-cache'],
  ['/catalog-version.json', 'application/json', 'no-cache'],
  ['/photos/r-0001.webp', 'image/webp', 'no-cache'],
  ['/photos/r-0001.webp?v=abc', 'image/webp', 'immutable'],
  [SCRIPT, 'javascript', 'immutable'],
  [WASM, 'application/wasm', 'immutable'],
])('%s is %s, cached as %s', async (url, type, caching) => {
  const { statusCode, headers } = await get(url, { 'accept-encoding': 'gzip, br' });
  expect(statusCode).toBe(200);
  expect(headers['content-type']).toContain(type);
  expect(headers['cache-control']).toContain(caching);
  expect((await get(url, { 'if-none-match': String(headers.etag) })).statusCode).toBe(304);
});

test.each(['/all', '/recipe/r-0001', '/reset-password?token=a.b'])(
  '%s opens the app',
  async (url) => {
    const { body, headers } = await get(url);
    expect(body).toBe(PAGE);
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  },
);

test.each([
  '/photos/r-9999.webp?v=abc',
  '/photos',
  '/_expo/static/js/web/gone.js',
  '/assets/gone',
  '/api/nothing',
  '/api/auth/sign-in',
  '/.env',
  '/..%2foutside.txt',
  '/photos/..%2f..%2foutside.txt',
  '/..%5coutside.txt',
  '/index.html%00',
])('%s is a real 404, and is not cached', async (url) => {
  const reply = await get(url);
  expect(reply.statusCode).toBe(404);
  expect(reply.json()).toMatchObject({ code: 'NOT_FOUND' });
  expect(reply.headers['cache-control']).toBe('no-store');
});

test('a malformed address is refused', async () => {
  expect((await fetch(`${server.url}/%E0%A4%A`)).status).toBe(400);
});

test('each client gets the best encoding that it accepts', async () => {
  const script = FILES[`web${SCRIPT}`];
  const brotli = await get(SCRIPT, { 'accept-encoding': 'gzip, deflate, br, zstd' });
  expect(brotli.headers).toMatchObject({ 'content-encoding': 'br', vary: 'accept-encoding' });
  expect(brotliDecompressSync(brotli.rawPayload).toString()).toBe(script);
  const gzipped = await get(SCRIPT, { 'accept-encoding': 'gzip, br;q=0' });
  expect(gunzipSync(gzipped.rawPayload).toString()).toBe(script);
  expect((await get(SCRIPT)).body).toBe(script);
});

test('ranges and HEAD work', async () => {
  const url = '/photos/r-0001.webp';
  expect(await get(url, { range: 'bytes=2-' })).toMatchObject({ statusCode: 206, body: 'picture' });
  expect((await get(url, { range: 'bytes=99-' })).statusCode).toBe(416);
  const head = await fetch(server.url + url, { method: 'HEAD' });
  expect(head.headers.get('content-length')).toBe('9');
});

test('a rebuilt file is served at once, never its old compressed copy', async () => {
  const before = await get('/catalog.json', { 'accept-encoding': 'br' });
  await writeFile(join(folder, 'catalog/catalog.json'), '{"catalogVersion":2}');
  const after = await get('/catalog.json', {
    'accept-encoding': 'br',
    'if-none-match': String(before.headers.etag),
  });
  expect(after.json()).toEqual({ catalogVersion: 2 });

  await rm(join(folder, 'catalog/catalog-version.json'));
  await precompress(join(folder, 'catalog'));
  expect(await readdir(join(folder, 'catalog/.compressed'))).toHaveLength(2);
  const compressed = await get('/catalog.json', { 'accept-encoding': 'br' });
  expect(brotliDecompressSync(compressed.rawPayload).toString()).toBe(after.body);
});
