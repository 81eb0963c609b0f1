/** Foods, sauces, layouts or vessels, by the name that descriptions use. */
export type Table<Entry> = Readonly<Record<string, Entry>>;

export const namesOf = <Name extends string>(table: Record<Name, unknown>): Name[] =>
  Object.keys(table) as Name[];

export function mergeTables<Entry>(tables: Table<Entry>[]): Table<Entry> {
  const merged: Record<string, Entry> = {};
  for (const [name, entry] of tables.flatMap((table) => Object.entries(table))) {
    if (Object.hasOwn(merged, name)) throw new Error(`"${name}" is registered twice`);
    merged[name] = entry;
  }
  return merged;
}

export function lookUp<Entry>(table: Table<Entry>, what: string, name: string): Entry {
  const entry = Object.hasOwn(table, name) ? table[name] : undefined;
  if (entry) return entry;
  const names = namesOf(table).sort();
  const stems = name.split('-').map((word) => word.slice(0, 4));
  const alike = names.filter((known) => stems.some((stem) => known.includes(stem)));
  throw new Error(`Unknown ${what} "${name}". Try: ${(alike.length ? alike : names).join(', ')}`);
}
