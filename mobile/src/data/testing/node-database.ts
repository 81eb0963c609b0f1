import Sqlite from 'better-sqlite3';
import { createDatabase, type Database, type SqlValue } from '../database';
import { migrate } from '../migrations';

/** The device's database on Node's SQLite, for tests. */
export async function openNodeDatabase(path = ':memory:'): Promise<Database & { close(): void }> {
  const file = new Sqlite(path);
  const statements = new Map<string, Sqlite.Statement>();
  function prepared(sql: string): Sqlite.Statement {
    const statement = statements.get(sql) ?? file.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }
  const database = createDatabase({
    execAsync: async (sql) => void file.exec(sql),
    runAsync: async (sql, params) => prepared(sql).run(params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => prepared(sql).all(params) as Row[],
  });
  await migrate(database);
  return { ...database, close: () => void file.close() };
}
