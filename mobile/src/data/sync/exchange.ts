import { isoTime, type SyncRecord } from '@keto/core/records/record';
import { checkRecord } from '@keto/core/records/schema';
import type { SyncBackend } from '@keto/core/sync/protocol';
import type { Transaction } from '../database';
import type { Device } from '../records/device';
import { readLink, type Link } from '../records/link';
import { discountStoredWrites, rowsByKey, selectRows } from '../records/rows';
import { applyPage } from './apply-page';

const BATCH_RECORDS = 200;
/** At three bytes each at most, a batch stays under the server's limit on a body. */
const BATCH_CHARACTERS = 250_000;
/** A round can leave more to send: edits made meanwhile, or a restore that it uncovered. */
const MAX_ROUNDS = 3;

export interface Connection {
  backend: SyncBackend;
  /** The link's generation when this backend was chosen. */
  generation: number;
}

/** The reasons why records were refused, by key. */
type Refusals = Map<string, string>;

/** Every step goes through here, so that nothing crosses from one account to the next. */
function whileLinked<Result>(
  { database }: Device,
  { generation }: Connection,
  work: (transaction: Transaction, link: Link) => Promise<Result>,
): Promise<Result> {
  return database.write(async (transaction) => {
    const link = await readLink(transaction);
    if (link.generation !== generation) throw new Error('The account changed during the sync.');
    return work(transaction, link);
  });
}

async function pullAll(device: Device, connection: Connection): Promise<void> {
  let { cursor } = await readLink(device.database);
  for (;;) {
    const sentAt = device.clock();
    const page = await connection.backend.pull(cursor);
    const reading = { sentAt, serverTime: page.serverTime, receivedAt: device.clock() };
    const changed = await whileLinked(device, connection, (transaction, link) =>
      applyPage(transaction, link, { page, reading, deviceTime: device.clock() }),
    );
    if (changed.length > 0) device.store.announce(changed);
    if (!page.more) return;
    cursor = page.cursor;
  }
}

/** Takes a batch from the front of `records`. Bad records are refused here, each alone. */
function takeBatch(
  records: SyncRecord[],
  refusals: Refusals,
): { batch: SyncRecord[]; lastKey: string } {
  const batch: SyncRecord[] = [];
  let lastKey = '';
  let characters = 0;
  for (const record of records) {
    if (characters > BATCH_CHARACTERS) break;
    lastKey = record.key;
    const checked = checkRecord(record);
    if ('problem' in checked)
      refusals.set(record.key, `${record.key} is not valid (${checked.problem}).`);
    if (refusals.has(record.key)) continue;
    batch.push(record);
    characters += JSON.stringify(record).length;
  }
  return { batch, lastKey };
}

/** Returns whether the server stored anything. */
async function pushAll(
  device: Device,
  connection: Connection,
  refusals: Refusals,
): Promise<boolean> {
  let storedAny = false;
  let after = '';
  for (;;) {
    const rows = await whileLinked(device, connection, (transaction) =>
      selectRows(
        transaction,
        `state = 'unsent' and key > ? order by key limit ?`,
        after,
        BATCH_RECORDS,
      ),
    );
    if (rows.length === 0) return storedAny;
    const { batch, lastKey } = takeBatch(
      rows.map(({ record }) => record),
      refusals,
    );
    after = lastKey;
    if (batch.length === 0) continue;
    const { refused } = await connection.backend.push(batch);
    for (const { index, message } of refused) refusals.set(batch[index]?.key ?? '', message);
    storedAny ||= refused.length < batch.length;
    const stored = rows.filter(({ record }) => batch.includes(record) && !refusals.has(record.key));
    await whileLinked(device, connection, (transaction) =>
      discountStoredWrites(transaction, stored),
    );
  }
}

/** One whole sync. It rejects with a sentence fit to show, and may be cut off at any point. */
export async function exchange(device: Device, connection: Connection): Promise<void> {
  // This also renews the token and opens the connection, so the pull's round trip times the clock well.
  if (!(await connection.backend.status()).enabled) return;

  const refusals: Refusals = new Map();
  await pullAll(device, connection);
  for (
    let round = 0;
    round < MAX_ROUNDS && (await pushAll(device, connection, refusals));
    round++
  ) {
    await pullAll(device, connection);
  }
  await whileLinked(device, connection, (transaction, { clockOffset }) =>
    transaction.run(
      'update sync_state set last_synced_at = ?',
      isoTime(device.clock() + clockOffset),
    ),
  );

  const [reason] = refusals.values();
  if (reason === undefined) return;
  const refused = [...(await rowsByKey(device.database, [...refusals.keys()])).values()];
  const changes = refused.reduce((sum, { writes }) => sum + writes, 0);
  const subject = changes === 1 ? '1 change is' : `${changes} changes are`;
  throw new Error(`${subject} saved on this device only. ${reason}`);
}
