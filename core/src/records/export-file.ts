import { z } from 'zod';
import { MAX_RECORDS_PER_ACCOUNT } from '../sync/limits';
import type { SyncRecord } from './record';
import { checkRecord } from './schema';

const FORMAT = 'keto-recipe-records';
const VERSION = 1;

/** Room for a full account, with two of the longest notes on each of 2,000 recipes. */
export const MAX_IMPORT_BYTES = 32 * 1024 * 1024;

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.unknown().optional(),
  records: z.unknown().optional(),
});

/** Some tools write times again in another zone or precision when they save JSON. */
const anyZoneTime = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());

const timesSchema = z.looseObject({ createdAt: anyZoneTime, updatedAt: anyZoneTime });

export function formatExport(records: SyncRecord[], exportedAt: string): string {
  const entries = records.map(({ key, value, createdAt, updatedAt }) => ({
    key,
    value,
    createdAt,
    updatedAt,
  }));
  const file = { format: FORMAT, version: VERSION, exportedAt, records: entries };
  // Escaped, so that a bare replacement character can only mean a wrong encoding.
  return `${JSON.stringify(file, null, 2).replaceAll('\uFFFD', '\\ufffd')}\n`;
}

function refuse(cause: string): never {
  throw new Error(`${cause} Nothing was imported.`);
}

function parseJson(text: string): unknown {
  if (text.length > MAX_IMPORT_BYTES)
    refuse(`This file is larger than ${MAX_IMPORT_BYTES / 1024 / 1024} MB.`);
  // trim() also takes off a byte order mark.
  const json = text.trim();
  if (json === '') refuse('This file is empty.');
  // UTF-16 read as UTF-8 is full of NULs, and other encodings leave replacement characters.
  if (json.includes('\0') || json.includes('\uFFFD'))
    refuse('This file is not UTF-8 text. Save it as UTF-8 and try again.');
  try {
    return JSON.parse(json);
  } catch (error) {
    const detail = error instanceof Error ? error.message : String(error);
    return refuse(`This file is not valid JSON: it may be damaged or cut short (${detail}).`);
  }
}

/** Returns the file's live records. Throws a sentence that names the cause if any part is wrong. */
export function parseExport(text: string): SyncRecord[] {
  const file =
    headerSchema.safeParse(parseJson(text)).data ??
    refuse('This file is not a Keto Recipe export.');
  if (typeof file.version === 'number' && file.version > VERSION) {
    refuse('This file was made by a newer Keto Recipe. Update the app and try again.');
  }
  if (file.version !== VERSION)
    refuse(`The "version" in this file should be the number ${VERSION}.`);
  if (!Array.isArray(file.records)) refuse('This file has no list of "records".');
  if (file.records.length > MAX_RECORDS_PER_ACCOUNT) {
    refuse(`This file has more than ${MAX_RECORDS_PER_ACCOUNT.toLocaleString('en')} records.`);
  }
  return file.records.flatMap((entry: unknown, index) => {
    const checked = checkRecord(timesSchema.safeParse(entry).data ?? entry);
    if ('problem' in checked)
      refuse(`Record ${index + 1} in this file cannot be read (${checked.problem}).`);
    return checked.record.value === null ? [] : [checked.record];
  });
}
