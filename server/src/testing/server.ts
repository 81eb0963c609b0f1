import type { FastifyInstance } from 'fastify';
import { createApp, type AppOptions } from '../app';
import {
  openDatabase,
  type Database,
  type DatabaseKind,
  type DatabaseLocation,
} from '../database/open';
import { clientFor, type TestClient } from './client';
import { createTestDatabase, TEST_SECRET } from './databases';

export interface TestServerOptions extends Partial<Omit<AppOptions, 'database'>> {
  kind?: DatabaseKind;
  /** An existing database, which outlives the server. Otherwise it gets a fresh one of `kind`. */
  location?: DatabaseLocation;
}

export interface TestServer extends TestClient {
  app: FastifyInstance;
  database: Database;
  close(): Promise<void>;
}

/** The real server, in this process, on a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { location, drop } = options.location
    ? { location: options.location, drop: undefined }
    : await createTestDatabase(options.kind ?? 'sqlite');
  const database = await openDatabase(location);
  const app = await createApp({ secret: TEST_SECRET, ...options, database });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...clientFor(url),
    app,
    database,
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await database.db.destroy();
      await drop?.();
    },
  };
}
