import { retryDelay } from '@keto/core/sync/backoff';
import { createObservable } from '../observable';
import type { Device } from '../records/device';
import { readLink } from '../records/link';
import { countPending } from '../records/rows';
import { exchange, type Connection } from './exchange';
import { createLocalBackend } from './local-backend';
import type { SyncState } from './state';
import type { Schedule } from './timers';

/** Gathers a run of taps into one sync. */
const AFTER_WRITE_MS = 2000;

export interface Sync {
  /** The same object until something changes. */
  state: () => SyncState;
  subscribe: (listener: () => void) => () => void;
  /** Resolves after a sync that began after the call. A failure goes to `lastError`. */
  syncNow: () => Promise<void>;
  /** For returning to the foreground and regaining the network. */
  nudge: () => void;
  stop: () => void;
}

export interface SyncEngine extends Sync {
  /** Abandons any sync under way. Null is signed out; `notice` then says why. */
  connect(connection: Connection | null, notice?: string): Promise<void>;
}

/** The syncs of one connection. They run one at a time. */
interface Lane {
  connection: Connection;
  isRemote: boolean;
  /** Since the last success. Other syncs, such as the several that a start asks for, do not count. */
  retries: number;
  last: Promise<void>;
  waiting: Promise<void> | null;
}

interface Options extends Device {
  schedule: Schedule;
  defaultServerUrl: string | null;
}

export function createSyncEngine({ schedule, defaultServerUrl, ...device }: Options): SyncEngine {
  const local: Connection = { backend: createLocalBackend(device), generation: -1 };
  const state = createObservable<SyncState>({
    enabled: false,
    lastSyncedAt: null,
    lastError: null,
    pending: 0,
    syncing: false,
    email: null,
    serverUrl: defaultServerUrl,
  });
  let lane: Lane | null = null;
  let cancelTimer: (() => void) | null = null;

  function update(changes: Partial<SyncState>): void {
    const next = { ...state.get(), ...changes };
    if (JSON.stringify(next) !== JSON.stringify(state.get())) state.set(next);
  }

  function report(error: unknown): void {
    update({ syncing: false, lastError: error instanceof Error ? error.message : String(error) });
  }

  async function readState(): Promise<Partial<SyncState>> {
    const link = await readLink(device.database);
    return {
      enabled: link.signedIn === 1,
      lastSyncedAt: link.lastSyncedAt,
      pending: await countPending(device.database),
      email: link.email,
      serverUrl: link.signedIn ? link.serverUrl : (link.chosenServerUrl ?? defaultServerUrl),
    };
  }

  function syncIn(ms: number | null, start = syncNow): void {
    cancelTimer?.();
    cancelTimer = ms === null ? null : schedule(() => void start(), ms);
  }

  function retryLater(own: Lane): void {
    syncIn(retryDelay(own.retries), () => {
      own.retries += 1;
      return syncNow();
    });
  }

  async function attempt(own: Lane): Promise<void> {
    own.waiting = null;
    if (own !== lane) return;
    syncIn(null);
    update({ syncing: own.isRemote });
    try {
      await exchange(device, own.connection);
      const stored = await readState();
      if (own !== lane) return;
      own.retries = 0;
      update({ ...stored, syncing: false, ...(own.isRemote && { lastError: null }) });
      if (own.isRemote && stored.pending) syncIn(AFTER_WRITE_MS);
    } catch (error) {
      const stored = await readState().catch(() => ({}));
      if (own !== lane) return;
      update(stored);
      report(error);
      retryLater(own);
    }
  }

  function syncNow(): Promise<void> {
    const own = lane;
    if (!own) return Promise.resolve();
    own.waiting ??= own.last.then(() => attempt(own));
    own.last = own.waiting;
    return own.waiting;
  }

  async function afterChange(): Promise<void> {
    const pending = await countPending(device.database);
    update({ pending });
    // A sync under way looks for later edits itself when it ends.
    if (pending > 0 && lane?.isRemote && !state.get().syncing) syncIn(AFTER_WRITE_MS);
  }

  const unsubscribe = device.store.subscribe(() => void afterChange().catch(report));

  return {
    state: state.get,
    subscribe: state.subscribe,
    syncNow,
    nudge: () => void syncNow(),
    stop() {
      lane = null;
      syncIn(null);
      unsubscribe();
    },
    async connect(connection, notice) {
      const isRemote = connection !== null;
      lane = {
        connection: connection ?? local,
        isRemote,
        retries: 0,
        last: Promise.resolve(),
        waiting: null,
      };
      syncIn(null);
      update({ syncing: false, lastError: notice ?? null });
      update(await readState());
    },
  };
}
