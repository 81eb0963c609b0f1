import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { DatabaseKind, DatabaseLocation } from '../database/open';

const POSTGRES_URL = process.env.TEST_DATABASE_URL ?? '';

/** PostgreSQL joins in when TEST_DATABASE_URL names a server on which we may create databases. */
export const DATABASE_KINDS: DatabaseKind[] = POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export const TEST_SECRET = 'a secret that is only ever used in tests';

export interface TestDatabase {
  location: DatabaseLocation;
  /** The settings that make the command use this database. */
  env: Record<string, string>;
  drop(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database. */
export async function createTestDatabase(kind: DatabaseKind): Promise<TestDatabase> {
  if (kind === 'sqlite') {
    const folder = await mkdtemp(join(tmpdir(), 'keto-test-'));
    return {
      location: { kind, path: join(folder, 'keto-recipe.sqlite') },
      env: { DATA_DIR: folder, AUTH_SECRET: TEST_SECRET },
      drop: () => rm(folder, { recursive: true, force: true }),
    };
  }
  const name = `keto_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    location: { kind, url: url.href },
    env: { DATABASE_URL: url.href, AUTH_SECRET: TEST_SECRET },
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}
