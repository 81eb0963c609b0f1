import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { CommandError, reasonOf } from '../command-error';
import { connect } from '../database/open';
import type { Settings } from '../settings';
import { makeDataDir, requireDatabase } from './storage';

/** The file gets its name only when it is whole and on the disk. */
async function writeWhole(
  path: string,
  write: (draft: string) => Promise<void> | void,
): Promise<void> {
  const draft = `${path}.${process.pid}.partial`;
  await writeFile(draft, '', { mode: 0o600 });
  try {
    await write(draft);
    const handle = await open(draft, 'r+');
    await handle.sync().finally(() => handle.close());
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** One consistent snapshot, with whatever the write-ahead log holds, while the server runs. */
function copySqlite(source: string, target: string): void {
  const file = new Sqlite(source, { fileMustExist: true });
  try {
    const isOurs = file.prepare("select 1 from sqlite_schema where name = 'format'").get();
    if (!isOurs) throw new Error(`${source} is not a Keto Recipe database.`);
    file.prepare('vacuum into ?').run(target);
  } finally {
    file.close();
  }
}

async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  // Other users of the machine can read a program's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password) || url.searchParams.get('password');
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  try {
    await promisify(execFile)(
      tool,
      ['--no-password', '--no-owner', '--no-privileges', `--dbname=${url.href}`, ...args],
      {
        env: { ...process.env, ...(password && { PGPASSWORD: password }) },
      },
    );
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: string };
    const missing = `${tool} was not found. Install PostgreSQL's client programs.`;
    throw new Error(code === 'ENOENT' ? missing : stderr?.trim(), { cause: error });
  }
}

async function restorePostgres(url: string, file: string): Promise<void> {
  const { db } = connect({ kind: 'postgres', url });
  const { rows } = await sql`select 1 where to_regclass('format') is not null`
    .execute(db)
    .finally(() => db.destroy());
  if (rows.length > 0)
    throw new Error('the database is in use. Point DATABASE_URL at an empty one.');
  await runPostgresTool('pg_restore', url, ['--single-transaction', file]);
}

export async function backup(settings: Settings, name: string): Promise<void> {
  const { database } = settings;
  const file = resolve(name);
  requireDatabase(settings);
  if (existsSync(file)) throw new CommandError(`${file} exists already. Choose another name.`);
  await writeWhole(file, (draft) =>
    database.kind === 'sqlite'
      ? copySqlite(database.path, draft)
      : runPostgresTool('pg_dump', database.url, ['--format=custom', `--file=${draft}`]),
  ).catch((error: unknown) => {
    throw new CommandError(`No backup was made: ${reasonOf(error)}`);
  });
  console.log(`Backed up to ${file}`);
}

/** Only ever into an empty place, so that a wrong command cannot destroy anything. */
export async function restore(settings: Settings, name: string): Promise<void> {
  const { database } = settings;
  const file = resolve(name);
  try {
    if (!existsSync(file)) throw new Error(`${file} does not exist.`);
    if (database.kind === 'postgres') {
      await restorePostgres(database.url, file);
    } else if (existsSync(database.path) || existsSync(`${database.path}-wal`)) {
      throw new Error(`the database is in use. Stop the server, and move ${database.path}* away.`);
    } else {
      makeDataDir(settings);
      await writeWhole(database.path, (draft) => copySqlite(file, draft));
    }
  } catch (error) {
    throw new CommandError(`Nothing was restored: ${reasonOf(error)}`);
  }
  console.log(`Restored from ${file}`);
}
