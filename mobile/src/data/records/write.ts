import { asEarlierVersion, textOf } from '@keto/core/records/earlier';
import type { RecordKind, RecordValues, SettingValues } from '@keto/core/records/kinds';
import { keyOf } from '@keto/core/records/record';
import type { Transaction } from '../database';
import { editedRow } from './edit';
import { readLink } from './link';
import { putRows, rowsByKey, type Row } from './rows';

interface Change<Kind, Id, Value> {
  kind: Kind;
  id: Id;
  /** Null removes the record. */
  value: Value | null;
  /** Undo passes the removed record's own, to give it back its place in the list. */
  createdAt?: string;
  /** The text that a note's editor opened with ('' for none). Another text pulled since is kept. */
  basedOn?: string;
}

type PlainKind = Exclude<RecordKind, 'setting'>;

export type RecordChange =
  | { [Kind in PlainKind]: Change<Kind, string, RecordValues[Kind]> }[PlainKind]
  | {
      [Name in keyof SettingValues]: Change<'setting', Name, SettingValues[Name]>;
    }[keyof SettingValues];

function overwritesUnseenText({ basedOn }: RecordChange, previous: Row, next: Row): boolean {
  const text = textOf(previous.record);
  return basedOn !== undefined && text !== null && text !== basedOn && text !== textOf(next.record);
}

/** Returns the keys written. */
export async function writeChanges(
  transaction: Transaction,
  changes: RecordChange[],
  deviceTime: number,
): Promise<string[]> {
  const now = deviceTime + (await readLink(transaction)).clockOffset;
  const stored = await rowsByKey(transaction, changes.map(keyOf));
  const written = new Map<string, Row>();
  for (const change of changes) {
    const key = keyOf(change);
    const previous = written.get(key) ?? stored.get(key);
    if (change.value === null && !previous?.record.value) continue;
    const next = editedRow({ ...change, key }, previous, now);
    written.set(key, next);
    if (previous && overwritesUnseenText(change, previous, next)) {
      const earlier = asEarlierVersion(previous.record);
      const state = previous.state === 'edited' ? 'edited' : 'unsent';
      written.set(earlier.key, { record: earlier, state });
    }
  }
  await putRows(transaction, [...written.values()]);
  return [...written.keys()];
}
