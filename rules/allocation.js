import { sum } from "./money.js";

/**
 * Divides `meat` (hundredths of a kg) by shares, rounding each member down. What rounding leaves
 * goes to the organizer's membership, or is the leftover when the organizer holds no share, so the
 * weights and the leftover always add up to `meat`.
 *
 * `members` are `{ shares, isOrganizer }`; `weights` follows their order and includes `remainder`.
 */
export function allocateMeat({ meat, shareCount, members }) {
  const floors = members.map(({ shares }) => Math.floor((meat * shares) / shareCount));
  const rest = meat - sum(floors);
  const remainder = members.some((member) => member.isOrganizer) ? rest : 0;
  return {
    weights: floors.map((weight, index) => weight + (members[index].isOrganizer ? remainder : 0)),
    remainder,
    leftover: rest - remainder,
  };
}
