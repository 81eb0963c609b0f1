import { expect, type Page } from '@playwright/test';

/** What the app has handed to the system, which a headless browser cannot show. */
interface Handed {
  mailto: string[];
  shared: string[];
  wakeLocks: WakeLockSentinel[];
  chimesPlaying: number;
}

declare global {
  interface Window {
    handed: Handed;
  }
}

/** Call it before the app opens. Wake locks and sound stay real; mail and sharing stop here. */
export async function watchOutside(page: Page, { hasShareSheet = true } = {}) {
  await page.addInitScript((canShare) => {
    const handed: Handed = { mailto: [], shared: [], wakeLocks: [], chimesPlaying: 0 };
    window.handed = handed;

    window.navigation?.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('mailto:')) return;
      handed.mailto.push(event.destination.url);
      event.preventDefault();
    });

    const share = async ({ text = '' }: ShareData) => void handed.shared.push(text);
    Object.defineProperty(navigator, 'share', { value: canShare ? share : undefined });

    const { request } = WakeLock.prototype;
    WakeLock.prototype.request = async function (type) {
      const lock = await request.call(this, type);
      handed.wakeLocks.push(lock);
      return lock;
    };

    const { start, stop } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      handed.chimesPlaying++;
      start.call(this);
    };
    AudioBufferSourceNode.prototype.stop = function () {
      handed.chimesPlaying--;
      stop.call(this);
    };
  }, hasShareSheet);

  async function next(kind: 'mailto' | 'shared'): Promise<string> {
    await expect.poll(() => page.evaluate((key) => window.handed[key].length, kind)).toBe(1);
    return page.evaluate((key) => window.handed[key].pop() ?? '', kind);
  }

  return {
    async nextEmail() {
      const fields = new URL(await next('mailto')).searchParams;
      return { subject: fields.get('subject'), body: fields.get('body') ?? '' };
    },
    nextShared: () => next('shared'),
    isScreenOn: () => page.evaluate(() => window.handed.wakeLocks.some((lock) => !lock.released)),
    /** As the browser does when the page is hidden. */
    dropWakeLocks: () =>
      page.evaluate(async () => {
        await Promise.all(window.handed.wakeLocks.map((lock) => lock.release()));
      }),
    isRinging: () => page.evaluate(() => window.handed.chimesPlaying > 0),
  };
}
