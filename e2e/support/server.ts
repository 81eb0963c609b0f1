import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Holds catalog/dist, mobile/dist and server/dist. A copy lets the checkout be rebuilt meanwhile. */
export const BUILD_DIR = process.env.BUILD_DIR ?? fileURLToPath(new URL('../..', import.meta.url));

export interface Server {
  url: string;
  /** Its port still accepts connections, but nothing is answered until `thaw`. */
  freeze(): void;
  thaw(): void;
  stop(): Promise<void>;
}

export interface ServerOptions {
  catalogDir?: string;
  env?: Record<string, string>;
}

/** The built server, on a free loopback port, with no accounts. */
export async function startServer({ catalogDir, env }: ServerOptions = {}): Promise<Server> {
  const dataDir = await mkdtemp(join(tmpdir(), 'keto-e2e-'));
  const child = spawn(
    process.execPath,
    [join(BUILD_DIR, 'server/dist/main.js'), ...(catalogDir ? ['--catalog-dir', catalogDir] : [])],
    {
      env: { HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const ended = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      const address = /is at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    });
    ended.then(() => reject(new Error(`The server ended: ${output}`)), reject);
  });
  return {
    url,
    freeze: () => void child.kill('SIGSTOP'),
    thaw: () => void child.kill('SIGCONT'),
    async stop() {
      child.kill('SIGKILL');
      await ended;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
