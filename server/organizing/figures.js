import { estimateMeat, incomeFits, toHundredths } from "#rules";
import { changedFrom } from "../db/rows.js";
import { aboutGroup } from "../groups/about.js";
import { permit } from "../groups/permit.js";
import { settle } from "../groups/settle.js";
import { saveGroup } from "../groups/store.js";
import { figuresView } from "../groups/views.js";
import { announce } from "../history/announce.js";
import { refuseField } from "../http/refusal.js";
import { correctSheet } from "../portions/sheet.js";

const PRICES = ["actualPriceCents", "costs", "income"];
const BUTCHERING = ["meat", "meatEstimated", "cutWeights"];

/** The figures that each action of rules/permissions.js covers. */
const COVERED_BY = {
  expectPrice: ["expectedPriceCents"],
  correctPrices: PRICES,
  correctLiveWeight: ["liveWeight"],
  correctButchering: BUTCHERING,
};

const weightOf = (kg) => (kg === undefined ? undefined : toHundredths(kg));

/** The prices and weights of a request that differ from the group's, as they are stored. */
export function changedFigures(group, body) {
  const cuts =
    body.cutWeights && Object.entries(body.cutWeights).map(([id, kg]) => [id, toHundredths(kg)]);
  const liveWeight = weightOf(body.liveWeightKg);
  const meat = weightOf(body.meatKg);
  const followsLiveWeight = group.meatEstimated && liveWeight && liveWeight !== group.liveWeight;
  return changedFrom(group, {
    expectedPriceCents: body.expectedPriceCents,
    actualPriceCents: body.actualPriceCents,
    liveWeight,
    costs: body.costs,
    income: body.income,
    meat: meat ?? (followsLiveWeight ? estimateMeat(group.animal, liveWeight) : undefined),
    meatEstimated: meat && Number(body.meatEstimated ?? false),
    cutWeights: cuts && Object.fromEntries(cuts.sort()),
  });
}

export const touches = (changes, names) => names.some((name) => name in changes);

export async function saveFigures(tx, group, changes) {
  const hasSheet = group.butcheredAt !== null;
  await saveGroup(tx, group, changes);
  if (touches(changes, PRICES) && !incomeFits(group)) refuseField("income", "income_too_large");
  if (hasSheet && touches(changes, BUTCHERING)) await correctSheet(tx, group);
}

/** Follows the announcement of new figures, so that a member's own part is their latest notice. */
export async function shareOutPrices(tx, group, changes) {
  if (touches(changes, [...PRICES, "expectedPriceCents"])) await settle(tx, group);
}

/** Sets the expected price of a locked group, or corrects its prices and weights. */
export async function correctFigures(tx, group, body) {
  const changes = changedFigures(group, body);
  if (Object.keys(changes).length === 0) return;
  for (const [action, names] of Object.entries(COVERED_BY))
    if (touches(changes, names)) permit(tx, action, { group });
  const from = figuresView(group);
  await saveFigures(tx, group, changes);
  const { expectedPriceCents } = changes;
  await (expectedPriceCents === undefined
    ? announce(tx, aboutGroup(group), "group_corrected", { from, to: figuresView(group) })
    : announce(tx, aboutGroup(group), "price_expected", { expectedPriceCents }));
  await shareOutPrices(tx, group, changes);
}
