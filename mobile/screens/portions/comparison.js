import { compareWithEqual, toHundredths } from "@kircha/rules";

import { tones } from "../../theme";

/** How "more", "same" and "less" look. Each has a shape as well as a colour. */
export const COMPARED = {
  more: { tone: "success", icon: "caret-up", color: tones.success.text, sign: "▲" },
  same: { tone: "neutral", icon: "reorder-two", color: tones.neutral.text, sign: "=" },
  less: { tone: "warning", icon: "caret-down", color: tones.warning.text, sign: "▼" },
};

/** One cut of one of the API's heaps against its equal heap. */
export const compareCut = (heap, id) =>
  compareWithEqual(toHundredths(heap.cuts[id]), toHundredths(heap.equalCuts[id]));

export const inHundredths = (kgByCut) =>
  Object.fromEntries(Object.entries(kgByCut).map(([id, kg]) => [id, toHundredths(kg)]));
