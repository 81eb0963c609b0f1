/** Pixels a millisecond. Faster than this, nobody is looking at the pictures. */
const FLING_SPEED = 1.2;
const CALM_AFTER_MS = 120;

let last = { top: 0, at: 0 };
let flungUntil = 0;

function noteScroll({ target, timeStamp: at }: Event): void {
  if (!(target instanceof Element)) return;
  const top = target.scrollTop;
  if (Math.abs(top - last.top) > FLING_SPEED * (at - last.at)) flungUntil = at + CALM_AFTER_MS;
  last = { top, at };
}

document.addEventListener('scroll', noteScroll, { capture: true, passive: true });

/**
 * Runs `work` after `ms` and once no list is being flung, unless the returned function is called
 * first. In a browser, storing and decoding pictures takes frames from the list.
 */
export function whenCalm(work: () => void, ms: number): () => void {
  function check(): void {
    if (performance.now() < flungUntil) timeout = setTimeout(check, CALM_AFTER_MS);
    else work();
  }
  let timeout = setTimeout(check, ms);
  return () => clearTimeout(timeout);
}
