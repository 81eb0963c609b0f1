/** Runs `work` after `ms`, unless the returned function is called first. A phone scrolls on another thread. */
export function whenCalm(work: () => void, ms: number): () => void {
  const timeout = setTimeout(work, ms);
  return () => clearTimeout(timeout);
}
