/** Something wrong in a source, placed by its keys: `['steps', 2, 'text']`. */
export interface Finding {
  path: readonly PropertyKey[];
  cause: string;
}

/** Something wrong in a source, placed where an editor can jump to it. */
export interface Problem {
  file: string;
  line: number;
  cause: string;
}

export function byPlace(a: Problem, b: Problem): number {
  return a.file.localeCompare(b.file, 'en') || a.line - b.line;
}
