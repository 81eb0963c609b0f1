/** Installs the package in both ways, outside the checkout, and opens a recipe from each. */
import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ensureChromium } from '../chromium';
import { chosen, Failure, fromRoot, main, run, step, type Command } from '../run';
import { checkInstalledApp } from './installed-app';
import { inScratchFolder } from './scratch';

function npm(...args: string[]): Command {
  const cli = process.env.npm_execpath;
  if (!cli) throw new Failure('Run this as `npm run check:package`.');
  return [process.execPath, cli, ...args];
}

/** Each gives what a user would type after `npm install`. */
const SOURCES = {
  async tarball(folder: string): Promise<string> {
    await run(npm('pack', '--loglevel=warn', '--pack-destination', folder));
    const [tarball] = await readdir(folder);
    assert.ok(tarball, 'npm pack made nothing.');
    return join(folder, tarball);
  },
  // This is the last commit, without any uncommitted work.
  git: () => Promise.resolve(`git+${pathToFileURL(fromRoot()).href}`),
};

await main(async () => {
  await ensureChromium();
  for (const name of chosen(SOURCES)) {
    await step(`Installing the package from: ${name}`, () =>
      inScratchFolder(async (project) => {
        const source = await SOURCES[name](project);
        await writeFile(join(project, 'package.json'), '{ "private": true }\n');
        await run(npm('install', '--no-audit', '--no-fund', source), { cwd: project });
        await checkInstalledApp(project);
      }),
    );
  }
});
