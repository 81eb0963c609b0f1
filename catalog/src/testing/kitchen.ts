import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import type * as z from 'zod';
import { hashOf } from '../hash';
import type { recipeSourceSchema } from '../sources/recipe-source';
import { slugOf } from '../words';

export type RecipeInput = z.input<typeof recipeSourceSchema>;

export const REAL_SOURCES = fileURLToPath(new URL('../..', import.meta.url));

/** A recipe that passes every check, for tests to spoil in one way each. */
export const CHICKEN: RecipeInput = {
  id: 'r-0001',
  title: 'The Buttered Chicken',
  summary: 'Thighs browned in butter.',
  categories: ['chicken'],
  cuisine: 'french',
  course: 'main',
  meals: ['dinner'],
  servings: 2,
  serving: 'half of the thighs',
  minutes: { handsOn: 10, total: 20 },
  keeps: { fridgeDays: 3, freezes: true, advice: 'Reheat gently.' },
  ingredients: [
    { food: 'chicken-thigh-boneless', amount: 400, unit: 'g' },
    { food: 'butter', amount: 4, unit: 'tbsp' },
    { food: 'garlic', amount: 2, unit: 'clove', prep: 'sliced' },
    { food: 'salt', amount: 0.5, unit: 'tsp' },
  ],
  steps: [
    { text: 'Season the thighs with the salt.', uses: ['chicken-thigh-boneless', 'salt'] },
    {
      text: 'Brown them in the butter for 6 minutes a side, until they reach 74°C (165°F).',
      uses: ['butter'],
    },
    { text: 'Stir in the garlic for 1 minute.', uses: ['garlic'] },
  ],
};

export const EGGS: RecipeInput = {
  ...CHICKEN,
  id: 'r-0002',
  title: 'Creamy Eggs',
  categories: ['breakfast'],
  course: 'breakfast',
  ingredients: [
    { food: 'egg', amount: 5, unit: 'each' },
    { food: 'heavy-cream', amount: 60, unit: 'ml' },
  ],
  steps: [
    {
      text: 'Beat the eggs with the cream and cook over low heat until set.',
      uses: ['egg', 'heavy-cream'],
    },
  ],
};

/** A source folder with the real food table and categories, removed when the test ends. */
export function sourcesWith(...recipes: RecipeInput[]): string {
  const dir = mkdtempSync(join(tmpdir(), 'catalog-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  for (const name of ['foods', 'categories.yaml'])
    cpSync(join(REAL_SOURCES, name), join(dir, name), { recursive: true });
  for (const name of ['recipes', 'photos', 'photographs']) mkdirSync(join(dir, name));
  for (const recipe of recipes) writeRecipe(dir, recipe);
  return dir;
}

export function writeRecipe(
  dir: string,
  recipe: RecipeInput,
  text: string = stringify(recipe, { lineWidth: 0 }),
): string {
  const path = join(dir, 'recipes', `${recipe.id}-${slugOf(recipe.title)}.yaml`);
  writeFileSync(path, text);
  return path;
}

/** Patches of colour that differ with the seed, `detail` of them across. */
export function patchwork(seed: string, detail = 24): Promise<Buffer> {
  const raw = { width: detail, height: detail, channels: 3 } as const;
  const blocks = Array.from({ length: Math.ceil((detail * detail * 3) / 8) }, (_, block) =>
    hashOf(`${seed} ${block}`),
  );
  return sharp(Buffer.from(blocks.join(''), 'hex'), { raw })
    .resize(1200, 900, { fit: 'fill' })
    .jpeg()
    .toBuffer();
}

export async function photograph(dir: string, id: string, image?: Buffer): Promise<void> {
  writeFileSync(join(dir, 'photographs', `${id}.jpg`), image ?? (await patchwork(id)));
}
