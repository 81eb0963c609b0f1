import { fileURLToPath } from 'node:url';
import { bundle } from './src/bundle';

await bundle(
  fileURLToPath(new URL('src/cli.ts', import.meta.url)),
  fileURLToPath(new URL('dist/main.js', import.meta.url)),
);
