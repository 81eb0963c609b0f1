import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { recipeSources, scratchSources, selectDishes } from './dishes';
import { renderDishes } from './render-dishes';
import { writeSheets } from './sheet';

const USAGE = `Usage: npm run photos -- [ids, or ranges such as r-0001..r-0040] [options]

Renders the pictures that are missing or stale into catalog/photos.

  --force           render current pictures again, as after a change to the renderer
  --draft           render small, quick PNGs into catalog/.cache/drafts instead
  --sheet out.png   also write titled contact sheets, 12 pictures to a sheet
  --from file.yaml  read a map of id to { title, picture } instead of the recipes
  --jobs N          render N pictures at once (default: one for each core)`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      force: { type: 'boolean', default: false },
      draft: { type: 'boolean', default: false },
      sheet: { type: 'string' },
      from: { type: 'string' },
      jobs: { type: 'string', default: String(availableParallelism()) },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  const jobs = Number(values.jobs);
  if (!Number.isInteger(jobs) || jobs < 1) throw new Error('--jobs takes a whole number from 1 up');

  const catalogDir = fileURLToPath(new URL('../..', import.meta.url));
  const sources = values.from ? scratchSources(values.from) : recipeSources(catalogDir);
  const { dishes, problems } = selectDishes(sources, positionals);
  const { draft, force } = values;
  const outcome = await renderDishes(dishes, {
    catalogDir,
    draft,
    force,
    jobs,
    report: console.log,
  });
  const { tiles, rendered } = outcome;
  const waiting = dishes.length - tiles.length - outcome.problems.length;
  console.log(
    `${rendered} rendered, ${tiles.length - rendered} current, ${waiting} without a description`,
  );
  if (values.sheet) console.log((await writeSheets(tiles, values.sheet)).join('\n'));

  const faults = [...problems, ...outcome.problems];
  if (faults.length) throw new Error(faults.join('\n'));
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
