import { FOODS } from '@keto/renderer/foods/catalogue';
import { LAYOUTS } from '@keto/renderer/layouts/catalogue';
import { SAUCES } from '@keto/renderer/sauces/catalogue';
import { VESSELS } from '@keto/renderer/vessels/catalogue';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { REAL_SOURCES } from '../testing/kitchen';

// To the dead-code check, an entry in one of these tables always looks used.
test('some recipe’s picture uses each food, sauce, layout and vessel that the renderer has', () => {
  const dir = join(REAL_SOURCES, 'recipes');
  const pictures = readdirSync(dir).map(
    (name) => parse(readFileSync(join(dir, name), 'utf8')).picture,
  );
  const used = new Set(JSON.stringify(pictures).split(/[^\w-]+/));
  const names = [FOODS, SAUCES, LAYOUTS, VESSELS].flatMap((table) => Object.keys(table));
  expect(names.filter((name) => !used.has(name))).toEqual([]);
}, 30_000);
