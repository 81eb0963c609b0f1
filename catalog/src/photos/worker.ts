import { parentPort } from 'node:worker_threads';
import { renderPicture } from '@keto/renderer/render-picture';

parentPort?.on('message', (job: Parameters<typeof renderPicture>) => {
  parentPort?.postMessage(renderPicture(...job));
});
