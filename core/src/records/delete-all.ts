import type { SyncRecord } from './record';

/** The record whose `updatedAt` is the time of the account's latest Delete all. */
export const DELETE_ALL_KEY = 'setting:deleted-all';

/** Keys that begin so outlive Delete all. */
export const SPARED_PREFIX = 'setting:';

export function isDeletedByAll(
  record: Pick<SyncRecord, 'key' | 'updatedAt'>,
  deletedAllAt: string | null,
): boolean {
  if (deletedAllAt === null || record.key.startsWith(SPARED_PREFIX)) return false;
  return record.updatedAt < deletedAllAt;
}
