let count = 0;

/** Counts a sheet as open until the returned function is called. */
export function countOpenSheet(): () => void {
  count += 1;
  return () => {
    count -= 1;
  };
}

export function isSheetOpen(): boolean {
  return count > 0;
}
