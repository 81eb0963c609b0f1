import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { check } from './commands/check';
import type { Outcome } from './commands/outcome';

const USAGE = `Usage: npm run catalog -- [option]

Checks the recipes and builds catalog/dist.

  --check [ids]  only check, and print each recipe's figures; takes ids and ranges such as r-0001..r-0057
  --draft        build work in progress: skip the version check and leave out recipes with problems
  --release      raise catalogVersion if the content has changed, and rewrite the lock file`;

async function run(): Promise<Outcome> {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    options: { check: flag, draft: flag, release: flag, help: { ...flag, short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return { isSound: true, paragraphs: [USAGE] };
  if (Object.keys(values).length > 1)
    throw new Error('Give only one of --check, --draft and --release.');

  const sourceDir = fileURLToPath(new URL('..', import.meta.url));
  if (values.check) return check(sourceDir, positionals);
  if (positionals.length > 0)
    throw new Error('Only --check takes ids: a build is always of the whole book.');
  // Loaded here so that a check does not wait for the image library.
  const { build } = await import('./commands/build');
  const mode = values.release ? 'release' : values.draft ? 'draft' : 'locked';
  return build({ sourceDir, outDir: join(sourceDir, 'dist'), mode });
}

try {
  const { isSound, paragraphs } = await run();
  console.log(paragraphs.filter(Boolean).join('\n\n'));
  process.exitCode = isSound ? 0 : 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
