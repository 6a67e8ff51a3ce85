import { parseBirr } from "@kircha/rules";

export const pasteProblemText = ({ problem, method }, t) =>
  t(`payments.paste.problem.${problem}`, { method: method && t(`payments.method.${method}`) });

/** Doubts about what a message filled in. Each stands until the member changes that field. */
export function pasteDoubts({ reading, amountCents, reference }, t) {
  if (!reading) return [];
  return [
    reading.toOtherAccount && reading.reference === (reference || null) && "otherAccount",
    reading.mayIncludeFees && reading.amountCents === parseBirr(amountCents) && "fees",
  ]
    .filter(Boolean)
    .map((key) => t(`payments.paste.${key}`));
}

/** The doubts, and what the message left for the member to fill in. */
export function pasteCautions(values, t) {
  const missing = [
    !values.method && "noMethod",
    !values.reference && values.method !== "cash" && "noReference",
    values.reading.amountCents === null && "noAmount",
  ].filter(Boolean);
  return [...pasteDoubts(values, t), ...missing.map((key) => t(`payments.paste.${key}`))];
}
