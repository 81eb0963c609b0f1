import type { Database } from './database';
import { RECORD_TABLES, WRITE_COUNTS } from './records/tables';

// Lists and search need every outline at once, and one value crosses from SQLite far faster than
// hundreds of rows. Small columns come first, so that reading them skips the large ones.
const CATALOG_TABLES = `
  create table catalog (
    version integer not null, categories text not null, foods text not null, outlines text not null
  );
  create table recipes (id text primary key, recipe text not null);`;

const PREFERENCE_TABLES = `
  create table preferences (name text primary key, value text not null) without rowid;`;

/** Entry n takes a database from format n to n + 1. A released entry never changes. */
const MIGRATIONS: readonly string[] = [
  CATALOG_TABLES + PREFERENCE_TABLES + RECORD_TABLES,
  WRITE_COUNTS,
];

export async function migrate(database: Database): Promise<void> {
  const [stored] = await database.all<{ user_version: number }>('pragma user_version');
  const format = stored?.user_version ?? 0;
  if (format > MIGRATIONS.length) {
    throw new Error('Your notes were saved by a newer Keto Recipe. Update the app to open them.');
  }
  if (format === MIGRATIONS.length) return;
  await database.write((transaction) =>
    transaction.script(
      `${MIGRATIONS.slice(format).join('\n')} pragma user_version = ${MIGRATIONS.length};`,
    ),
  );
}
