import { isoTime } from '@keto/core/records/record';
import { expect, it } from 'vitest';
import { countPending } from '../records/rows';
import { openTestDevice } from '../testing/device';
import { createLocalBackend } from './local-backend';

function note(text: string, time: number) {
  return { key: 'note:r-1', value: { text }, createdAt: isoTime(time), updatedAt: isoTime(time) };
}

it("merges into the device's own records, which stay pending", async () => {
  const device = await openTestDevice();
  const backend = createLocalBackend(device);
  await backend.push([note('add lime', 2)]);
  const first = await backend.pull(null);
  expect(first.records).toEqual([note('add lime', 2)]);
  expect((await backend.pull(first.cursor)).records).toEqual([]);

  await backend.push([note('less salt', 1)]);
  expect((await device.store.get('note', 'r-1'))?.value).toEqual({ text: 'add lime' });
  expect(await device.store.earlierVersions('r-1')).toMatchObject([{ text: 'less salt' }]);
  expect(await backend.status()).toEqual({ enabled: false, records: 2 });
  expect(await countPending(device.database)).toBe(2);
});
