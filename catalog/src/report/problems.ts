import { relative } from 'node:path';
import { byPlace, type Problem } from '../problem';

export function count(number: number, noun: string): string {
  return `${number} ${noun}${number === 1 ? '' : 's'}`;
}

/** One `file:line: cause` line for each problem. */
export function problemLines(problems: readonly Problem[]): string {
  const lines = [...problems]
    .sort(byPlace)
    .map(({ file, line, cause }) => `${relative('.', file)}:${line}: ${cause}`);
  return [...new Set(lines)].join('\n');
}
