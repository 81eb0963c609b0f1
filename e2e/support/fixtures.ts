import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { App } from './app';
import { startServer, type Server, type ServerOptions } from './server';

interface Fixtures {
  /** A fresh install that has not been opened yet. */
  app: App;
  /** Another browser profile, with storage and cookies of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<App>;
  /** A server for this test alone. */
  newServer: (options?: ServerOptions) => Promise<Server>;
}

export const test = base.extend<Fixtures, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern -- As above.
  async newServer({}, use) {
    const servers: Server[] = [];
    await use(async (options) => {
      const server = await startServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  // Profiles are on disk: a private window keeps SQLite's file in memory, and writes it slowly.
  async newDevice({ playwright }, use) {
    const profiles = await mkdtemp(join(tmpdir(), 'keto-profiles-'));
    const contexts: BrowserContext[] = [];
    const uncaught: string[] = [];
    await use(async (options) => {
      const profile = join(profiles, randomUUID());
      const context = await playwright.chromium.launchPersistentContext(profile, options);
      contexts.push(context);
      context.on('weberror', (failure) => uncaught.push(String(failure.error().stack)));
      return new App(context.pages()[0] ?? (await context.newPage()));
    });
    await Promise.all(contexts.map((context) => context.close()));
    await rm(profiles, { recursive: true, force: true, maxRetries: 3 });
    expect(uncaught, 'errors that the app did not catch').toEqual([]);
  },

  app: async ({ newDevice }, use) => use(await newDevice()),
});

export { expect };
