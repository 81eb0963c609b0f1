import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type SqliteDatabase,
} from 'kysely';

const MAX_PREPARED_STATEMENTS = 256;

/** Takes the write lock at once: a deferred transaction fails if a command writes meanwhile. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely prepares every query afresh, which costs more than running a small one. */
function reusingStatements(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => file.close(),
    prepare(text) {
      const statement = statements.get(text) ?? file.prepare(text);
      if (statements.size >= MAX_PREPARED_STATEMENTS) statements.clear();
      statements.set(text, statement);
      return statement;
    },
  };
}

export function sqliteDialect(path: string): Dialect {
  // SQLite gives its journal files the database's permissions, so this makes all three private.
  if (path !== ':memory:') closeSync(openSync(path, 'a', 0o600));
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  const config = { database: reusingStatements(file) };
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver(config);
    }
  })(config);
}
