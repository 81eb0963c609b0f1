import { randomBytes } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError, reasonOf } from '../command-error';
import { openDatabase, type Database } from '../database/open';
import { MIN_SECRET_LENGTH, type Settings } from '../settings';

function keptSecret(dataDir: string): string {
  const path = join(dataDir, 'auth-secret');
  if (!existsSync(path)) {
    // A link appears whole and never replaces a file, even when two servers start together.
    const draft = `${path}.${process.pid}`;
    writeFileSync(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  const secret = readFileSync(path, 'utf8').trim();
  if (secret.length >= MIN_SECRET_LENGTH) return secret;
  throw new CommandError(`${path} is damaged. Delete it; everyone will have to sign in again.`);
}

export function makeDataDir({ dataDir }: Settings): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
}

/** For commands that work on what a server has stored: a wrong DATA_DIR must not look empty. */
export function requireDatabase({ database }: Settings): void {
  if (database.kind === 'postgres' || existsSync(database.path)) return;
  throw new CommandError(
    `There is no database at ${database.path}. Use the same DATA_DIR or DATABASE_URL as the server.`,
  );
}

export async function openStorage(
  settings: Settings,
): Promise<{ database: Database; secret: string }> {
  const location = settings.database;
  try {
    if (location.kind === 'sqlite') makeDataDir(settings);
    const secret = settings.secret ?? keptSecret(settings.dataDir);
    return { secret, database: await openDatabase(location) };
  } catch (error) {
    if (error instanceof CommandError) throw error;
    const place =
      location.kind === 'sqlite' ? `in ${settings.dataDir} (DATA_DIR)` : 'at DATABASE_URL';
    throw new CommandError(`Cannot open the database ${place}: ${reasonOf(error)}`);
  }
}
