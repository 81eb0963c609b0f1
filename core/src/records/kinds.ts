import { z } from 'zod';
import type { Avoid } from '../catalog/avoid';
import { ALLERGENS } from '../catalog/vocabulary';
import { NOTE_MAX_LENGTH } from '../notes/limit';
import { mealSchema, targetsSchema } from '../plan/schemas';
import { listedRecipeSchema, ownItemSchema, stapleSchema, tickSchema } from '../shopping/schemas';
import { splitKey } from './record';

// zod's own `max` counts code points, and a text field counts UTF-16 units.
const noteSchema = z.object({
  text: z
    .string()
    .min(1)
    .refine((text) => text.length <= NOTE_MAX_LENGTH, `Longer than ${NOTE_MAX_LENGTH} characters`),
});

const avoidSchema: z.ZodType<Avoid> = z.object({
  allergens: z.array(z.enum(ALLERGENS)),
  pork: z.boolean(),
  meatAndFish: z.boolean(),
  foodIds: z.array(z.string()),
});

/** A kind added here is stored, synced, exported and covered by Delete all with no further code. */
const KINDS = {
  bm: z.object({}),
  note: noteSchema,
  earlier: noteSchema,
  meal: mealSchema,
  /** By recipe id. */
  listed: listedRecipeSchema,
  item: ownItemSchema,
  /** By food id, as `staple` is: two phones that tick different foods never write one record. */
  tick: tickSchema,
  staple: stapleSchema,
};

/** The records `setting:<name>`, which Delete all spares. */
const SETTINGS = {
  avoid: avoidSchema,
  targets: targetsSchema,
};

type Values<Schemas> = { [Name in keyof Schemas]: z.infer<Schemas[Name]> };

export type SettingValues = Values<typeof SETTINGS>;
export type RecordValues = Values<typeof KINDS> & { setting: SettingValues[keyof SettingValues] };
export type RecordKind = keyof RecordValues;

const SCHEMAS = new Map<string, z.ZodType>([
  ...Object.entries(KINDS),
  ...Object.entries(SETTINGS).map(([name, schema]) => [`setting:${name}`, schema] as const),
]);

/** Says what is wrong with a value, or null. A kind from a later release passes unread. */
export function valueProblem(key: string, value: unknown): string | null {
  const schema = SCHEMAS.get(splitKey(key).kind) ?? SCHEMAS.get(key);
  const issue = schema?.safeParse(value).error?.issues[0];
  return issue ? `${['value', ...issue.path].join('.')}: ${issue.message}` : null;
}
