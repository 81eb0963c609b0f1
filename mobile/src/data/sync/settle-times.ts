import { DELETE_ALL_KEY, isDeletedByAll } from '@keto/core/records/delete-all';
import { isoTime, type SyncRecord } from '@keto/core/records/record';
import type { Transaction } from '../database';
import { putRows, selectRows, type Row } from '../records/rows';

export interface Correction {
  /** How far the device's corrected clock has just proved to be behind the server's. */
  shift: number;
  now: number;
  /** The clock has not been compared with this server's before. */
  isFirstReading: boolean;
}

/**
 * Nothing tells whether the clock went wrong before or after a write. So each time takes the
 * reading that deletes least: the later one for a record, the earlier one for Delete all.
 */
function correctedTime(
  { record, notBefore = 0 }: Row,
  { shift, now, isFirstReading }: Correction,
): number {
  const written = Date.parse(record.updatedAt);
  if (record.key === DELETE_ALL_KEY)
    return Math.max(notBefore, Math.min(written, written + shift, now + 1));
  const likely = isFirstReading ? written + shift : Math.max(written, written + shift);
  return Math.max(notBefore, Math.min(likely, now));
}

function movedTo(record: SyncRecord, updatedAt: string): SyncRecord {
  return {
    ...record,
    updatedAt,
    createdAt: record.createdAt < updatedAt ? record.createdAt : updatedAt,
  };
}

/**
 * Fixes for good the times of the edits made since the last pull, which makes them ready to push.
 * Returns the keys whose times moved.
 */
export async function settleTimes(
  transaction: Transaction,
  correction: Correction,
): Promise<string[]> {
  const edited = await selectRows(transaction, `state = 'edited'`);
  if (edited.length === 0) return [];
  const [marker] = await selectRows(transaction, 'key = ?', DELETE_ALL_KEY);
  const deletedAllAt =
    marker?.state === 'edited'
      ? isoTime(correctedTime(marker, correction))
      : (marker?.record.updatedAt ?? null);

  const moved: string[] = [];
  const settled = edited.map((row): Row => {
    let record = movedTo(row.record, isoTime(correctedTime(row, correction)));
    // It is live here, so it was written after every Delete all that this device knows of.
    if (deletedAllAt && record.value && isDeletedByAll(record, deletedAllAt))
      record = movedTo(record, deletedAllAt);
    if (record.updatedAt !== row.record.updatedAt) moved.push(record.key);
    return { record, state: 'unsent', writes: row.writes };
  });
  await putRows(transaction, settled);
  return moved;
}
