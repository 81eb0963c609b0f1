import { Kysely } from 'kysely';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

export type DatabaseLocation = { kind: 'sqlite'; path: string } | { kind: 'postgres'; url: string };
export type DatabaseKind = DatabaseLocation['kind'];

export interface Database {
  kind: DatabaseKind;
  db: Kysely<Tables>;
}

/** Connects and leaves the tables as they are. `db.destroy()` closes it. */
export function connect(location: DatabaseLocation): Database {
  const dialect =
    location.kind === 'sqlite' ? sqliteDialect(location.path) : postgresDialect(location.url);
  return { kind: location.kind, db: new Kysely<Tables>({ dialect }) };
}

/** Connects and brings the tables up to date. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const database = connect(location);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
}
