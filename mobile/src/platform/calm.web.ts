/** Pixels a millisecond. Faster than this, nobody is looking at the pictures. */
const FLING_SPEED = 1.2;
const CALM_AFTER_MS = 100;

let last = { top: 0, at: 0 };
let fastScrolls = 0;
/** Null unless a list is being flung. */
let held: Set<() => void> | null = null;

/** It waits for a frame too: a busy page hears of no scrolling, which is not the same as none. */
function releaseOnceCalm(): void {
  const seen = fastScrolls;
  function check(): void {
    if (fastScrolls !== seen) return releaseOnceCalm();
    const released = held;
    held = null;
    released?.forEach((resume) => resume());
  }
  setTimeout(() => requestAnimationFrame(check), CALM_AFTER_MS);
}

function noteScroll({ target, timeStamp: at }: Event): void {
  if (!(target instanceof Element)) return;
  const top = target.scrollTop;
  const isFast = Math.abs(top - last.top) > FLING_SPEED * (at - last.at);
  last = { top, at };
  if (!isFast) return;
  fastScrolls += 1;
  if (held) return;
  held = new Set();
  releaseOnceCalm();
}

document.addEventListener('scroll', noteScroll, { capture: true, passive: true });

/**
 * Runs `work` once `ms` have passed with no list being flung, unless the returned function is called
 * first. In a browser, storing and decoding pictures takes frames from the list.
 */
export function whenCalm(work: () => void, ms: number): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function wait(): void {
    if (held) held.add(wait);
    else timeout = setTimeout(() => (held ? wait() : work()), ms);
  }
  wait();
  return () => {
    clearTimeout(timeout);
    held?.delete(wait);
  };
}
