import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { CHICKEN, EGGS, sourcesWith, writeRecipe } from '../testing/kitchen';
import { check } from './check';

it('reports on the selected recipes alone, and writes nothing', async () => {
  const dir = sourcesWith(CHICKEN, EGGS);
  writeRecipe(dir, { ...EGGS, id: 'r-0003' }, 'id: r-0003\ntitle: [half writ');
  const before = readdirSync(dir, { recursive: true });

  const sound = await check(dir, ['r-0001..r-0002']);
  expect(sound.isSound).toBe(true);
  expect(sound.paragraphs[0]).toMatch(/^r-0001 +[\d.]+ +\d+ .* 20 +milk +The Buttered Chicken$/m);

  const broken = await check(dir, ['r-0003']);
  expect(broken.isSound).toBe(false);
  expect(broken.paragraphs.join('\n')).toMatch(/r-0003-creamy-eggs\.yaml:2: not valid YAML/);
  expect(readdirSync(dir, { recursive: true })).toEqual(before);
});

it('checks a picture description', async () => {
  const { isSound, paragraphs } = await check(
    sourcesWith({ ...CHICKEN, picture: { vessel: 'bucket' } }),
    [],
  );
  expect(isSound).toBe(false);
  expect(paragraphs.join('\n')).toContain('picture.layout is missing');
});

it('refuses a selector that is malformed or matches nothing', async () => {
  const dir = sourcesWith(CHICKEN);
  await expect(check(dir, ['chicken'])).rejects.toThrow('neither an id');
  await expect(check(dir, ['r-0400'])).rejects.toThrow('No recipe file matches r-0400');
});
