import { expect, test } from 'vitest';
import type { Database } from './database';
import { migrate } from './migrations';
import { openNodeDatabase } from './testing/node-database';

async function withFormat(format?: number) {
  const database = await openNodeDatabase();
  await database.write(async ({ run, script }) => {
    await run("insert into preferences values ('units', '\"us\"')");
    if (format !== undefined) await script(`pragma user_version = ${format}`);
  });
  return database;
}

async function contentsOf(database: Database) {
  return Promise.all(
    ['pragma user_version', 'select name from sqlite_schema', 'select * from preferences'].map(
      (sql) => database.all(sql),
    ),
  );
}

test('a database that is up to date is left as it is', async () => {
  const database = await withFormat();
  const before = await contentsOf(database);
  await migrate(database);
  expect(await contentsOf(database)).toEqual(before);
});

test('a newer format is refused with advice, and left as it is', async () => {
  const database = await withFormat(999);
  const before = await contentsOf(database);
  await expect(migrate(database)).rejects.toThrow('Update the app');
  expect(await contentsOf(database)).toEqual(before);
});

test('a migration that fails part-way changes nothing', async () => {
  const database = await withFormat(0);
  // These two are made again before the migration meets a table that is in its way.
  await database.write(({ script }) => script('drop table catalog; drop table recipes'));
  const before = await contentsOf(database);
  await expect(migrate(database)).rejects.toThrow('already exists');
  expect(await contentsOf(database)).toEqual(before);
});
