import { readBirr, toDecimal, toHundredths } from "@kircha/rules";

/** The parts of the recorded figures, each with the action of rules/permissions.js that mends it. */
export const CORRECTIONS = {
  purchased: "correctPrices",
  animal: "correctLiveWeight",
  butchered: "correctButchering",
};

export const kgText = (kg) => (kg ? toDecimal(toHundredths(kg)) : "");

export const birrText = (cents) => (cents ? toDecimal(cents) : "");

/** Costs or income as they are typed, and back. */
export const typedLines = (lines = []) =>
  lines.map(({ label, amountCents }) => ({ label, amount: toDecimal(amountCents) }));
export const readLines = (typed) =>
  typed.map(({ label, amount }) => ({ label, amountCents: readBirr(amount).value }));

/** Why each unreadable amount of the list `name` cannot be read, by its path in the request. */
export const lineProblems = (values, name) =>
  Object.fromEntries(
    values[name].map(({ amount }, index) => {
      const { error } = readBirr(amount);
      return [`${name}.${index}.amountCents`, error && { code: error }];
    }),
  );
