import { z } from 'zod';
import type { SyncRecord } from '../records/record';
import { recordSchema } from '../records/schema';

export const pushReplySchema = z.object({
  refused: z
    .array(z.object({ index: z.int(), code: z.string(), message: z.string() }))
    .describe(
      'The records that were not stored, by their place in the request. The rest are durable.',
    ),
});

export const pullReplySchema = z.object({
  // Any key passes, so that a later release's records can never stop this one from syncing.
  records: z.array(recordSchema.extend({ key: z.string() })),
  cursor: z
    .string()
    .describe('Opaque. Store it with the records, and pass it as the next `since`.'),
  more: z.boolean(),
  restart: z
    .enum(['restored', 'expired'])
    .nullable()
    .describe(
      'Set when `since` could not be honoured and this page starts from the beginning. ' +
        '`restored`: the server has lost writes, so push everything. ' +
        '`expired`: tombstones were purged, so synced records that do not come again are deleted.',
    ),
  serverTime: z.number().describe('Milliseconds since 1970.'),
});

export const statusSchema = z.object({
  enabled: z.boolean().describe('Whether records kept here reach other devices.'),
  records: z.int().describe('Tombstones included.'),
});

export type PushReply = z.infer<typeof pushReplySchema>;
export type Refusal = PushReply['refused'][number];
export type PullReply = Omit<z.infer<typeof pullReplySchema>, 'records'> & {
  records: SyncRecord[];
};
export type SyncStatus = z.infer<typeof statusSchema>;

/** Somewhere to keep an account's records. */
export interface SyncBackend {
  /** A record that is stored, or the version that beat it, comes back in the next pull. */
  push(records: SyncRecord[]): Promise<PushReply>;
  pull(since: string | null): Promise<PullReply>;
  status(): Promise<SyncStatus>;
}
