/** Calls `callback` after `ms`, unless the function that it returns is called first. */
export type Schedule = (callback: () => void, ms: number) => () => void;

export function realSchedule(callback: () => void, ms: number): () => void {
  const timer = setTimeout(callback, ms);
  return () => clearTimeout(timer);
}
