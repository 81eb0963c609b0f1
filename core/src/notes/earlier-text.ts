/** Whether a note has an earlier text as lines of its own. "Not good" does not hold "good". */
export function holdsEarlierText(note: string, earlier: string): boolean {
  return `\n${note}\n`.includes(`\n${earlier}\n`);
}
