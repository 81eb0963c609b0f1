import { CompiledQuery } from 'kysely';
import type { Database, DatabaseKind } from '../database/open';
import type { Ledger } from './ledger';

const COLUMNS = ['account_id', 'position', 'key', 'updated_at', 'deleted_at', 'body'];

/** Also how many texts the statement can have, each of which SQLite keeps prepared. */
const ROWS_PER_STATEMENT = 64;

const statements: Record<DatabaseKind, string[]> = { sqlite: [], postgres: [] };

function upsertOf(rows: number, kind: DatabaseKind): string {
  let count = 0;
  const placeholder = (): string => (kind === 'postgres' ? `$${++count}` : '?');
  const values = Array.from({ length: rows }, () => `(${COLUMNS.map(placeholder).join()})`);
  return `insert into sync_records (${COLUMNS.join()}) values ${values.join()}
    on conflict (account_id, key) do update set position = excluded.position,
      updated_at = excluded.updated_at, deleted_at = excluded.deleted_at, body = excluded.body`;
}

/** The largest cost of a push. Kysely's builder, or rows passed as JSON, take half as long again. */
export async function writeRecords(
  { db, kind }: Database,
  ledgers: Ledger[],
  now: string,
): Promise<void> {
  const values: (string | number | null)[] = [];
  for (const { account, known, positions } of ledgers) {
    for (const { key, updatedAt, isTombstone, json } of known.values()) {
      const position = positions.get(key);
      if (position === undefined) continue;
      values.push(account.account_id, position, key, updatedAt, isTombstone ? now : null, json);
    }
  }

  const step = ROWS_PER_STATEMENT * COLUMNS.length;
  for (let start = 0; start < values.length; start += step) {
    const parameters = values.slice(start, start + step);
    const rows = parameters.length / COLUMNS.length;
    const statement = (statements[kind][rows] ??= upsertOf(rows, kind));
    await db.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}
