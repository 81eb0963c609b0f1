import { build } from 'esbuild';

/** Bundles an entry point so that it needs only Node and better-sqlite3, which is native. */
export async function bundle(entryPoint: string, outfile: string): Promise<void> {
  await build({
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: ['better-sqlite3'],
    // Names and lines stay, so that a logged stack can be read.
    minifySyntax: true,
    // The CommonJS packages inside call require() for Node's own modules.
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
