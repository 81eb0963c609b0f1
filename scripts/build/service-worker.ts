import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { Failure } from '../run';

/** The server's own addresses. A visit to one of them must never be answered with the app. */
const SERVER_PATHS = [/^\/api\//, /^\/photos\//, /^\/health(\?|$)/, /^\/catalog[^/]*\.json/];

/** Writes a worker that stores the whole of `site`, so that any route opens offline. */
export async function writeServiceWorker(site: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: site,
    globPatterns: ['**/*'],
    globIgnores: [],
    swDest: join(site, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: 32 * 2 ** 20,
    // These names change with their content, so what the page has just fetched can be reused.
    dontCacheBustURLsMatching: /^(_expo\/static|assets|bundled)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: SERVER_PATHS,
    // The first worker takes over the open tab at once. A newer one waits until every tab has
    // closed, because taking over deletes the chunks that those tabs may still ask for.
    clientsClaim: true,
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0)
    throw new Failure(`The app would not work offline: ${warnings.join(' ')}`);
}
