import { build } from './build/targets';
import { ensureChromium } from './chromium';
import { chosen, EXPO_ENV, Failure, fromRoot, main, run, step, tool, type Command } from './run';

const TYPESCRIPT_PROJECTS = [
  'core',
  'catalog',
  'renderer',
  'server',
  'mobile',
  'integration',
  'e2e',
  'bench/growth/one-build',
  '.',
];
/** Tools keep what they have already checked here. */
const CACHE = '.cache';

function runTool(name: string, ...args: string[]): Promise<void> {
  return run([...tool(name), ...args], { env: EXPO_ENV });
}

const CHECKS = {
  format: () =>
    runTool('prettier', '--check', '--cache', `--cache-location=${CACHE}/prettier`, '.'),
  // No cache: a rule that reads types can change its verdict on a file that has not changed.
  lint: () => runTool('eslint', '--max-warnings=0', '.'),
  types: async () => {
    const tsc: Command = tool('typescript', 'tsc');
    for (const project of TYPESCRIPT_PROJECTS) await run([...tsc, '--project', project]);
  },
  unused: () => runTool('knip'),
  unit: () => runTool('vitest', 'run'),
  phones: () => run(tool('jest'), { cwd: fromRoot('mobile'), env: EXPO_ENV }),
  browser: async () => {
    await ensureChromium();
    await build();
    await run([...tool('@playwright/test', 'playwright'), 'test']);
  },
};

await main(async () => {
  const names = chosen(CHECKS);
  // The app imports the built catalogue, so even its types need it.
  await build(['catalog']);

  const failed: string[] = [];
  for (const name of names) {
    await step(`Checking: ${name}`, CHECKS[name]).catch((error: unknown) => {
      console.error(error instanceof Failure ? `✗ ${error.message}` : error);
      failed.push(name);
    });
  }
  if (failed.length > 0)
    throw new Failure(`Some checks failed. To repeat them: npm test -- ${failed.join(' ')}`);
  console.log('Every check passed.');
});
