import { once } from 'node:events';
import { build } from './build/targets';
import { launch, main } from './run';

await main(async () => {
  await build();
  const server = launch([process.execPath, 'server/dist/main.js', ...process.argv.slice(2)]);
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => server.kill(signal));
  const [code] = (await once(server, 'exit')) as [number | null];
  process.exitCode = code ?? 0;
});
