import { formatKg } from "../money.js";
import { splitByLargestRemainder } from "../split.js";

/** Best first: the order in which a heap with no wish left is filled. */
export const GRADES = ["prime", "standard", "offal", "bone"];

export const CUT_BY = ["pieces", "weight"];

export const MAX_REQUESTED_CUTS = 3;

// Typical percentages of the meat weight. Sheep and goats have no hump.
const CUTS = [
  { id: "tenderloin", grade: "prime", ox: 2, sheep: 2, goat: 2 },
  { id: "loin", grade: "prime", ox: 8, sheep: 7, goat: 7 },
  { id: "hump", grade: "prime", ox: 2 },
  { id: "ribs", grade: "standard", ox: 12, sheep: 15, goat: 15 },
  { id: "leg", grade: "standard", ox: 25, sheep: 23, goat: 23 },
  { id: "shoulder", grade: "standard", ox: 16, sheep: 16, goat: 16 },
  { id: "brisket", grade: "standard", ox: 7, sheep: 7, goat: 7 },
  { id: "offal", grade: "offal", ox: 10, sheep: 14, goat: 14 },
  { id: "bones", grade: "bone", ox: 18, sheep: 16, goat: 16 },
];

export const CUT_IDS = CUTS.map((cut) => cut.id);

/** What an animal usually yields, in hundredths of a kg, for estimates before butchering. */
export const TYPICAL_MEAT = { ox: 15000, sheep: 1000, goat: 1000 };

// The meat as a percentage of the live weight. Model-written guesses.
export const YIELD_PERCENT = { ox: 45, sheep: 40, goat: 40 };

/** The meat's weight where there is no scale. Both weights are hundredths of a kg. */
export const estimateMeat = (animal, liveWeight) =>
  Math.max(1, Math.round((liveWeight * YIELD_PERCENT[animal]) / 100));

export function cutsOf(animal) {
  return CUTS.filter((cut) => cut[animal] > 0).map((cut) => ({
    id: cut.id,
    grade: cut.grade,
    percent: cut[animal],
  }));
}

/** The first id that is not one of this animal's cuts, if any. */
export function findForeignCut(animal, ids) {
  const known = cutsOf(animal).map((cut) => cut.id);
  return ids.find((id) => !known.includes(id));
}

/**
 * The weight of every cut, adding up to `meat` exactly. Entered weights are kept and the other
 * cuts share the rest in their typical proportions. Weights are hundredths of a kg.
 */
export function cutWeights(animal, meat, entered) {
  const weighed = new Map(Object.entries(entered ?? {}));
  const foreign = findForeignCut(animal, [...weighed.keys()]);
  if (foreign !== undefined) return { problem: { code: "unknown_cut", params: { cut: foreign } } };

  const cuts = cutsOf(animal);
  const others = cuts.filter((cut) => !weighed.has(cut.id));
  const rest = [...weighed.values()].reduce((left, weight) => left - weight, meat);
  if (rest < 0) return { problem: { code: "cuts_exceed_meat", params: { kg: formatKg(-rest) } } };
  if (rest > 0 && others.length === 0) {
    return { problem: { code: "cuts_miss_meat", params: { kg: formatKg(rest) } } };
  }

  const percents = others.map((cut) => cut.percent);
  const estimates = others.length > 0 ? splitByLargestRemainder(rest, percents) : [];
  return {
    cuts: cuts.map((cut) => ({
      id: cut.id,
      grade: cut.grade,
      weight: weighed.get(cut.id) ?? estimates[others.indexOf(cut)],
      estimated: !weighed.has(cut.id),
    })),
  };
}
