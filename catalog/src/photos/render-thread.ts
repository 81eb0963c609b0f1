import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';
import type { Rendering, renderPicture } from '@keto/renderer/render-picture';
import { build } from 'esbuild';

/** Bundled, since tsx wraps every closure to keep its name, which slows per-pixel code. */
export async function bundleWorker(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('worker.ts', import.meta.url))],
    bundle: true,
    platform: 'node',
    format: 'iife',
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Renders one picture at a time on a thread of its own, which is replaced if a picture fails. */
export class RenderThread {
  private worker?: Worker;

  constructor(private readonly bundle: string) {}

  async render(...job: Parameters<typeof renderPicture>): Promise<Rendering> {
    this.worker ??= new Worker(this.bundle, { eval: true, execArgv: [] });
    this.worker.postMessage(job);
    try {
      const [rendering] = (await once(this.worker, 'message')) as [Rendering];
      return rendering;
    } catch (error) {
      await this.stop();
      throw error;
    }
  }

  async stop(): Promise<void> {
    await this.worker?.terminate();
    this.worker = undefined;
  }
}
