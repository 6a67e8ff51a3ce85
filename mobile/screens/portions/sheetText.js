import { compareCut, COMPARED } from "./comparison";
import { heapsOf } from "./sheetRows";

/** The sheet as a chat message, by cut or by heap. Requests and notes are private and stay out. */
export function sheetText({ group, sheet, byCut, t, format }) {
  const heaps = heapsOf(sheet, t);
  const heapName = ({ heap, displayName }) => (heap ? `${heap}. ${displayName}` : displayName);
  const cutName = (cut) => t(`portions.cut.${cut.id}`);
  const lines = (heap, cut, name) =>
    heap.cuts[cut.id] > 0
      ? [`${COMPARED[compareCut(heap, cut.id)].sign} ${name}: ${format.apiKg(heap.cuts[cut.id])}`]
      : [];

  const blocks = byCut
    ? sheet.cuts.map((cut) => [
        `${cutName(cut)} — ${cut.estimated ? "≈ " : ""}${format.apiKg(cut.kg)}`,
        ...heaps.flatMap((heap) => lines(heap, cut, heapName(heap))),
      ])
    : heaps.map((heap) => [
        `${heapName(heap)} — ${format.apiKg(heap.kg)}`,
        ...sheet.cuts.flatMap((cut) => lines(heap, cut, cutName(cut))),
      ]);
  const head = [`${group.title} — ${format.apiKg(sheet.meatKg)}`, t("portions.sheet.textLegend")];
  return [head, ...blocks].map((block) => block.join("\n")).join("\n\n");
}
