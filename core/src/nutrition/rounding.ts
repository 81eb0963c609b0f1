export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

/**
 * Splits a whole number in proportion to the weights, so that the parts add up to it exactly:
 * each part is rounded down, and the largest remainders take what is left.
 */
export function apportion(total: number, weights: readonly number[]): number[] {
  const sum = weights.reduce((a, b) => a + b, 0);
  if (sum === 0) return weights.map(() => 0);
  const quotas = weights.map((weight) => (total * weight) / sum);
  const left = total - quotas.reduce((given, quota) => given + Math.floor(quota), 0);
  const roundedUp = quotas
    .map((quota, position) => ({ remainder: quota % 1, position }))
    .sort((a, b) => b.remainder - a.remainder || a.position - b.position)
    .slice(0, left)
    .map(({ position }) => position);
  return quotas.map((quota, position) => Math.floor(quota) + Number(roundedUp.includes(position)));
}
