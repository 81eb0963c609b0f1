const FIRST_DELAYS_MS = [30_000, 2 * 60_000];
const LAST_DELAY_MS = 10 * 60_000;

/** How long to wait after a failure, when this many retries have failed too. */
export function retryDelay(retries: number): number {
  return FIRST_DELAYS_MS[retries] ?? LAST_DELAY_MS;
}
