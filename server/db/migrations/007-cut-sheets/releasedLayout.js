// Frozen from release 0.1.0; see index.js.

import { fillHeaps } from "./fillHeaps.js";
import { roundTable } from "./roundTable.js";

// Id, grade, and the percentage of an ox and of a sheep or goat.
const CUTS = [
  ["tenderloin", "prime", 2, 2],
  ["loin", "prime", 8, 7],
  ["hump", "prime", 2, 0],
  ["ribs", "standard", 12, 15],
  ["leg", "standard", 25, 23],
  ["shoulder", "standard", 16, 16],
  ["brisket", "standard", 7, 7],
  ["offal", "offal", 10, 14],
  ["bones", "bone", 18, 16],
];

const total = (numbers) => numbers.reduce((a, b) => a + b, 0);

function cutsOf({ animal, meat, cutWeights }) {
  const cuts = CUTS.map(([id, grade, ox, small]) => ({
    id,
    grade,
    percent: animal === "ox" ? ox : small,
  })).filter((cut) => cut.percent > 0);

  const others = cuts.filter((cut) => !(cut.id in cutWeights));
  const rest = meat - total(Object.values(cutWeights));
  const whole = total(others.map((cut) => cut.percent));
  const estimates = new Map(others.map((cut) => [cut, Math.floor((rest * cut.percent) / whole)]));
  const byRemainder = [...others].sort(
    (a, b) => ((rest * b.percent) % whole) - ((rest * a.percent) % whole),
  );
  for (const cut of byRemainder.slice(0, rest - total([...estimates.values()]))) {
    estimates.set(cut, estimates.get(cut) + 1);
  }
  return cuts.map((cut) => ({
    id: cut.id,
    grade: cut.grade,
    weight: cutWeights[cut.id] ?? estimates.get(cut),
    estimated: estimates.has(cut),
  }));
}

function divide(cuts, heaps) {
  const filled = fillHeaps(cuts, heaps);
  const table = filled.map((heap) => heap.amounts);
  return roundTable(table, {
    rowTotals: heaps.map((heap) => heap.weight),
    columnTotals: cuts.map((cut) => cut.weight),
    columnBands: cuts.map((cut) => cut.grade),
  }).map((weights, index) => ({
    cuts: Object.fromEntries(cuts.map((cut, at) => [cut.id, weights[at]])),
    outcomes: filled[index].outcomes,
  }));
}

/** The sheet that the release showed for a group and its `members`, which are in joining order. */
export function releasedLayout(group, members) {
  const cuts = cutsOf(group);
  const remainderTo = members.find((member) => member.userId === group.organizerId)?.id ?? null;
  const floors = members.map(({ shares }) => Math.floor((group.meat * shares) / group.shareCount));
  const remainder = group.meat - total(floors);
  const heaps = members.map(({ id, shares, wishes, noted }, at) => ({
    id,
    shares,
    wishes,
    noted,
    number: at + 1,
    weight: floors[at] + (id === remainderTo ? remainder : 0),
  }));
  const leftover = { id: "leftover", weight: remainderTo ? 0 : remainder, wishes: [] };

  const rows = [...heaps, leftover].sort((a, b) => (a.id < b.id ? -1 : 1));
  const asked = divide(cuts, rows);
  const unasked = divide(
    cuts,
    rows.map((row) => ({ ...row, wishes: [] })),
  );
  const contents = (row) => ({
    ...asked[rows.indexOf(row)],
    equal: unasked[rows.indexOf(row)].cuts,
    weight: row.weight,
  });

  return {
    cutBy: "weight",
    chance: "",
    // Its members knew their numbers at once, so no lots remain to be drawn.
    lots: "",
    meat: group.meat,
    meatEstimated: false,
    cuts,
    heaps: heaps.map((heap) => ({ ...heap, ...contents(heap) })),
    remainder,
    remainderTo,
    leftover: leftover.weight > 0 ? contents(leftover) : null,
  };
}
