/** The share of two sets' members that both have (Jaccard). */
export function similarity(a: ReadonlySet<string>, b: ReadonlySet<string>): number {
  let shared = 0;
  for (const member of a) if (b.has(member)) shared += 1;
  return shared / (a.size + b.size - shared);
}

/**
 * Every pair of items whose sets are at least `least` alike, the earlier item first, without comparing all pairs.
 * With members in order of rarity, two such sets must share one of their first few (prefix filtering),
 * so only those are indexed, and common members bring no candidates.
 */
export function* similarPairs<T>(
  items: readonly T[],
  setOf: (item: T) => ReadonlySet<string>,
  least: number,
  isWorthComparing: (earlier: T, later: T) => boolean = () => true,
): Iterable<[T, T]> {
  const entries = items.map((item) => ({ item, set: setOf(item) }));
  const counts = new Map<string, number>();
  for (const { set } of entries)
    for (const member of set) counts.set(member, (counts.get(member) ?? 0) + 1);

  const index = new Map<string, typeof entries>();
  for (const entry of entries) {
    const rarest = [...entry.set]
      .map((member) => ({ member, count: counts.get(member) ?? 0 }))
      .sort((a, b) => a.count - b.count || (a.member < b.member ? -1 : 1))
      .slice(0, entry.set.size - Math.ceil(entry.set.size * least) + 1)
      .filter(({ count }) => count > 1);
    const candidates = new Set<typeof entry>();
    for (const { member } of rarest) {
      const holders = index.get(member) ?? [];
      for (const holder of holders) candidates.add(holder);
      holders.push(entry);
      index.set(member, holders);
    }
    for (const { item, set } of candidates) {
      if (isWorthComparing(item, entry.item) && similarity(set, entry.set) >= least)
        yield [item, entry.item];
    }
  }
}
