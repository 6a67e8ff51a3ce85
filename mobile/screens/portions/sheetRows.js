import { PIECES_PER_SHARE } from "@kircha/rules";

import { tones } from "../../theme";

/** The colour of "more", "same" and "less" than the equal heap. */
export const COMPARED_COLORS = {
  more: tones.success.text,
  same: tones.neutral.text,
  less: tones.warning.text,
};

export const keyOfMember = (member) => member.membershipId;

/** By number once the lots are drawn, and until then as the members joined. */
export const inHeapOrder = ({ items, lotsDrawn }) =>
  lotsDrawn ? [...items].sort((a, b) => a.heap - b.heap) : items;

/** Saving no cuts and no note says "no preference", which leaves nothing to meet. */
export const hasRequest = ({ request }) => Boolean(request?.cuts.length || request?.note);

export const isUnmarked = (heap) => hasRequest(heap) && heap.request.met === null;

/**
 * What a heap holds of a cut, in the terms that it is cut by: `amount` and the `equal` heap's are
 * pieces where it has them, and otherwise kg.
 */
export function cutWords({ sheet, heap, cut }, t, format) {
  const about = sheet.meatEstimated || sheet.cutBy === "pieces";
  const kg = format.apiKg(heap.cuts[cut], about);
  const count = heap.pieces?.[cut];
  if (count === undefined) return { amount: kg, equal: format.apiKg(heap.equalCuts[cut], about) };
  return {
    amount: t("portions.pieces", { count }),
    kg,
    equal: t("portions.pieces", { count: PIECES_PER_SHARE * heap.shares }),
  };
}

/** Cuts in order of preference, as one line. */
export const rankedCuts = (cuts, t) =>
  cuts.map((id, index) => `${index + 1}.\u00a0${t(`portions.shortCut.${id}`)}`).join("   ");
