/** "Heap 2 · 33.33 kg". The weight is known only from butchering on. */
export const heapText = ({ heap, kg }, t, format) =>
  [t("fulfilment.heap", { heap }), kg !== null && format.apiKg(kg)].filter(Boolean).join(" · ");
