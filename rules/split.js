import { sum } from "./money.js";

/**
 * Splits a whole `total` in proportion to whole `weights`. The parts add up to the total exactly,
 * and each is its exact share rounded up or down: the largest remainders round away from zero,
 * and of equal remainders the earlier does.
 */
export function splitByLargestRemainder(total, weights) {
  const whole = sum(weights);
  const size = Math.abs(total);
  const parts = weights.map((weight) => Math.floor((size * weight) / whole));
  const byRemainder = weights
    .map((weight, index) => ({ index, remainder: (size * weight) % whole }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const { index } of byRemainder.slice(0, size - sum(parts))) parts[index] += 1;
  return total < 0 ? parts.map((part) => 0 - part) : parts;
}
