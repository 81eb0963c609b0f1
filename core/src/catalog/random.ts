/**
 * Any recipe but the one shown last, each as likely as the next, or null if there is no other.
 * `random` is like Math.random.
 */
export function pickRandom<T extends { id: string }>(
  recipes: readonly T[],
  lastId: string | null,
  random: () => number,
): T | null {
  const others = recipes.filter(({ id }) => id !== lastId);
  return others[Math.floor(random() * others.length)] ?? null;
}
