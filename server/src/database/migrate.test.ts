import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, DATABASE_KINDS } from '../testing/databases';
import { spawnServer } from '../testing/process';
import { connect, openDatabase } from './open';

describe.each(DATABASE_KINDS)('migrations on %s', (kind) => {
  async function emptyDatabase() {
    const stored = await createTestDatabase(kind);
    onTestFinished(() => stored.drop());
    return stored;
  }

  test('four servers start together on an empty database', async () => {
    const { env } = await emptyDatabase();
    const started = await Promise.allSettled([1, 2, 3, 4].map(() => spawnServer(env)));
    const outcomes = await Promise.all(
      started.map(async (one) =>
        one.status === 'fulfilled' ? (await one.value.stop()).code : String(one.reason),
      ),
    );
    expect(outcomes).toEqual([0, 0, 0, 0]);
  });

  test('a newer format is refused', async () => {
    const { location } = await emptyDatabase();
    const { db } = await openDatabase(location);
    await sql`insert into format (version) values (99)`.execute(db);
    await db.destroy();
    await expect(openDatabase(location)).rejects.toThrow('has format 99');
  });

  test('a migration that fails half-way leaves nothing behind', async () => {
    const { location } = await emptyDatabase();
    const { db } = connect(location);
    onTestFinished(() => db.destroy());
    await sql`create table verification (obstacle text)`.execute(db);
    await expect(openDatabase(location)).rejects.toThrow('already exists');
    expect((await db.introspection.getTables()).map(({ name }) => name)).toEqual(['verification']);
  });
});

test('SQLite waits for the disk at every commit', async () => {
  const stored = await createTestDatabase('sqlite');
  onTestFinished(() => stored.drop());
  const { db } = await openDatabase(stored.location);
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
  await db.destroy();
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
});
