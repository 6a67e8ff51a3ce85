import { readBirr, toDecimal, toHundredths } from "@kircha/rules";

export const kgText = (kg) => (kg ? toDecimal(toHundredths(kg)) : "");

export const purchaseValues = ({ actualPriceCents, liveWeightKg, costs }) => ({
  actualPriceCents: actualPriceCents ? toDecimal(actualPriceCents) : "",
  liveWeightKg: kgText(liveWeightKg),
  costs: costs.map(({ label, amountCents }) => ({ label, amount: toDecimal(amountCents) })),
});

export const readCosts = (costs) =>
  costs.map(({ label, amount }) => ({ label, amountCents: readBirr(amount).value }));

/** Why each unreadable amount cannot be read, by its path in the request. */
export const costProblems = (costs) =>
  Object.fromEntries(
    costs.map(({ amount }, index) => {
      const { error } = readBirr(amount);
      return [`costs.${index}.amountCents`, error && { code: error }];
    }),
  );

export function differenceRow({ differenceCents }, t, format) {
  const short = differenceCents < 0;
  return {
    label: t(short ? "groups.progress.shortfall" : "groups.progress.surplus"),
    value: format.birr(Math.abs(differenceCents)),
    color: short ? "errorText" : "primary",
    strong: true,
  };
}

export const settlementRows = (settlement, t, format) => [
  { label: t("groups.progress.shareMoney"), value: format.birr(settlement.shareMoneyCents) },
  { label: t("groups.progress.actualPrice"), value: format.birr(0 - settlement.actualPriceCents) },
  ...settlement.costs.map(({ label, amountCents }) => ({
    label,
    value: format.birr(0 - amountCents),
  })),
  differenceRow(settlement, t, format),
];

export function settlementNote({ differenceCents }, t) {
  if (differenceCents === 0) return t("groups.progress.evenNote");
  return t(differenceCents < 0 ? "groups.progress.shortfallNote" : "groups.progress.surplusNote");
}
