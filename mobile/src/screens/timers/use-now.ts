import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

function everyTick(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_MS);
  return () => clearInterval(interval);
}

/** The time, read afresh four times a second. It rounds up, so no timer shows more than it was set for. */
export function useNow(): number {
  return useSyncExternalStore(everyTick, () => Math.ceil(Date.now() / TICK_MS) * TICK_MS);
}
