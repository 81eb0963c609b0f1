const FIRST_DELAYS_MS = [30_000, 2 * 60_000];
const LAST_DELAY_MS = 10 * 60_000;

/** How long to wait after this many failures in a row. */
export function retryDelay(failures: number): number {
  return FIRST_DELAYS_MS[failures - 1] ?? LAST_DELAY_MS;
}
