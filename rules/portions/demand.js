import { sum } from "../money.js";
import { cutWeights, TYPICAL_MEAT } from "./cuts.js";
import { CAP, RESERVED } from "./fillHeaps.js";

/**
 * Demand against a typical animal, for the organizer before butchering. `needed` is what a cut
 * would have to weigh for every asker to reach the cap while the others keep their reserved half.
 * `members` is a list of {shares, wishes}; weights are hundredths of a kg.
 */
export function forecastDemand({ animal, shareCount, members }) {
  return cutWeights(animal, TYPICAL_MEAT[animal]).cuts.map(({ id, grade, weight }) => {
    const askers = members.filter((member) => member.wishes.includes(id));
    const asking = sum(askers, (member) => member.shares);
    return {
      id,
      grade,
      askers: askers.length,
      firstChoices: askers.filter((member) => member.wishes[0] === id).length,
      typical: weight,
      needed: Math.round((weight * (CAP * asking + RESERVED * (shareCount - asking))) / shareCount),
    };
  });
}
