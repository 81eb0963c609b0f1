// Bundles the command, and compresses the built files that it will serve.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { bundle } from './src/bundle';
import { precompress } from './src/static/precompress';

function fromHere(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

const servedFolders = [fromHere('../catalog/dist'), fromHere('../mobile/dist')];

await Promise.all([
  bundle(fromHere('src/cli.ts'), fromHere('dist/main.js')),
  ...servedFolders.filter((folder) => existsSync(folder)).map(precompress),
]);
