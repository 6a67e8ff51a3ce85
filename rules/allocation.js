import { sum } from "./money.js";

/**
 * Divides `meat` (hundredths of a kg) by shares, rounding each member down. What rounding leaves
 * goes to the member at index `remainderTo`, the organizer's own share, or is the leftover when that
 * is -1. So the weights and the leftover always add up to `meat`.
 *
 * `weights` follows the order of `shares` and includes `remainder`.
 */
export function allocateMeat({ meat, shareCount, shares, remainderTo }) {
  const floors = shares.map((held) => Math.floor((meat * held) / shareCount));
  const rest = meat - sum(floors);
  const remainder = remainderTo >= 0 ? rest : 0;
  return {
    weights: floors.map((weight, index) => weight + (index === remainderTo ? remainder : 0)),
    remainder,
    leftover: rest - remainder,
  };
}
