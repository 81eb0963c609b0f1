import { expect, type Locator, type Page } from '@playwright/test';

export type Pointer = 'touch' | 'mouse';

interface Point {
  x: number;
  y: number;
}

const STEPS = 10;

export async function boxOf(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} is not on screen.`);
  return box;
}

export async function centreOf(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await boxOf(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function drag(page: Page, pointer: Pointer, from: Point, to: Point) {
  if (pointer === 'mouse') {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: STEPS });
    await page.mouse.up();
    return;
  }
  // Playwright's own touch screen can only tap.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= STEPS; step++) {
    const along = (axis: keyof Point) => from[axis] + ((to[axis] - from[axis]) * step) / STEPS;
    const touchPoints = [{ x: along('x'), y: along('y') }];
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await browser.detach();
}

export async function swipeLeft(row: Locator, pointer: Pointer) {
  await row.click({ trial: true });
  const { y } = await centreOf(row);
  await drag(row.page(), pointer, { x: 300, y }, { x: 60, y });
}

/** Six swings of 2.5 g, as the motion sensor reports them. */
export function shake(page: Page) {
  return page.evaluate(() => {
    for (const x of [25, -25, 25, -25, 25, -25, 0]) {
      const accelerationIncludingGravity = { x, y: 0, z: 9.8 };
      dispatchEvent(new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }));
    }
  });
}

/** Switches to another app and back. */
export function leaveAndReturn(page: Page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Stops the page's clock, which must have been installed. Only the test moves it from here. */
export async function stopClock(page: Page) {
  // The clock runs on until the request arrives, and cannot be stopped in its past.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
}

/** Waits for `check` under a stopped clock, letting through only the work that is due at once. */
export function withClockStopped(page: Page, check: () => Promise<boolean>) {
  return expect.poll(() => page.clock.runFor(1).then(check)).toBe(true);
}
