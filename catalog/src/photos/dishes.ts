import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { platingSchema, type Plating } from '@keto/renderer/plating/description';
import { parse } from 'yaml';
import { z } from 'zod';

export interface Dish {
  id: string;
  title: string;
  plating?: Plating;
}

export interface Selection {
  dishes: Dish[];
  /** One line for each fault. A faulty dish does not hold up the others. */
  problems: string[];
}

/** An id with a way to read its entry, so that only the chosen recipes are parsed. */
export type Source = [id: string, read: () => unknown];

const entrySchema = z.object({
  // It becomes a file name.
  id: z.string().regex(/^[a-z0-9][a-z0-9-]*$/, 'Use lower-case letters, digits and hyphens'),
  title: z.string().optional(),
  picture: platingSchema.optional(),
});

const readYaml = (file: string): unknown => parse(readFileSync(file, 'utf8'));

export function recipeSources(catalogDir: string): Source[] {
  const folder = join(catalogDir, 'recipes');
  return readdirSync(folder)
    .filter((name) => name.endsWith('.yaml'))
    .sort()
    .map((name) => [/^r-\d+/.exec(name)?.[0] ?? name, () => readYaml(join(folder, name))]);
}

/** Reads a map of id to `{ title, picture }`. */
export function scratchSources(file: string): Source[] {
  const entries = z.record(z.string(), z.looseObject({})).safeParse(readYaml(file));
  if (!entries.success)
    throw new Error(
      `${file} must map each id to { title, picture }\n${z.prettifyError(entries.error)}`,
    );
  return Object.entries(entries.data).map(([id, entry]) => [id, () => ({ ...entry, id })]);
}

function isChosenBy(choice: string, id: string): boolean {
  const [first = '', last = first] = choice.split('..');
  return id >= first && id <= last;
}

/** `choices` are ids and ranges such as r-0001..r-0040. With none, every dish is taken. */
export function selectDishes(sources: Source[], choices: string[]): Selection {
  const dishes: Dish[] = [];
  const problems = choices
    .filter((choice) => !sources.some(([id]) => isChosenBy(choice, id)))
    .map((choice) => `${choice}: no such recipe`);
  for (const [name, read] of sources) {
    if (choices.length && !choices.some((choice) => isChosenBy(choice, name))) continue;
    try {
      const { id, title = id, picture } = entrySchema.parse(read());
      dishes.push({ id, title, plating: picture });
    } catch (error) {
      const faults =
        error instanceof z.ZodError
          ? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)
          : [String(error)];
      problems.push(...faults.map((fault) => `${name}: ${fault}`));
    }
  }
  return { dishes, problems };
}
