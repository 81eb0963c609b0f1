import { readFileSync } from 'node:fs';
import { isMap, isNode, isScalar, isSeq, parse, parseDocument, YAMLError } from 'yaml';
import type * as z from 'zod';
import type { Finding, Problem } from '../problem';

/** A parsed source file that can say on which line a value stands. */
export interface YamlFile {
  path: string;
  data: unknown;
  place: (finding: Finding) => Problem;
}

export type Checked<T> =
  { value: T; problems?: undefined } | { value?: undefined; problems: Problem[] };

/** The offset of the deepest part of the path that the file has. */
function offsetOf(node: unknown, [key, ...rest]: readonly PropertyKey[]): number | undefined {
  if (isMap(node)) {
    const pair = node.items.find((item) => isScalar(item.key) && item.key.value === key);
    return pair && isNode(pair.key)
      ? (offsetOf(pair.value, rest) ?? pair.key.range?.[0])
      : undefined;
  }
  const item = isSeq(node) && typeof key === 'number' ? node.items[key] : undefined;
  return isNode(item) ? (offsetOf(item, rest) ?? item.range?.[0]) : undefined;
}

/** A file's text, the same whether it was saved with a byte order mark or Windows line ends. */
function readText(path: string): string {
  return readFileSync(path, 'utf8')
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n');
}

function lineAt(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length;
}

export function readYaml(path: string): Checked<YamlFile> {
  const text = readText(path);
  // Findings are rare, so the text is parsed again for each instead of every file's tree being kept.
  const place = ({ path: keys, cause }: Finding): Problem => ({
    file: path,
    line: lineAt(text, offsetOf(parseDocument(text).contents, keys) ?? 0),
    cause,
  });
  try {
    return {
      value: { path, data: parse(text, { prettyErrors: false, logLevel: 'error' }), place },
    };
  } catch (error) {
    const line = lineAt(text, error instanceof YAMLError ? error.pos[0] : 0);
    const cause = `not valid YAML: ${(error as Error).message} (quote a value that holds ": " or " #")`;
    return { problems: [{ file: path, line, cause }] };
  }
}

function findingOf(issue: z.core.$ZodIssue, within: readonly PropertyKey[]): Finding {
  const path = [...within, ...issue.path];
  const field = path.filter((key) => typeof key === 'string').join('.') || 'the file';
  if (issue.code === 'unrecognized_keys') {
    const keys = issue.keys.map((key) => `"${key}"`).join(', ');
    return {
      path: [...path, ...issue.keys.slice(0, 1)],
      cause: `${field} has an unknown field ${keys} (inside { }, quote a value that holds a comma)`,
    };
  }
  const isMissing = issue.code === 'invalid_type' && issue.input === undefined;
  return { path, cause: isMissing ? `${field} is missing` : `${field}: ${issue.message}` };
}

/** Checks a file's data, or the part of it that lies `within` some keys. */
export function validate<T>(
  file: YamlFile,
  schema: z.ZodType<T>,
  data: unknown,
  within: readonly PropertyKey[] = [],
): Checked<T> {
  const result = schema.safeParse(data, { reportInput: true });
  if (result.success) return { value: result.data };
  return { problems: result.error.issues.map((issue) => file.place(findingOf(issue, within))) };
}
