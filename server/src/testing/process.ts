import { spawn, type ChildProcess } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { bundle } from '../bundle';
import { clientFor, type TestClient } from './client';

type Environment = Record<string, string>;

export interface Exit {
  code: number | null;
  output: string;
}

export interface ServerProcess extends TestClient {
  pid: number;
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<Exit>;
}

// As deep in the checkout as the built command, so that it finds the same things.
const COMMAND = fileURLToPath(new URL('../../.cache/cli.js', import.meta.url));
const SOURCE = fileURLToPath(new URL('../cli.ts', import.meta.url));
let bundled: Promise<void> | undefined;

async function start(
  args: string[],
  env: Environment,
): Promise<{ child: ChildProcess; output: () => string; exit: Promise<Exit> }> {
  await (bundled ??= bundle(SOURCE, COMMAND));
  const child = spawn(process.execPath, [COMMAND, ...args], {
    env: { PATH: process.env.PATH, NODE_ENV: 'production', PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exit = new Promise<Exit>((resolve) =>
    child.on('close', (code) => resolve({ code, output })),
  );
  return { child, output: () => output, exit };
}

/** Runs `keto-recipe` to its end. */
export async function runCommand(args: string[], env: Environment = {}): Promise<Exit> {
  return (await start(args, env)).exit;
}

/** Starts `keto-recipe` in production mode, and waits for its address. */
export async function spawnServer(env: Environment, args: string[] = []): Promise<ServerProcess> {
  const { child, output, exit } = await start(args, env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', () => {
      const address = /is at (\S+)\n/.exec(output())?.[1];
      if (address) resolve(address);
    });
    void exit.then(() => reject(new Error(`The server ended: ${output()}`)));
  });
  return {
    ...clientFor(url),
    pid: child.pid ?? 0,
    output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
