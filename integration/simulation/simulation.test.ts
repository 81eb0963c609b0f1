import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTestDatabase, DATABASE_KINDS } from '@keto/server/testing/databases';
import { build } from 'esbuild';
import { describe, expect, it, onTestFinished } from 'vitest';
import { CURES, type Cure } from './cures';
import { simulate } from './schedule';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Bundles the simulation with one cure cut from the source, and runs it to its first failure. */
async function simulateWithout({ file, source, without }: Cure): Promise<string> {
  const path = join(ROOT, file);
  const parts = (await readFile(path, 'utf8')).split(source);
  expect(parts, `${file} must hold the cure exactly once`).toHaveLength(2);

  // Inside the checkout, so that the bundle finds its packages.
  await mkdir(join(ROOT, 'integration/.cache'), { recursive: true });
  const folder = await mkdtemp(join(ROOT, 'integration/.cache/without-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const outfile = join(folder, 'main.mjs');
  await build({
    entryPoints: [join(ROOT, 'integration/simulation/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3', 'pg'],
    plugins: [
      {
        name: 'without-cure',
        setup: (bundler) =>
          bundler.onLoad({ filter: /\.ts$/ }, (loaded) =>
            loaded.path === path ? { contents: parts.join(without), loader: 'ts' } : null,
          ),
      },
    ],
  });
  return new Promise((resolve) => {
    execFile(process.execPath, [outfile, '1000'], (_error, stdout, stderr) =>
      resolve((stderr || stdout).split('\n')[0] ?? ''),
    );
  });
}

describe('three phones on a harsh network', () => {
  it('agree and lose nothing in 200 schedules', async () => {
    await expect(simulate({ count: 200 })).resolves.toBe(200);
  });

  it.each(DATABASE_KINDS)('do the same on a %s database on disk', async (kind) => {
    const { location, drop } = await createTestDatabase(kind);
    onTestFinished(drop);
    await expect(simulate({ count: 10, firstSeed: 201, location })).resolves.toBe(10);
  });

  it.each(CURES)('fail without $name', async (cure) => {
    expect(await simulateWithout(cure)).toMatch(cure.symptom);
  });
});
