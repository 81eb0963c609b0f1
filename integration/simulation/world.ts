import { DELETE_ALL_KEY } from '@keto/core/records/delete-all';
import type { PullReply, SyncBackend } from '@keto/core/sync/protocol';
import { linkAccount } from '../../mobile/src/data/account/ownership';
import { readLink } from '../../mobile/src/data/records/link';
import { selectRows } from '../../mobile/src/data/records/rows';
import { CLOCK_SLACK_MS, type History } from './history';
import { allTexts, sharedTexts, type Phone } from './phone';
import type { Random } from './random';
import type { SimulatedServer } from './server';

export const CUT_OFF = 'The connection was cut off.';

export interface World {
  time: number;
  random: Random;
  server: SimulatedServer;
  phones: Phone[];
  history: History;
  pageSize: number;
  /** Called while a request or a reply is on its way. It may act, and it may throw CUT_OFF. */
  onTheWire(phone: Phone): Promise<void>;
  log(line: string): void;
}

/**
 * Whatever a phone holds before its first whole pull is spared by the account's past deletions. A
 * Delete all that the server has yet to hear of may still cover it.
 */
async function allowForJoining(
  world: World,
  phone: Phone,
  account: string,
  known: string | null,
): Promise<void> {
  if (!(await readLink(phone.database)).joining) return;
  world.history.doubtTimes(await allTexts(phone));
  let isUnsent = world.history.hasDeleteAllAfter(
    account,
    known ? Date.parse(known) + CLOCK_SLACK_MS : 0,
  );
  for (const other of world.phones.filter(({ owner }) => owner === account)) {
    const [marker] = await selectRows(other.database, 'key = ?', DELETE_ALL_KEY);
    if (marker && marker.record.updatedAt !== known) isUnsent = true;
  }
  if (isUnsent) world.history.release(await allTexts(phone));
}

function backendFor(world: World, phone: Phone, account: string): SyncBackend {
  async function overTheWire<Reply>(call: () => Promise<Reply>): Promise<Reply> {
    phone.requestsUnderWay++;
    try {
      await world.onTheWire(phone);
      const reply = await call();
      await world.onTheWire(phone);
      return reply;
    } finally {
      phone.requestsUnderWay--;
    }
  }
  return {
    status: () => world.server.service().status(account),
    push: (records) =>
      overTheWire(() =>
        world.server.service().push(account, JSON.parse(JSON.stringify(records)) as unknown[]),
      ),
    async pull(since) {
      const { json, deletedAllAt } = await overTheWire(async () => ({
        json: await world.server.service().pull(account, since ?? undefined, world.pageSize),
        deletedAllAt: await world.server.deletedAllAt(account),
      }));
      await allowForJoining(world, phone, account, deletedAllAt);
      return JSON.parse(json) as PullReply;
    },
  };
}

/** Runs something that may destroy the last copy of a text with nobody to blame. */
export async function destroying(world: World, action: () => Promise<unknown>): Promise<void> {
  async function everywhere(): Promise<string[]> {
    return (await Promise.all([world.server.texts(), ...world.phones.map(sharedTexts)])).flat();
  }
  const before = await everywhere();
  await action();
  const after = new Set(await everywhere());
  world.history.release(before.filter((text) => !after.has(text)));
}

export function forgetEdits(phone: Phone): void {
  phone.editor = null;
  phone.replaced.clear();
}

export async function signIn(
  world: World,
  phone: Phone,
  account: string,
  clearDevice: boolean,
): Promise<void> {
  let generation = 0;
  async function link(): Promise<void> {
    generation = await linkAccount(
      phone,
      { serverUrl: 'simulated', accountId: account, email: account },
      { clearDevice },
    );
  }
  await (clearDevice ? destroying(world, link) : link());
  if (phone.owner !== account) world.history.bring(await allTexts(phone), account);
  if (phone.owner !== account || clearDevice) forgetEdits(phone);
  phone.owner = account;
  phone.signIn = { isSyncing: false };
  await phone.engine.connect({ backend: backendFor(world, phone, account), generation });
}

export async function sync(phone: Phone): Promise<void> {
  const { signIn } = phone;
  if (!signIn || signIn.isSyncing) return;
  signIn.isSyncing = true;
  await phone.engine.syncNow();
  signIn.isSyncing = false;
  if (signIn !== phone.signIn) return;
  const { lastError } = phone.engine.state();
  if (lastError === null) phone.isClockUnchecked = false;
  else if (lastError !== CUT_OFF) throw new Error(`Sync failed on ${phone.name}: ${lastError}`);
}
