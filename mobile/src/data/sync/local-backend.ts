import { merge } from '@keto/core/sync/merge';
import type { SyncBackend } from '@keto/core/sync/protocol';
import type { Device } from '../records/device';
import { putRows, rowsByKey, selectRows, writesAfter, type Row } from '../records/rows';

/**
 * The sync interface over the device's own table, in use while no account is signed in. It reaches
 * no other device, so what is pushed to it stays pending for a server.
 */
export function createLocalBackend({ database, store, clock }: Device): SyncBackend {
  return {
    async push(records) {
      const keys = await database.write(async (transaction) => {
        const stored = await rowsByKey(
          transaction,
          records.map(({ key }) => key),
        );
        const written = new Map<string, Row>();
        for (const record of records) {
          const current = written.get(record.key) ?? stored.get(record.key);
          const { winner, earlier } = merge(record, current?.record ?? record);
          if (winner === record)
            written.set(record.key, { record, state: 'unsent', writes: writesAfter(current) });
          if (earlier) written.set(earlier.key, { record: earlier, state: 'unsent' });
        }
        await putRows(transaction, [...written.values()]);
        return [...written.keys()];
      });
      store.announce(keys);
      return { refused: [] };
    },

    async pull(since) {
      const rows = await selectRows(database, 'position > ? order by position', Number(since));
      const cursor = String(rows.at(-1)?.position ?? Number(since));
      return {
        records: rows.map(({ record }) => record),
        cursor,
        more: false,
        restart: null,
        serverTime: clock(),
      };
    },

    async status() {
      const [row] = await database.all<{ count: number }>('select count(*) as count from records');
      return { enabled: false, records: row?.count ?? 0 };
    },
  };
}
