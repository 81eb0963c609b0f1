import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../testing/databases';
import { spawnServer } from '../testing/process';
import { note, pullAll, push } from './testing/client';

/** The command as it ships, and a connection of the test's own to its database. */
async function start() {
  const { env, drop } = await createTestDatabase('sqlite');
  const server = await spawnServer(env);
  const file = new Sqlite(join(env.DATA_DIR!, 'keto-recipe.sqlite'));
  onTestFinished(async () => {
    file.close();
    await server.stop().then(drop);
  });
  return { server, file, token: (await server.signUp()).accessToken };
}

it('answers pulls while a push waits for the database', async () => {
  const { server, file, token } = await start();
  const [first, second] = [note('r-0001', 'first'), note('r-0002', 'second')];
  await push(server, token, [first]);

  file.exec('begin immediate');
  const pushing = push(server, token, [second]);
  for (let pulls = 0; pulls < 20; pulls++) {
    expect((await pullAll(server, token)).records).toEqual([first]);
  }
  file.exec('rollback');

  expect(await pushing).toMatchObject({ status: 200, body: { refused: [] } });
  expect((await pullAll(server, token)).records).toEqual([first, second]);
});

it('refuses a push that the database fails, logs the code without the text, and goes on', async () => {
  const { server, file, token } = await start();
  file.exec(`create trigger fault before insert on sync_records when new.key = 'note:r-0001'
    begin select raise(abort, 'Private words'); end`);
  const [failing, sound] = [note('r-0001', 'Private words'), note('r-0002', 'second')];

  const answers = await Promise.all([failing, sound].map((one) => push(server, token, [one])));

  expect(answers.map(({ status }) => status)).toEqual([500, 200]);
  expect((await pullAll(server, token)).records).toEqual([sound]);
  const { code, output } = await server.stop();
  expect(code).toBe(0);
  expect(output).toContain('SQLITE_CONSTRAINT_TRIGGER');
  expect(output).not.toContain('Private words');
});
