// @ts-check
// npm runs this after a plain install in a clone, which must not build, and also before it packs
// the project or installs it from a git address, which must.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isForAnotherProject = realpathSync(project) !== realpathSync('.');

if (isPacking || isForAnotherProject) {
  const { status } = spawnSync(
    process.execPath,
    ['scripts/bootstrap.mjs', 'scripts/build/main.ts'],
    {
      // `npm pack` prints the package's name on standard output, so progress goes to standard error.
      stdio: ['ignore', 2, 2],
    },
  );
  process.exitCode = status ?? 1;
}
