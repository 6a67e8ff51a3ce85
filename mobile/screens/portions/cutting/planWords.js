import { cuttingPlan, toKg } from "@kircha/rules";

import { inHeapOrder } from "../sheetRows";

/** "Heap 7", or "Heaps 2, 5 and 9". */
export const heapsName = (numbers, t) =>
  numbers.length === 1
    ? t("portions.heapNumber", { number: numbers[0] })
    : t("portions.cutting.heaps", { first: numbers.slice(0, -1).join(", "), last: numbers.at(-1) });

/** A step of the plan as what to do with the cut, and `rows` of `{heaps, amount}`. */
export function stepWords({ cut, kind, total, named, others }, layout, t, format) {
  const { meatEstimated } = layout;
  const kg = (weight, about = meatEstimated) => format.apiKg(toKg(weight), about);
  const amountOf = kind === "pieces" ? String : kg;
  const isGuess = meatEstimated || layout.cuts.find(({ id }) => id === cut).estimated;
  const rest = named.length > 0 ? "others" : "everyHeap";
  return {
    instruction: t(`portions.cutting.do.${kind}`, {
      context: kind === "level" && meatEstimated ? "byEye" : undefined,
      total: kind === "pieces" ? total : kg(total, isGuess),
    }),
    rows: [
      ...named.map(({ numbers, amount }) => ({
        heaps: heapsName(numbers, t),
        amount: amountOf(amount),
      })),
      ...(others === null
        ? []
        : [{ heaps: t(`portions.cutting.${rest}`), amount: amountOf(others) }]),
    ],
  };
}

/** The plan as a chat message, a line for each cut. Requests and notes are private and stay out. */
export function planText({ group, layout, sheet }, t, format) {
  const steps = cuttingPlan(layout).map((step) => {
    const { instruction, rows } = stepWords(step, layout, t, format);
    return t("portions.cutting.text.step", {
      cut: t(`portions.cut.${step.cut}`),
      instruction,
      rows: rows.map((row) => t("portions.cutting.text.row", row)).join(" "),
    });
  });
  const owners = inHeapOrder(sheet).map(({ heap, displayName }) => `${heap} ${displayName}`);
  return [
    `${group.title} — ${format.apiKg(sheet.meatKg, sheet.meatEstimated)}`,
    steps.join("\n"),
    ...(sheet.lotsDrawn ? [t("portions.cutting.text.lots", { owners: owners.join(" · ") })] : []),
  ].join("\n\n");
}
