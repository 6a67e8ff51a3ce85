import { lineTotal, quantityProblem, readCount, toHundredths } from "@kircha/rules";

import { readApiKg } from "../../utils/readers";

export const STEPPERS = { head: { min: 1, step: 1 }, kg: { min: 0.5, step: 0.25 } };

/** Typed text as `{ value }`, a quantity that can be ordered in `unit`, or as `{ error }`. */
export function readQuantity(unit, text) {
  const read = unit === "kg" ? readApiKg(text) : readCount(text);
  const error = read.error ?? quantityProblem(unit, toHundredths(read.value));
  return error ? { error } : read;
}

export const totalFor = (item, qty) =>
  qty === undefined ? undefined : lineTotal(item.priceCents, toHundredths(qty));

export const quantityText = ({ unit, qty }, t, format) =>
  unit === "kg" ? format.apiKg(qty) : t("shop.heads", { count: qty });
