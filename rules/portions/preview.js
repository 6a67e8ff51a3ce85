import { cutWeights, TYPICAL_MEAT } from "./cuts.js";
import { cutSheet } from "./cutSheet.js";
import { countWishes } from "./explain.js";

/**
 * All that a member may know of the other members' requests before butchering: counts.
 * `others` is a list of {shares, wishes}.
 */
export function summariseDemand(cutIds, others) {
  const choosers = others.filter((member) => member.wishes.length > 0);
  return {
    members: others.length,
    shares: others.reduce((sum, member) => sum + member.shares, 0),
    choosers: choosers.length,
    counts: countWishes(
      cutIds,
      choosers.map((member) => member.wishes),
    ),
  };
}

/**
 * An estimate of one member's heap from a typical animal and summariseDemand's counts. It runs
 * the real cut sheet against stand-ins of average size whose wishes add up to those counts.
 */
export function previewHeap({ animal, shareCount, shares, wishes, demand }) {
  const meat = TYPICAL_MEAT[animal];
  const mine = { id: "mine", weight: Math.floor((meat * shares) / shareCount), wishes };
  const rivals = dealWishes(demand).map((dealt, index) => ({
    id: `rival-${index}`,
    weight: Math.floor((meat * demand.shares) / (shareCount * demand.members)),
    wishes: dealt,
  }));
  const taken = rivals.reduce((sum, rival) => sum + rival.weight, mine.weight);
  const silent = { id: "silent", weight: meat - taken, wishes: [] };
  return cutSheet(cutWeights(animal, meat).cuts, [mine, ...rivals, silent])[0];
}

/** Deals the counted wishes out like cards, the most wanted cut first and so ranked highest. */
function dealWishes({ counts, choosers }) {
  const hands = Array.from({ length: choosers }, () => []);
  Object.entries(counts)
    .sort(([, a], [, b]) => b - a)
    .flatMap(([cut, count]) => Array(count).fill(cut))
    .forEach((cut, index) => hands[index % choosers].push(cut));
  return hands;
}
