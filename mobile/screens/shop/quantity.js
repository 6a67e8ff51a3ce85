import { lineTotal, quantityProblem, readCount, toHundredths } from "@kircha/rules";

import { readApiKg } from "../../utils/readers";

export const STEPPERS = { head: { min: 1, step: 1 }, kg: { min: 0.5, step: 0.25 } };

/** Typed text as `{ value }`, a quantity that can be ordered in `unit`, or as `{ error }`. */
export function readQuantity(unit, text) {
  const read = unit === "kg" ? readApiKg(text) : readCount(text);
  if (read.error === "required" || read.error === "number_too_large") return read;
  // Text such as "1/2" or "500g" gets the rule, which shows what to type.
  const error = quantityProblem(unit, toHundredths(read.value ?? 0));
  return error ? { error } : read;
}

export const totalFor = (item, qty) =>
  qty === undefined ? undefined : lineTotal(item.priceCents, toHundredths(qty));

export const quantityText = ({ unit, qty }, t, format) =>
  unit === "kg" ? format.apiKg(qty) : t("shop.heads", { count: qty });
