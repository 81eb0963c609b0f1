import { DELETE_ALL_KEY } from '@keto/core/records/delete-all';
import {
  MAX_PUSH_BYTES,
  MAX_RECORDS_PER_ACCOUNT,
  MAX_RECORDS_PER_PUSH,
} from '@keto/core/sync/limits';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DATABASE_KINDS } from '../testing/databases';
import { startTestServer, type TestServer } from '../testing/server';
import { get, note, pullAll, push } from './testing/client';

const LATER = '2027-01-02T00:00:00.000Z';
const deleteAll = { key: DELETE_ALL_KEY, value: {}, createdAt: LATER, updatedAt: LATER };

function notes(count: number, prefix = 'r') {
  return Array.from({ length: count }, (_, index) => note(`${prefix}-${index}`, 'text'));
}

describe.each(DATABASE_KINDS)('the sync routes on %s', (kind) => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ kind })));
  afterAll(() => server.close());
  const newToken = async () => (await server.signUp()).accessToken;

  it("never shows or changes another account's records", async () => {
    const [ann, ben] = [await newToken(), await newToken()];
    await Promise.all([
      push(server, ann, [note('r-1', 'Ann')]),
      push(server, ben, [note('r-1', 'Ben', LATER)]),
    ]);
    const ofAnn = await pullAll(server, ann);
    await push(server, ben, [
      deleteAll,
      { ...note('r-1', ''), value: null, updatedAt: '2028-01-01T00:00:00.000Z' },
    ]);

    expect((await pullAll(server, ann)).records).toEqual([note('r-1', 'Ann')]);
    expect(JSON.stringify(await pullAll(server, ben, ofAnn.cursor))).not.toContain('Ann');
    for (const path of ['pull', 'status'])
      expect((await get(server, 'forged', path)).status).toBe(401);
    expect((await push(server, 'forged', [])).status).toBe(401);
  });

  it('settles a conflict between pushes that share a transaction', async () => {
    const token = await newToken();
    await Promise.all([
      push(server, token, [note('r-1', 'newer', LATER)]),
      push(server, token, [note('r-1', 'older')]),
    ]);
    const { records } = await pullAll(server, token);
    expect(records.map(({ key, value }) => [key.split('/')[0], value]).sort()).toEqual([
      ['earlier:r-1', { text: 'older' }],
      ['note:r-1', { text: 'newer' }],
    ]);
    expect(await (await get(server, token, 'status')).json()).toEqual({
      enabled: true,
      records: 2,
    });
  });

  it('sends the winner again to whoever pushed a loser', async () => {
    const token = await newToken();
    await push(server, token, [note('r-1', 'same', LATER)]);
    const { cursor } = await pullAll(server, token);
    expect((await pullAll(server, token, cursor)).records).toEqual([]);
    await push(server, token, [note('r-1', 'same')]);
    expect((await pullAll(server, token, cursor)).records).toEqual([note('r-1', 'same', LATER)]);
  });

  it('refuses each bad record alone', async () => {
    const token = await newToken();
    const bad = [
      null,
      note('r-1', 'x'.repeat(2001)),
      note('r-1', ''),
      note('r-1', 'text', 'yesterday'),
      note('\0', 'text'),
      { ...note('r-1', 'text'), key: 'no kind' },
      { ...note('r-1', 'text'), key: 'later:1', value: { text: 'x'.repeat(16_000) } },
    ];
    const { status, body } = await push(server, token, [...bad, note('r-2', 'good')]);
    expect(status).toBe(200);
    expect(body.refused.map(({ index }) => index)).toEqual([...bad.keys()]);
    expect((await pullAll(server, token)).records).toEqual([note('r-2', 'good')]);
  });

  it('answers 4xx to a push that is too large, and to a cursor that it never made', async () => {
    const token = await newToken();
    expect(await push(server, token, notes(MAX_RECORDS_PER_PUSH + 1))).toMatchObject({
      status: 413,
      body: { code: 'TOO_MANY_RECORDS' },
    });
    expect((await push(server, token, ['x'.repeat(MAX_PUSH_BYTES)])).status).toBe(413);
    for (const query of ['since=2027-01-01', 'limit=0', 'limit=1001']) {
      expect((await get(server, token, `pull?${query}`)).status).toBe(400);
    }
    expect((await pullAll(server, token)).records).toEqual([]);
  });

  it('takes edits and Delete all, and nothing new, in a full account', async () => {
    const token = await newToken();
    for (let batch = 0; batch < MAX_RECORDS_PER_ACCOUNT / MAX_RECORDS_PER_PUSH; batch++) {
      await push(server, token, notes(MAX_RECORDS_PER_PUSH, `b${batch}`));
    }
    expect((await pullAll(server, token)).records).toHaveLength(MAX_RECORDS_PER_ACCOUNT);
    const extra = note('extra', 'text', LATER);
    expect(await push(server, token, [extra])).toMatchObject({
      status: 409,
      body: { code: 'ACCOUNT_FULL' },
    });
    expect(
      (await push(server, token, [note('b0-0', 'text', LATER), extra])).body.refused,
    ).toMatchObject([{ index: 1, code: 'ACCOUNT_FULL' }]);

    await push(server, token, [deleteAll]);
    expect((await push(server, token, [extra])).body.refused).toEqual([]);
    expect((await pullAll(server, token)).records).toHaveLength(3);
  });
});
